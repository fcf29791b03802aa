import { describe, expect, it } from 'vitest';

import { LEVELS, type Phrase } from '@/types/content';

import { openNodeDatabases } from '../../../scripts/simulation/nodeDatabases';
import { CATEGORY_IDS, PHRASES, levelIds } from '../../../tests/support/course';
import * as course from './content';

const { content } = await openNodeDatabases();
const idsOf = (phrases: Phrase[]): string[] => phrases.map(({ id }) => id);
const search = async (text: string): Promise<string[]> =>
  (await course.searchPhrases(content, text, true)).map((phrase) => phrase.text);

describe('locked sentences', () => {
  it('leave the first five of each category to a free learner, and all 100 to a premium one', async () => {
    for (const id of CATEGORY_IDS) {
      expect((await course.readCategoryPhrases(content, id, false)).map(({ order }) => order)).toEqual([
        1, 2, 3, 4, 5,
      ]);
      expect(await course.readCategoryPhrases(content, id, true)).toHaveLength(100);
    }
  });

  it.each<[string, (premium: boolean) => Promise<Phrase[]>]>([
    ['id', (premium) => course.readPhrases(content, idsOf(PHRASES.slice(0, 200)), premium)],
    ['link', (premium) => course.readLinkedPhrases(content, levelIds('B1').slice(0, 30), premium)],
    ['chance', (premium) => course.readRandomPhrases(content, LEVELS, 200, premium)],
  ])('cannot be reached by %s without premium', async (_, read) => {
    const locks = async (premium: boolean) => new Set((await read(premium)).map(({ order }) => order > 5));
    expect(await locks(false)).toEqual(new Set([false]));
    expect(await locks(true)).toContain(true);
  });

  it('cannot be searched without premium', async () => {
    expect(await course.searchPhrases(content, 'you', false)).toEqual([]);
    expect(await search('you')).toHaveLength(course.MOST_SEARCH_RESULTS);
  });
});

describe('sentence search', () => {
  it.each([
    '',
    '  ',
    '%',
    '_',
    "'",
    '"',
    '*',
    '-',
    '()',
    '😀',
    '\0',
    "'; DROP TABLE phrases; --",
    'NEAR(you me, 2) zzz',
    'you'.padEnd(501),
  ])('finds nothing for %j', async (text) => {
    expect(await search(text)).toEqual([]);
  });

  it.each([
    ['AND', /\band/i],
    ['NOT', /\bnot/i],
    ["don't", /\bdon't/i],
    ['Don’t', /\bdon't/i],
    ['check-in', /(?=.*\bcheck)(?=.*\bin)/i],
    ['what?', /\bwhat/i],
    ['"passport', /\bpassport/i],
    ['passp', /\bpassport/i],
    ['cafe', /\bcaf[eé]/i],
    ['text: me', /(?=.*\btext)(?=.*\bme)/i],
  ])('takes %j as text', async (text, pattern) => {
    const found = await search(text);
    expect(found).not.toEqual([]);
    expect(found.filter((sentence) => !pattern.test(sentence))).toEqual([]);
  });

  it('finds a sentence by its whole text', async () => {
    for (const { text } of PHRASES.filter((_, index) => index % 20 === 0))
      expect(await search(text)).toContain(text);
  });
});

it('reads words in the order asked for, without those that the course lacks', async () => {
  const words = await course.readWords(content, ['delay_v', 'nothing_x', 'abroad_adv', 'luggage_n']);
  expect(words.map(({ lemma }) => lemma)).toEqual(['delay', 'abroad', 'luggage']);
});

it('finds the word that a wrong answer spells, in any form', async () => {
  expect(await course.readWordsSpelled(content, ' Delayed.')).toContainEqual(
    expect.objectContaining({ id: 'delay_v' }),
  );
  expect(await course.readWordsSpelled(content, 'dela%')).toEqual([]);
});
