import type { Phrase, Word } from '@/types/content';
import { PHRASE_ITEM_KINDS, type Item, type ItemKind, type WordItemKind } from '@/types/plan';
import type { ExerciseType, ItemType } from '@/types/progress';

import type { Shuffle } from './random';
import { wordsOf } from './text';

const WRONG_OPTIONS = 3;

export function itemTypeOf(kind: ItemKind): ItemType {
  return (PHRASE_ITEM_KINDS as readonly string[]).includes(kind) ? 'phrase' : 'word';
}

export function exerciseTypeOf(kind: ItemKind): ExerciseType {
  if (kind === 'review' || kind === 'recap' || kind === 'phraseReview') return 'flashcard';
  return kind === 'phraseOrder' ? 'phraseQuiz' : kind;
}

/** Whether the item's options are ids of words, shown as their meanings. */
export function asksForMeaning(kind: ItemKind): boolean {
  return kind === 'quiz' || kind === 'listening' || kind === 'speedTest' || kind === 'matching';
}

export function wordItem(kind: WordItemKind, word: Word, shuffle: Shuffle): Item {
  const item: Item = { kind, itemId: word.id };
  if (kind === 'cloze' || kind === 'imageToWord') item.options = shuffle([word.lemma, ...word.distractors]);
  else if (asksForMeaning(kind)) {
    item.options = shuffle([
      word.id,
      ...shuffle(word.quizRivalIds.slice(0, WRONG_OPTIONS + 1)).slice(0, WRONG_OPTIONS),
    ]);
  }
  return item;
}

export function phraseOrderItem(phrase: Phrase, shuffle: Shuffle): Item {
  const tiles = shuffle(phrase.text.split(' '));
  return {
    kind: 'phraseOrder',
    itemId: phrase.id,
    options: tiles.join(' ') === phrase.text ? tiles.reverse() : tiles,
  };
}

/** The word that a phrase quiz hides: the longest, which usually carries the meaning. */
export function keyWordOf(phrase: Phrase): string {
  return wordsOf(phrase.text).reduce((longest, word) => (word.length > longest.length ? word : longest));
}

export function phraseQuizItem(phrase: Phrase, others: readonly Phrase[], shuffle: Shuffle): Item {
  const own = wordsOf(phrase.text);
  const keyWords = shuffle(others).map(keyWordOf);
  const spares = others.flatMap((other) => wordsOf(other.text)).sort((a, b) => b.length - a.length);
  const rivals = [...new Set([...keyWords, ...spares])].filter((word) => !own.includes(word));
  return {
    kind: 'phraseQuiz',
    itemId: phrase.id,
    options: shuffle([keyWordOf(phrase), ...rivals.slice(0, WRONG_OPTIONS)]),
  };
}

/** Keeps the order, except that an item waits a turn when it would repeat the word before it. */
export function keepApart(items: readonly Item[], previous: Item | undefined): Item[] {
  const waiting = [...items];
  const ordered: Item[] = [];
  while (waiting.length > 0) {
    const lastId = (ordered.at(-1) ?? previous)?.itemId;
    const next = waiting.findIndex((item) => item.itemId !== lastId);
    ordered.push(...waiting.splice(Math.max(next, 0), 1));
  }
  return ordered;
}
