import type { Day, Streak } from '@/types/progress';

import { addDays } from './days';

export const NO_STREAK: Streak = { current: 0, best: 0, lastCompletedDate: null };

/** A break is worked out for display and never stored, so a clock that was wrong for a while costs nothing. */
export function streakOn(streak: Streak, today: Day): number {
  return streak.lastCompletedDate !== null && streak.lastCompletedDate >= addDays(today, -1)
    ? streak.current
    : 0;
}

export function completeDay(streak: Streak, day: Day): Streak {
  if (streak.lastCompletedDate !== null && day <= streak.lastCompletedDate) return streak;
  const current = streakOn(streak, day) + 1;
  return { current, best: Math.max(streak.best, current), lastCompletedDate: day };
}
