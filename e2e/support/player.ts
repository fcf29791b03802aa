import { expect, type Locator, type Page } from '@playwright/test';

import { keyWordOf } from '@/rules/items';
import type { Phrase, Word } from '@/types/content';

import { playedClips } from './clipLog';
import { PHRASES, WORDS } from '../../tests/support/course';

/** What is on screen, worked out as a learner who knows the course would. */
export interface Shown {
  step: string;
  counter: string;
  /** The question's instruction, or "card". */
  instruction: string;
  word?: Word;
  phrase?: Phrase;
  options: string[];
}

export type Press = (control: Locator) => Promise<void>;

const click: Press = (control) => control.click();

export function button(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function answerField(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Your answer' });
}

/** The audio of an item starts a moment after it shows, and is the only clue to some. */
async function heardClip(page: Page): Promise<string> {
  await button(page, 'Play the sound').waitFor();
  const before = (await playedClips(page)).length;
  await button(page, 'Play the sound').click();
  await page.waitForFunction((count) => window.playedClips.length > count, before);
  return (await playedClips(page)).at(-1)?.name ?? '';
}

export async function readItem(page: Page): Promise<Shown> {
  const subject = page.getByTestId('card').or(page.getByTestId('question'));
  const seen = await subject.evaluate((element) => ({
    step: document.querySelector('[data-testid=step-name]')?.textContent ?? '',
    counter: document.querySelector('[data-testid=counter]')?.textContent ?? '',
    instruction:
      element.dataset.testid === 'card'
        ? 'card'
        : (element.querySelector('[role=heading]')?.textContent ?? ''),
    lines: [
      ...(element as HTMLElement).innerText.split('\n'),
      element.querySelector('[role=img]')?.ariaLabel?.replace('A picture of: ', ''),
    ],
    options: [...document.querySelectorAll<HTMLElement>('[data-testid=option]')].map(
      (option) => option.ariaLabel ?? '',
    ),
  }));
  const { lines, ...shown } = seen;
  const gapped = lines.map((line) => line?.replace(/_+/, '___'));
  const word = WORDS.find(
    ({ meaning, lemma, pos, clozeSentence }) =>
      (lines.includes(lemma) && lines.includes(pos)) ||
      lines.includes(meaning) ||
      gapped.includes(clozeSentence),
  );
  const phrase = PHRASES.find(({ text }) => lines.includes(text));
  if (word || phrase) return { ...shown, word, phrase };
  if (!(await button(page, 'Play the sound').isVisible())) return shown;
  const heard = await heardClip(page);
  return {
    ...shown,
    word: WORDS.find(({ id }) => `w_${id}` === heard),
    phrase: PHRASES.find(({ id }) => `p_${id}` === heard),
  };
}

export interface Manner {
  wrongly?: boolean;
  /** Text to type in the place of the right answer. */
  typing?: string;
  press?: Press;
}

async function answerCard(page: Page, { wrongly, press = click }: Manner): Promise<void> {
  const reveal = button(page, /^Show (meaning|sentence)$/);
  if (await reveal.isVisible()) await press(reveal);
  await press(button(page, wrongly ? /^(Show again|Not yet|Again)$/ : /^(Got it|I knew it|Good)$/));
}

async function orderPhrase(page: Page, text: string, { wrongly, press = click }: Manner): Promise<void> {
  const words = text.split(' ');
  for (const word of wrongly ? words.reverse() : words) {
    await press(page.getByTestId('tiles').getByRole('button', { name: word, exact: true }).first());
  }
  await press(button(page, 'Check'));
}

/** Answers the item and stops at its feedback, if it has any. */
export async function answerItem(page: Page, shown: Shown, manner: Manner = {}): Promise<void> {
  const { word, phrase, instruction } = shown;
  const { wrongly, typing, press = click } = manner;
  if (instruction === 'card') return answerCard(page, manner);
  if (await button(page, 'I’m ready').isVisible()) await press(button(page, 'I’m ready'));
  if (phrase && instruction === 'Listen, then say it aloud') return orderPhrase(page, phrase.text, manner);
  if (await answerField(page).isVisible()) {
    const right = instruction.startsWith('Write')
      ? `Today I learned ${word?.lemma} again.`
      : (word?.lemma ?? phrase?.text ?? '');
    // Without a mouse, the field has to have taken the focus by itself.
    await (manner.press ? expect(answerField(page)).toBeFocused() : answerField(page).click());
    await page.keyboard.insertText(typing ?? (wrongly ? 'zzz' : right));
    return page.keyboard.press('Enter');
  }
  const options = await page.getByTestId('option').allInnerTexts();
  const rightOptions = [word?.lemma, word?.meaning, phrase && keyWordOf(phrase)];
  await press(
    page
      .getByTestId('option')
      .nth(options.findIndex((option) => rightOptions.includes(option) !== Boolean(wrongly))),
  );
}

function position(page: Page): Promise<string> {
  return page.evaluate(() =>
    ['step-name', 'counter'].map((id) => document.querySelector(`[data-testid=${id}]`)?.textContent).join(),
  );
}

export async function leaveItem(page: Page, shown: Shown, press: Press = click): Promise<void> {
  if (shown.instruction !== 'card') await press(button(page, 'Next'));
  await expect
    .poll(() => position(page), { intervals: [10, 30, 100] })
    .not.toBe(`${shown.step},${shown.counter}`);
}

export interface Playing {
  /** Stops before answering the first item that this accepts. */
  until?: (shown: Shown) => boolean;
  manner?: (shown: Shown) => Manner;
}

/** Plays to the summary, and returns every item that came up. */
export async function play(page: Page, { until, manner }: Playing = {}): Promise<Shown[]> {
  const items: Shown[] = [];
  for (;;) {
    await page.getByTestId('counter').or(button(page, 'Done')).waitFor();
    if (await button(page, 'Done').isVisible()) return items;
    const shown = await readItem(page);
    items.push(shown);
    if (until?.(shown)) return items;
    const how = manner?.(shown) ?? {};
    await answerItem(page, shown, how);
    await leaveItem(page, shown, how.press);
  }
}

export async function onboard(page: Page, level: string, dailyCount: number): Promise<void> {
  await page.getByRole('radio', { name: new RegExp(`^${level}`) }).click();
  await button(page, 'Next').click();
  await page.getByRole('radio', { name: new RegExp(`^${dailyCount} words`) }).click();
  await button(page, 'Start learning').click();
  await button(page, 'Continue').waitFor();
}
