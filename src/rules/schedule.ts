import dayjs from 'dayjs';

import type { CardState, Grade } from '@/types/progress';

export const STARTING_EASE = 2.5;
const LOWEST_EASE = 1.3;
const KNOWN_FROM_DAYS = 21;
// Keeps every due date a valid Date, however often a card is passed.
const LONGEST_INTERVAL_DAYS = 36_500;
const QUALITY: Record<Grade, number> = { again: 1, hard: 3, good: 4, easy: 5 };

function nextInterval({ repetitions, intervalDays, ease }: CardState): number {
  if (repetitions === 0) return 1;
  if (repetitions === 1) return 6;
  return Math.min(LONGEST_INTERVAL_DAYS, Math.round(intervalDays * ease));
}

/** One SM-2 step. Whether an answer earns a step at all is decided in cards.ts. */
export function gradeCard(card: CardState, grade: Grade, now: Date): CardState {
  const lapsed = grade === 'again';
  const intervalDays = lapsed ? 1 : nextInterval(card);
  const shortfall = 5 - QUALITY[grade];
  const ease = card.ease + 0.1 - shortfall * (0.08 + shortfall * 0.02);
  return {
    ...card,
    status: intervalDays >= KNOWN_FROM_DAYS ? 'known' : 'learning',
    ease: Math.max(LOWEST_EASE, Math.round(ease * 100) / 100),
    intervalDays,
    repetitions: lapsed ? 0 : card.repetitions + 1,
    lapses: card.lapses + (lapsed ? 1 : 0),
    dueAt: dayjs(now).add(intervalDays, 'day').toDate(),
    lastReviewedAt: now,
  };
}
