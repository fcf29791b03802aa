import { dueCards } from '@/rules/cards';
import { daysUpTo } from '@/rules/days';
import { streakOn } from '@/rules/streak';
import type { DailyPlan } from '@/types/plan';

import { readPossiblyDueCards } from '../database/cards';
import { keepTaught } from '../database/content';
import type { Databases } from '../database/databases';
import { readMinutes, type DayMinutes } from '../database/history';
import { readStreak } from '../database/progress';
import { planFor, type Learner } from './planner';

export interface Today {
  plan: DailyPlan;
  streak: number;
  bestStreak: number;
  dueWords: number;
  week: DayMinutes[];
}

export function loadToday({ content, progress }: Databases, learner: Learner, now: Date): Promise<Today> {
  return progress(async (sql) => {
    const plan = await planFor(content, sql, learner, now);
    const [streak, cards, week] = await Promise.all([
      readStreak(sql),
      readPossiblyDueCards(sql, 'word', now),
      readMinutes(sql, daysUpTo(plan.date, 7)),
    ]);
    const due = await keepTaught(content, dueCards(cards, now));
    return { plan, streak: streakOn(streak, plan.date), bestStreak: streak.best, dueWords: due.length, week };
  });
}
