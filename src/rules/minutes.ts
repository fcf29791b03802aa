import type { ItemKind, Step } from '@/types/plan';

import { PHRASES_PER_PLAN } from './planPhrases';
import { REFRESHERS_PER_NEW_WORD, REVIEW_LIMIT } from './planWords';
import { allItems, isOpen } from './steps';

/** A phone that was put down is not studying. */
export const LONGEST_ITEM_MS = 60_000;

// Estimates, in seconds, with the time spent on feedback.
const CHOICE_SECONDS = 7;
const SECONDS = { flashcard: 10, typing: 13, dictation: 13, phraseOrder: 20, review: 6, recap: 4 };

export function secondsFor(kind: ItemKind): number {
  return (SECONDS as Partial<Record<ItemKind, number>>)[kind] ?? CHOICE_SECONDS;
}

export function minutesLeft(steps: readonly Step[]): number {
  const seconds = allItems(steps)
    .filter(isOpen)
    .reduce((sum, item) => sum + secondsFor(item.kind), 0);
  return Math.max(1, Math.round(seconds / 60));
}

/** A plan's length on the first day, and on a day with every review and refresher taken. */
export function planMinutes(dailyCount: number): { least: number; most: number } {
  const base =
    dailyCount * (SECONDS.flashcard + 2 * CHOICE_SECONDS + SECONDS.typing) +
    PHRASES_PER_PLAN * SECONDS.phraseOrder;
  const refresherSeconds = (CHOICE_SECONDS + SECONDS.typing) / 2;
  const reviews = REVIEW_LIMIT * SECONDS.review + REFRESHERS_PER_NEW_WORD * dailyCount * refresherSeconds;
  return {
    least: Math.round((base + dailyCount * SECONDS.recap) / 60),
    most: Math.ceil((base + reviews) / 60),
  };
}

/** Whole minutes for display. Any study at all shows as at least one. */
export function wholeMinutes(minutes: number): number {
  return minutes > 0 ? Math.max(1, Math.round(minutes)) : 0;
}
