import type { CardOutline, Collection } from '@/types/progress';

import { byItemId, dueCards, idsOf, isStudied, isWeak, longestUnmetFirst } from './cards';

export const REVIEW_LIMIT = 20;
export const REFRESHERS_PER_NEW_WORD = 3;

export interface PlanWords {
  levelComplete: boolean;
  /** Today's words: the new ones, or weak ones once the level has no new words left. */
  focus: string[];
  /** What stands in for Learn once the level is complete. */
  extraReview: string[];
  review: string[];
  /** Due words beyond the Review step's limit, each asked once in Practice or Exercise. */
  refreshers: string[];
}

export function nextNewWords(
  levelWordIds: readonly string[],
  cards: readonly CardOutline[],
  count: number,
): string[] {
  const cardOf = byItemId(cards);
  return levelWordIds.filter((id) => !isStudied(cardOf.get(id))).slice(0, count);
}

function weakWords(cards: readonly CardOutline[], taken: ReadonlySet<string>, count: number): string[] {
  const free = cards.filter((card) => isStudied(card) && !taken.has(card.itemId));
  const weak = longestUnmetFirst(free.filter(isWeak));
  const others = weak.length < count ? longestUnmetFirst(free.filter((card) => !isWeak(card))) : [];
  return idsOf([...weak, ...others].slice(0, count));
}

export function choosePlanWords(
  levelWordIds: readonly string[],
  { all, possiblyDue }: Collection,
  dailyCount: number,
  now: Date,
  refreshersPerNewWord: number = REFRESHERS_PER_NEW_WORD,
): PlanWords {
  const fresh = nextNewWords(levelWordIds, all, dailyCount);
  const levelComplete = fresh.length === 0;
  const due = idsOf(dueCards(possiblyDue, now));
  const review = due.splice(0, REVIEW_LIMIT);
  const extraDue = due.splice(0, levelComplete ? dailyCount : 0);
  const refreshers = due.splice(0, refreshersPerNewWord * dailyCount);
  if (!levelComplete) return { levelComplete, focus: fresh, extraReview: [], review, refreshers };
  const focus = weakWords(all, new Set([...review, ...extraDue, ...refreshers]), dailyCount);
  return {
    levelComplete,
    focus,
    extraReview: [...extraDue, ...focus].slice(0, dailyCount),
    review,
    refreshers,
  };
}
