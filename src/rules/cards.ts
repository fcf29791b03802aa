import type { Card, CardOutline, Day, Grade, ItemType, Streak } from '@/types/progress';

import { DAY_MS, addDays, dayOf, startOfNextDay } from './days';
import { STARTING_EASE, gradeCard } from './schedule';

const RECENT_RESULTS_KEPT = 5;
const WEAK_BELOW_ACCURACY = 0.6;

export function newCard(itemId: string, itemType: ItemType, now: Date): Card {
  return {
    itemId,
    itemType,
    status: 'new',
    ease: STARTING_EASE,
    intervalDays: 0,
    repetitions: 0,
    dueAt: now,
    lapses: 0,
    lastReviewedAt: null,
    gradedOn: null,
    lapsedOn: null,
    lastMetAt: now,
    recentResults: '',
  };
}

export function isStudied(card: CardOutline | undefined): boolean {
  return card !== undefined && card.status !== 'new';
}

/** A card is due from the start of its local day. */
export function dueFilter(now: Date): (card: Card) => boolean {
  const today = dayOf(now);
  const tomorrowStarts = startOfNextDay(today).getTime();
  return (card) => isStudied(card) && card.dueAt.getTime() < tomorrowStarts && (card.gradedOn ?? '') < today;
}

/** The most overdue first: time since the last review, measured in intervals. */
export function dueCards(cards: readonly Card[], now: Date): Card[] {
  const urgency = (card: Card): number =>
    (now.getTime() - (card.lastReviewedAt ?? card.dueAt).getTime()) / (card.intervalDays * DAY_MS);
  return cards
    .filter(dueFilter(now))
    .map((card) => ({ card, rank: urgency(card) }))
    .sort((a, b) => b.rank - a.rank)
    .map(({ card }) => card);
}

export function nextDueAt(cards: readonly CardOutline[]): Date | null {
  // After a flight west, dueAt can fall on the day of the grade, when the card can't come up again.
  const times = cards
    .filter(isStudied)
    .map(({ dueAt, gradedOn }) =>
      (gradedOn && dayOf(dueAt) <= gradedOn ? startOfNextDay(gradedOn) : dueAt).getTime(),
    );
  return times.length > 0 ? new Date(Math.min(...times)) : null;
}

function earnsStep(card: Card, grade: Grade, now: Date): boolean {
  if (grade !== 'again') return card.status === 'new' || dueFilter(now)(card);
  // A flight west can bring back the day before the last lapse.
  const today = dayOf(now);
  return card.lapsedOn !== today && card.lapsedOn !== addDays(today, 1);
}

/** Applies an answer. A card advances at most once a day, and lapses at most once a day. */
export function meetCard(card: Card, grade: Grade | null, scored: boolean, now: Date): Card {
  const result = scored ? String(Number(grade !== 'again')) : '';
  const met = {
    ...card,
    lastMetAt: now,
    recentResults: (card.recentResults + result).slice(-RECENT_RESULTS_KEPT),
  };
  if (grade === null || !earnsStep(card, grade, now)) return met;
  const today = dayOf(now);
  return {
    ...met,
    ...gradeCard(met, grade, now),
    gradedOn: today,
    lapsedOn: grade === 'again' ? today : card.lapsedOn,
  };
}

/**
 * A grade dated well after both today and the last finished plan was given under a clock that ran ahead.
 * Such a card is due now, or it would wait for that date to come.
 */
export function futureGradeRepair(streak: Streak, now: Date): (card: Card) => Card {
  const today = dayOf(now);
  const lastFinished = streak.lastCompletedDate ?? today;
  const latestTrusted = addDays(lastFinished > today ? lastFinished : today, 1);
  return (card) => {
    if ((card.gradedOn ?? '') <= latestTrusted) return card;
    const lastReviewedAt = new Date(now.getTime() - card.intervalDays * DAY_MS);
    return { ...card, dueAt: now, lastReviewedAt, lastMetAt: lastReviewedAt, gradedOn: null, lapsedOn: null };
  };
}

export function wasGradedOn(card: Card | undefined, day: Day): boolean {
  return (card?.gradedOn ?? '') >= day;
}

function isShaky({ recentResults }: CardOutline): boolean {
  const right = recentResults.replaceAll('0', '').length;
  return right < recentResults.length * WEAK_BELOW_ACCURACY;
}

export function isWeak(card: CardOutline): boolean {
  return card.lapses > 0 || isShaky(card);
}

/** Cards that go wrong now come before those that only went wrong in the past. */
export function weakestFirst(cards: readonly CardOutline[]): CardOutline[] {
  return cards.filter(isWeak).sort((a, b) => Number(isShaky(b)) - Number(isShaky(a)) || b.lapses - a.lapses);
}

export function longestUnmetFirst(cards: readonly CardOutline[]): CardOutline[] {
  return [...cards].sort(
    (a, b) => a.lastMetAt.getTime() - b.lastMetAt.getTime() || (a.itemId < b.itemId ? -1 : 1),
  );
}

export function idsOf(cards: readonly CardOutline[]): string[] {
  return cards.map((card) => card.itemId);
}

export function byItemId<Kept extends CardOutline>(cards: readonly Kept[]): Map<string, Kept> {
  return new Map(cards.map((card) => [card.itemId, card]));
}
