import { expect, it } from 'vitest';

import { createWordSearch } from './wordSearch';

const entry = (meaning: string, ...forms: string[]) => ({
  id: forms[0]!,
  lemma: forms[0]!,
  pos: 'noun',
  meaning,
  forms,
  alsoAccept: [] as string[],
});
const search = createWordSearch([
  entry('to go away', 'leave', 'left'),
  entry('things carried by ship', 'cargo'),
  entry('a score in sport', 'goal'),
  entry('to move', 'go', 'went'),
  entry('the desk at an airport', 'check-in'),
  { ...entry('red or blue', 'color'), alsoAccept: ['colour'] },
]);
const found = (query: string): string[] => search(query).map(({ lemma }) => lemma);

it('puts the exact word first, then beginnings, parts and meanings', () => {
  expect(found('go')).toEqual(['go', 'goal', 'cargo', 'leave']);
});

it.each([
  ['went', 'go'],
  [' WENT. ', 'go'],
  ['ｗｅｎｔ', 'go'],
  ['colour', 'color'],
  ['check in', 'check-in'],
  ['check-in?', 'check-in'],
])('finds %j as %j', (query, lemma) => {
  expect(found(query)).toEqual([lemma]);
});

it.each(['%', '_', "'", '"', '*', '.*', '(', '\\', 'g_', 'go AND goal', "don't", 'go'.padEnd(501)])(
  'takes %j as mere text',
  (query) => {
    expect(found(query)).toEqual([]);
  },
);

it('lists every word for an empty search', () => {
  expect(found(' ')).toHaveLength(6);
});
