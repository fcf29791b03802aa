import type { Phrase, Word } from '@/types/content';
import type { Item, WordItemKind } from '@/types/plan';
import type { Card, CardOutline } from '@/types/progress';

import { byItemId, idsOf, longestUnmetFirst } from './cards';
import { phraseOrderItem, phraseQuizItem, wordItem } from './items';
import type { Shuffle } from './random';
import { findForms, wordsOf } from './text';

export const DRILL_LENGTH = {
  typing: 10,
  dictation: 10,
  listening: 10,
  production: 5,
  speedTest: 30,
  matching: 6,
  weakSpot: 20,
  phrases: 10,
  listeningLab: 10,
} as const;
export const SPEED_TEST_SECONDS = 60;
// More items than anyone can answer in the time.
const SPEED_TEST_ROUNDS = 8;
export const MATCHING_CANDIDATES = 24;

/** Words already met, the longest unpracticed first, topped up with the words that are next in line. */
export function drillWordIds(
  cards: readonly CardOutline[],
  upcomingIds: readonly string[],
  count: number,
): string[] {
  return [...new Set([...idsOf(longestUnmetFirst(cards)), ...upcomingIds])].slice(0, count);
}

export function everyItemFor(word: Word, shuffle: Shuffle): Item[] {
  const kinds: WordItemKind[] = [
    'flashcard',
    'imageToWord',
    'quiz',
    'listening',
    'cloze',
    'typing',
    'dictation',
    'production',
  ];
  return kinds
    .filter((kind) => kind !== 'imageToWord' || word.imageAsset)
    .map((kind) => wordItem(kind, word, shuffle));
}

export function speedTestItems(words: readonly Word[], shuffle: Shuffle): Item[] {
  const order = shuffle(words);
  return Array.from({ length: SPEED_TEST_ROUNDS }, () =>
    order.map((word) => wordItem('speedTest', word, shuffle)),
  ).flat();
}

/** Words of one lesson have been checked against each other; across lessons, a shared part of speech and wording is a warning. */
function clearlyDiffer(a: Word, b: Word): boolean {
  if (a.lessonId === b.lessonId) return a.quizRivalIds.includes(b.id);
  const [meaningA, meaningB] = [wordsOf(a.meaning), wordsOf(b.meaning)];
  const namesOther = findForms(meaningA, b.forms).length + findForms(meaningB, a.forms).length > 0;
  const sharesWording =
    a.pos === b.pos && meaningA.some((word) => word.length > 3 && meaningB.includes(word));
  return a.lemma !== b.lemma && !namesOther && !sharesWording;
}

export function matchingItems(candidates: readonly Word[], shuffle: Shuffle): Item[] {
  const words: Word[] = [];
  for (const word of candidates) if (words.every((other) => clearlyDiffer(word, other))) words.push(word);
  const ids = words.slice(0, DRILL_LENGTH.matching).map(({ id }) => id);
  const options = shuffle(ids);
  return shuffle(ids).map((itemId) => ({ kind: 'matching', itemId, options }));
}

export function weakSpotItem(
  word: Word | undefined,
  phrase: Phrase | undefined,
  index: number,
  shuffle: Shuffle,
): Item | null {
  if (word) return wordItem(index % 2 === 0 ? 'cloze' : 'typing', word, shuffle);
  return phrase ? phraseOrderItem(phrase, shuffle) : null;
}

/** Sentences never met come first, in the category's order, then those met longest ago. */
export function phraseDrillItems(
  kind: 'phraseQuiz' | 'phraseDictation',
  phrases: readonly Phrase[],
  cards: readonly Card[],
  shuffle: Shuffle,
): Item[] {
  const cardOf = byItemId(cards);
  const lastMet = ({ id }: Phrase): number => cardOf.get(id)?.lastMetAt.getTime() ?? 0;
  const chosen = [...phrases].sort((a, b) => lastMet(a) - lastMet(b)).slice(0, DRILL_LENGTH.phrases);
  return shuffle(chosen).map((phrase) =>
    kind === 'phraseQuiz' ? phraseQuizItem(phrase, phrases, shuffle) : { kind, itemId: phrase.id },
  );
}
