import { dueFilter } from '@/rules/cards';
import { dayOf, daysUpTo } from '@/rules/days';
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
    const [streak, cards, week] = await Promise.all([
      readStreak(sql),
      readPossiblyDueCards(sql, 'word', now),
      readMinutes(sql, daysUpTo(dayOf(now), 7)),
    ]);
    const plan = await planFor(content, sql, learner, now, cards);
    const due = await keepTaught(content, cards.filter(dueFilter(now)));
    return { plan, streak: streakOn(streak, plan.date), bestStreak: streak.best, dueWords: due.length, week };
  });
}
