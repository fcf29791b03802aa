import { expect, it } from 'vitest';

import type { Level, Phrase } from '@/types/content';

import { PHRASES } from '../../tests/support/course';
import { at, studied } from '../../tests/support/records';
import { choosePlanPhrases } from './planPhrases';

interface Candidate {
  level?: Level;
  hasWord?: boolean;
  metOn?: string;
}

/** For an A2 learner on March 20. */
function choose(candidates: Record<string, Candidate>): string[] {
  const entries = Object.entries(candidates);
  const phrases = entries.map(([id, { level = 'A2', hasWord }]): Phrase => ({
    ...PHRASES[0]!,
    id,
    level,
    containedWordIds: [hasWord ? 'today' : 'other'],
  }));
  const cards = entries.flatMap(([id, { metOn }]) =>
    metOn ? studied(id, metOn, 1, { itemType: 'phrase' }) : [],
  );
  return choosePlanPhrases(phrases, cards, ['today'], 'A2', at('2027-03-20')).map(({ id }) => id);
}

it('leaves out phrases met in the last week or more than a level above, even with one of the words', () => {
  const chosen = choose({
    recent: { hasWord: true, metOn: '2027-03-14' },
    hard: { hasWord: true, level: 'B2' },
    rested: { metOn: '2027-03-12' },
    oneAbove: { level: 'B1' },
    easy: { level: 'A1' },
  });
  expect(chosen.sort()).toEqual(['easy', 'oneAbove', 'rested']);
});

it('takes them after all when three others do not remain', () => {
  expect(choose({ recent: { metOn: '2027-03-19' }, hard: { level: 'C1' }, fit: {} }).sort()).toEqual([
    'fit',
    'hard',
    'recent',
  ]);
});

it("prefers a phrase with one of today's words, then the one met longest ago", () => {
  const chosen = choose({
    march: { metOn: '2027-03-01' },
    january: { metOn: '2027-01-01' },
    never: {},
    withWord: { hasWord: true, metOn: '2027-03-10' },
  });
  expect(chosen).toEqual(['withWord', 'never', 'january']);
});
