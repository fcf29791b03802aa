import { diffArrays } from 'diff';

import type { Segment } from '@/types/session';

import { isSentence, respell } from './answers';
import { fold, markWords, plainText, wordsOf } from './text';

/** The positions in `target` that `typed` lacks. Where it only has too much, the position that follows. */
function differingPositions(target: string[], typed: string[]): Set<number> {
  const positions = new Set<number>();
  let at = 0;
  for (const change of diffArrays(typed, target)) {
    if (change.removed) {
      positions.add(Math.min(at, target.length - 1));
      continue;
    }
    if (change.added) change.value.forEach((_, offset) => positions.add(at + offset));
    at += change.count;
  }
  return positions;
}

/** The right answer, with the words of a sentence or the letters of a word marked where the typed one differs. */
export function markDifferences(target: string, typed: string): Segment[] {
  if (isSentence(target)) {
    const words = wordsOf(target);
    return markWords(target, differingPositions(words, respell(words, typed)));
  }
  const letters = [...target];
  const plain = letters.map((letter) => fold(letter).replace('-', ' '));
  const positions = differingPositions(plain, [...plainText(typed)]);
  return letters.map((text, at) => ({ text, marked: positions.has(at) }));
}
