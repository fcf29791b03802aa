import dayjs from 'dayjs';

import type { Day } from '@/types/progress';

export const DAY_MS = 86_400_000;
const PLAN_CLOSES_AT_HOUR = 4;

export function dayOf(time: Date): Day {
  // Every answer needs this several times, and dayjs is slow to format.
  const twoDigits = (value: number): string => String(value).padStart(2, '0');
  return `${time.getFullYear()}-${twoDigits(time.getMonth() + 1)}-${twoDigits(time.getDate())}`;
}

/** Built from local date parts, so the wall-clock time holds across DST. */
export function timeOn(day: Day, hour: number, minute: number = 0): Date {
  return dayjs(day).hour(hour).minute(minute).toDate();
}

export function addDays(day: Day, days: number): Day {
  // Noon exists on every day, which midnight does not where DST skips it.
  return dayOf(dayjs(`${day}T12:00`).add(days, 'day').toDate());
}

export function startOfNextDay(day: Day): Date {
  return dayjs(addDays(day, 1)).toDate();
}

/** The last `count` days, ending with `today`. */
export function daysUpTo(today: Day, count: number): Day[] {
  return Array.from({ length: count }, (_, index) => addDays(today, index - count + 1));
}

/**
 * The moment that an answer in a plan counts for: now, held within the plan's own date.
 * Null once the plan has closed, at 04:00 on the next day.
 */
export function planTime(planDate: Day, now: Date): Date | null {
  const today = dayOf(now);
  if (today === planDate) return now;
  // A flight west brings back one day. A plan from further ahead was opened under a wrong clock.
  if (today < addDays(planDate, -1)) return null;
  if (today < planDate) return timeOn(planDate, now.getHours(), now.getMinutes());
  return now < timeOn(addDays(planDate, 1), PLAN_CLOSES_AT_HOUR) ? timeOn(planDate, 23, 59) : null;
}
