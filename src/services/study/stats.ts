import { daysUpTo, dayOf } from '@/rules/days';
import { streakOn } from '@/rules/streak';
import type { Day, ExerciseType } from '@/types/progress';

import { readCollection } from '../database/cards';
import { keepTaught } from '../database/content';
import type { Databases } from '../database/databases';
import { readAccuracy, readExerciseTotals, readMinutes, type DayMinutes } from '../database/history';
import { readFinishedDays, readStreak } from '../database/progress';

const ACCURACY_DAYS = 30;
const CHART_DAYS = 14;
const STREAK_HISTORY_DAYS = 35;

export interface Stats {
  words: { seen: number; learning: number; known: number };
  accuracy: { right: number; scored: number };
  minutes: DayMinutes[];
  streak: number;
  bestStreak: number;
  streakHistory: { day: Day; finished: boolean }[];
  exerciseTotals: Partial<Record<ExerciseType, number>>;
}

export function loadStats({ content, progress }: Databases, now: Date): Promise<Stats> {
  const today = dayOf(now);
  const historyDays = daysUpTo(today, STREAK_HISTORY_DAYS);
  return progress(async (sql) => {
    const [cards, accuracy, minutes, streak, finishedDays, exerciseTotals] = await Promise.all([
      readCollection(sql, 'word', now).then(({ all }) => keepTaught(content, all)),
      readAccuracy(sql, daysUpTo(today, ACCURACY_DAYS)),
      readMinutes(sql, daysUpTo(today, CHART_DAYS)),
      readStreak(sql),
      readFinishedDays(sql, historyDays[0]),
      readExerciseTotals(sql),
    ]);
    const countOf = (status: string): number => cards.filter((card) => card.status === status).length;
    return {
      words: { seen: cards.length, learning: countOf('learning'), known: countOf('known') },
      accuracy,
      minutes,
      streak: streakOn(streak, today),
      bestStreak: streak.best,
      streakHistory: historyDays.map((day) => ({ day, finished: finishedDays.includes(day) })),
      exerciseTotals,
    };
  });
}
