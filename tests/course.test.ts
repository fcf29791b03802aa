import { describe, expect, it } from 'vitest';

import { checkTyped, productionProblem } from '@/rules/answers';
import { markDifferences } from '@/rules/differences';
import { MATCHING_CANDIDATES, matchingItems } from '@/rules/drills';
import { phraseOrderItem, phraseQuizItem, wordItem } from '@/rules/items';
import { choosePlanPhrases } from '@/rules/planPhrases';
import { seededShuffle } from '@/rules/random';
import { readLinkedPhrases } from '@/services/database/content';
import { byId } from '@/services/study/material';
import { LEVELS, type Phrase } from '@/types/content';
import type { Item } from '@/types/plan';
import { DAILY_COUNTS } from '@/types/progress';
import type { Session } from '@/types/session';

import { install } from './support/app';
import { CATEGORY_IDS, PHRASES, WORDS, levelIds } from './support/course';
import { flawOf } from './support/playable';
import { at } from './support/records';

const shuffle = seededShuffle(1);
const wholeCourse = { words: byId(WORDS), phrases: byId(PHRASES) } as unknown as Session;
const flawsOf = (items: Item[]): string[] => items.flatMap((item) => flawOf(item, wholeCourse) ?? []);
const TEXTS = [...WORDS.map(({ lemma }) => lemma), ...PHRASES.map(({ text }) => text)];

describe('every headword and sentence', () => {
  it.each<[string, (text: string) => string]>([
    ['exactly', (text) => text],
    ['in capitals', (text) => text.toUpperCase()],
    ['with curly quotes', (text) => `“${text.replaceAll("'", '’')}”`],
    ['without punctuation', (text) => text.replace(/[.,?!]/g, '').replaceAll('-', ' ')],
  ])('is correct when typed %s', (_, type) => {
    expect(TEXTS.filter((text) => checkTyped(text, type(text)).verdict !== 'correct')).toEqual([]);
  });

  it('is shown whole and unmarked after a right answer', () => {
    const shown = (text: string): string =>
      markDifferences(text, text)
        .map((part) => (part.marked ? '#' : part.text))
        .join('');
    expect(TEXTS.filter((text) => shown(text) !== text)).toEqual([]);
  });
});

it('accepts every word in a sentence of its own, and not in our example', () => {
  const works = (entry: (typeof WORDS)[number]): boolean =>
    productionProblem(entry, `We often say ${entry.lemma} here.`) === null &&
    productionProblem(entry, entry.examples[0]!) !== null;
  expect(WORDS.filter((entry) => !works(entry)).map(({ id }) => id)).toEqual([]);
});

it.each(['quiz', 'cloze'] as const)('gives every word a %s with four different options', (kind) => {
  expect(flawsOf(WORDS.map((entry) => wordItem(kind, entry, shuffle)))).toEqual([]);
});

it.each([5, 100])('gives every sentence a quiz with four different options among the first %d', (count) => {
  for (const id of CATEGORY_IDS) {
    const open = PHRASES.filter(({ categoryId, order }) => categoryId === id && order <= count);
    // Ten neighbors keep the test quick; more could only add options.
    expect(flawsOf(open.map((entry) => phraseQuizItem(entry, open.slice(0, 10), shuffle)))).toEqual([]);
  }
});

it('gives every sentence tiles that are out of order', () => {
  expect(flawsOf(PHRASES.map((entry) => phraseOrderItem(entry, shuffle)))).toEqual([]);
});

it('gives Matching six pairs from the start of any lesson, and from a mix of all', () => {
  for (const words of [WORDS, shuffle(WORDS)]) {
    for (let start = 0; start + MATCHING_CANDIDATES <= words.length; start += 10) {
      const items = matchingItems(words.slice(start, start + MATCHING_CANDIDATES), shuffle);
      expect([items.length, flawOf(items[0]!, wholeCourse)]).toEqual([6, null]);
    }
  }
});

describe.each([false, true])('with premium %s', (premium) => {
  it.each(LEVELS)('every possible %s plan has three linked phrases', async (level) => {
    const { content } = (await install()).databases;
    const ids = levelIds(level);
    const linked: Phrase[][] = [];
    for (const id of ids) linked.push(await readLinkedPhrases(content, [id], premium));

    const short = DAILY_COUNTS.flatMap((count) =>
      ids.filter((_, start) => {
        const wordIds = ids.slice(start, start + count);
        const candidates = [...byId(linked.slice(start, start + count).flat()).values()];
        const fit = choosePlanPhrases(candidates, [], wordIds, level, at('2027-03-10')).filter(
          (entry) => (premium || entry.order <= 5) && wordIds.some((id) => entry.linkedWordIds.includes(id)),
        );
        return byId(fit).size !== 3;
      }),
    );
    expect(short).toEqual([]);
  });
});
