import { topicOf } from '@/rules/plan';
import { nextNewWords } from '@/rules/planWords';
import { streakOn } from '@/rules/streak';
import type { Day } from '@/types/progress';

import { readCollection } from '../database/cards';
import { readLevelWordIds, readWords } from '../database/content';
import type { Databases } from '../database/databases';
import { readPlanMinutes } from '../database/history';
import { readPlan, readStreak } from '../database/progress';
import type { Learner } from './planner';

export interface PlanSummary {
  wordIds: string[];
  /** False once the level is complete, when the plan practices old words. */
  wordsWereNew: boolean;
  streak: number;
  minutes: number;
  tomorrowsTopic: string | null;
}

export function loadPlanSummary(
  { content, progress }: Databases,
  learner: Learner,
  date: Day,
  now: Date,
): Promise<PlanSummary> {
  return progress(async (sql) => {
    const [plan, streak, minutes, levelWordIds, cards] = await Promise.all([
      readPlan(sql, date),
      readStreak(sql),
      readPlanMinutes(sql, date),
      readLevelWordIds(content, learner.level),
      readCollection(sql, 'word', now),
    ]);
    const nextIds = nextNewWords(levelWordIds, cards.all, learner.dailyCount);
    return {
      wordIds: plan?.wordIds ?? [],
      wordsWereNew: Boolean(plan?.topic),
      streak: streakOn(streak, date),
      minutes,
      tomorrowsTopic: topicOf(await readWords(content, nextIds)),
    };
  });
}
