import type { Day } from '@/types/progress';

import { addDays, dayOf, timeOn } from './days';

// A repeating trigger can't skip a finished day, so each day gets its own. iOS keeps at most 64.
const DAYS_AHEAD = 30;

export function timeOnDay(day: Day, clockTime: string): Date {
  const [hour = 0, minute = 0] = clockTime.split(':').map(Number);
  return timeOn(day, hour, minute);
}

export function reminderTimes(reminderTime: string | null, finishedDay: Day | null, now: Date): Date[] {
  if (reminderTime === null) return [];
  return Array.from({ length: DAYS_AHEAD }, (_, ahead) => addDays(dayOf(now), ahead))
    .filter((day) => day !== finishedDay)
    .map((day) => timeOnDay(day, reminderTime))
    .filter((time) => time > now);
}
