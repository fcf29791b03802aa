import { byItemId, wasGradedOn } from '@/rules/cards';
import { nextPlace, skipItems } from '@/rules/steps';
import { completeDay } from '@/rules/streak';
import type { Step } from '@/types/plan';
import type { Day } from '@/types/progress';
import type { Session } from '@/types/session';

import { readCards } from '../database/cards';
import type { Sql } from '../database/connection';
import type { Databases } from '../database/databases';
import { readStreak, savePlanProgress } from '../database/progress';
import { STREAK, saveOnly } from '../database/tables';
import { hasContent, newSession } from './material';
import { planFor, type Learner } from './planner';

/** Saves the learner's place. Finishing the last step also counts the day for the streak. */
export async function keepPlace(sql: Sql, date: Day, steps: Step[], now: Date): Promise<void> {
  const finished = nextPlace(steps) === null;
  await savePlanProgress(sql, date, steps, finished ? now : null);
  if (finished) await saveOnly(sql, STREAK, completeDay(await readStreak(sql), date));
}

export function openPlanSession(
  { content, progress }: Databases,
  learner: Learner,
  now: Date,
): Promise<Session> {
  return progress(async (sql) => {
    const plan = await planFor(content, sql, learner, now);
    // The plan's phrases were unlocked when it was built, and stay readable for its day.
    const session = await newSession(
      content,
      { kind: 'plan', planDate: plan.date, steps: plan.steps },
      true,
      now,
    );
    if (plan.completedAt) return session;

    const cardOf = byItemId(await readCards(sql, 'word', now, [...session.words.keys()]));
    const steps = skipItems(
      plan.steps,
      (item) =>
        !hasContent(session, item) ||
        (item.due === true && !item.retry && wasGradedOn(cardOf.get(item.itemId), plan.date)),
    );
    await keepPlace(sql, plan.date, steps, now);
    return { ...session, steps };
  });
}
