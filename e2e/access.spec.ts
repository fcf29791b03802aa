import AxeBuilder from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';

import { answerItem, button, leaveItem, play, readItem } from './support/player';
import { at, expect, test } from './support/test';

const SMALL_PHONE = { width: 320, height: 568 };
const MOST_TABS = 40;

/** Nothing serious for axe, nothing wider than the screen, and no control too small for a thumb. */
async function expectUsable(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`)).toEqual([]);
  const misfits = await page
    .locator('button, input, textarea, [role=tab], [role=radio], [role=switch]')
    .evaluateAll((controls) =>
      controls
        .filter((control) => {
          const { width, height, left, right } = control.getBoundingClientRect();
          const shown = width > 0 && !control.closest('[aria-hidden=true]');
          return shown && (Math.min(width, height) < 43.5 || left < 0 || right > innerWidth);
        })
        .map((control) => control.ariaLabel ?? control.textContent),
    );
  expect(misfits).toEqual([]);
}

test.use({ viewport: SMALL_PHONE, contextOptions: { reducedMotion: 'reduce' } });

test('a whole plan can be played by keyboard alone at 320 × 568', async ({ page, phone }) => {
  async function press(control: Locator) {
    await control.waitFor();
    for (
      let tabs = 0;
      !(await control.evaluate((element) => element === document.activeElement));
      tabs += 1
    ) {
      expect(tabs).toBeLessThan(MOST_TABS);
      await page.keyboard.press('Tab');
    }
    await expect(control).toBeInViewport();
    await page.keyboard.press('Enter');
  }
  await phone.open();
  await press(page.getByRole('radio', { name: /^C1/ }));
  await press(button(page, 'Next'));
  await press(page.getByRole('radio', { name: /^5 words/ }));
  await press(button(page, 'Start learning'));
  await press(button(page, 'Continue'));
  await play(page, { manner: () => ({ press }) });
  await press(button(page, 'Done'));
  await expect(phone.text('Today’s plan is done')).toBeVisible();
});

test('every screen of the plan passes an axe scan and fits a small phone', async ({ page, phone }) => {
  await phone.open();
  await button(page, 'Next').waitFor();
  await expectUsable(page);
  await phone.tap('Next');
  await expectUsable(page);
  await phone.openWith({ level: 'A1' }, (app) => app.playPlan(at('2027-03-09')));
  await expectUsable(page);
  await phone.tap('Continue');
  const scanned = new Set<string>();
  while (
    (await play(page, { until: ({ step, instruction }) => !scanned.has(step + instruction) })) &&
    !(await button(page, 'Done').isVisible())
  ) {
    const shown = await readItem(page);
    scanned.add(shown.step + shown.instruction);
    await expectUsable(page);
    const beforeEachPress = new Set(['Check', 'Again']);
    await answerItem(page, shown, {
      wrongly: scanned.size % 2 === 0,
      press: async (control) => {
        if (beforeEachPress.has(await control.innerText())) await expectUsable(page);
        await control.click();
      },
    });
    if (shown.instruction !== 'card') await page.getByTestId('feedback').waitFor();
    await expectUsable(page);
    await leaveItem(page, shown);
  }
  expect(scanned.size).toBe(8);
  await expectUsable(page);
});

test('a tour of every other screen makes no outside request and passes the same scan', async ({
  page,
  phone,
}) => {
  async function visit(way: string | RegExp, landmark: Locator, back?: string) {
    await phone.tap(way);
    await landmark.first().waitFor();
    await expectUsable(page);
    if (back) await phone.tap(back);
  }
  async function visitTab(name: string, landmark: Locator) {
    await phone.tab(name);
    await landmark.first().waitFor();
    await expectUsable(page);
  }
  const inSession = page.getByTestId('counter');
  await phone.openWith({}, (app) => app.playPlan(at('2027-03-09'), { knows: ({ retry }) => Boolean(retry) }));
  await visit('Recall', inSession, 'Close');
  await visit('Exercises', button(page, /^Typing/));
  await visit(/^Matching/, button(page, /^Subscribe/));
  await visit(/^Subscribe/, button(page, 'Done'), 'Done');
  for (const drill of [/^Listening quiz/, /^Production/, /^Weak Spot/, /^Speed Test/, /^Matching/])
    await visit(drill, inSession, 'Close');
  await phone.tap('Back');
  await visitTab('Words', page.getByTestId('word-row'));
  await visit(/^luggage /, button(page, /^Play: /), 'Back');
  await visitTab('Phrasebook', page.getByTestId('category'));
  await visit(/^Sentence Search/, phone.text('Find a sentence'), 'Back');
  for (const drill of [/^Sentence Review/, /^Listening Lab/]) await visit(drill, inSession, 'Close');
  await visit('Meeting people', page.getByTestId('phrase-row'));
  for (const drill of ['Quiz', 'Phrase dictation']) await visit(drill, inSession, 'Close');
  await phone.tap('Back');
  await visitTab('Stats', phone.text('Streak history'));
  await visitTab('Settings', button(page, 'Privacy'));
  await visit('Privacy', phone.text('We collect nothing'), 'Back');
  await visit('Terms', phone.text('Refunds'), 'Back');
  await visit('Credits', phone.text(/model-written/), 'Back');
  await visit('Reset progress', button(page, 'Cancel'), 'Cancel');
});
