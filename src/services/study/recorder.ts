import { effectsOf, type Answer } from '@/rules/effects';
import type { Judgement } from '@/rules/judge';
import type { Session } from '@/types/session';

import { readCards, saveCard } from '../database/cards';
import type { Transact } from '../database/connection';
import { addAttempt, addStudyTime, dropUnstartedPlansAfter, hasAttempt } from '../database/progress';
import { keepPlace } from './planSession';

export type { Answer };

export interface Recorded {
  session: Session;
  judgement: Judgement;
  /** The plan's day was over. The answer is kept as study of the new day, and the plan stays as it was. */
  planClosed: boolean;
}

/** The one path of every answer: the Attempt, the card, the place in the plan and the time, all or nothing. */
export async function recordAnswer(progress: Transact, session: Session, answer: Answer): Promise<Recorded> {
  const { judgement, steps, attempt, studyTime, itemType, countsFor, openPlanDate, cardAfter } = effectsOf(
    session,
    answer,
  );
  await progress(async (sql) => {
    const [isRepeat, [card]] = await Promise.all([
      hasAttempt(sql, attempt),
      readCards(sql, itemType, countsFor, [attempt.itemId]),
    ]);
    // A double tap, or the retry of a save that did get through.
    if (isRepeat) return;
    await saveCard(sql, cardAfter(card));
    await addAttempt(sql, attempt);
    await addStudyTime(sql, studyTime);
    if (openPlanDate === null) return;
    await keepPlace(sql, openPlanDate, steps, answer.at);
    await dropUnstartedPlansAfter(sql, openPlanDate);
  });
  return { session: { ...session, steps }, judgement, planClosed: session.planDate !== openPlanDate };
}
