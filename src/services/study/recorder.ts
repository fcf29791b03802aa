import { meetCard, newCard } from '@/rules/cards';
import { dayOf, planTime } from '@/rules/days';
import { exerciseTypeOf, itemTypeOf } from '@/rules/items';
import { judge, type Judgement } from '@/rules/judge';
import { LONGEST_ITEM_MS } from '@/rules/minutes';
import { allItems, isAnswered, itemAt, settleItem } from '@/rules/steps';
import type { Place, Reply, Session } from '@/types/session';

import type { Transact } from '../database/connection';
import { addAttempt, addStudyTime, dropUnstartedPlansAfter, readCards, saveCard } from '../database/progress';
import { keepPlace } from './planSession';

export interface Answer {
  place: Place;
  reply: Reply;
  activeMs: number;
  at: Date;
}

export interface Recorded {
  session: Session;
  judgement: Judgement;
  /** The plan's day was over. The answer is kept as study of the new day, and the plan stays as it was. */
  planClosed: boolean;
}

/** The one path of every answer: the Attempt, the card, the place in the plan and the time, all or nothing. */
export async function recordAnswer(progress: Transact, session: Session, answer: Answer): Promise<Recorded> {
  const { place, reply, at } = answer;
  const item = itemAt(session.steps, place);
  const judgement = judge(item, reply, session);
  const correct = judgement.verdict !== 'wrong';
  const scored = judgement.outcome !== 'seen' && !item.retry;
  const steps = settleItem(session.steps, place, judgement.outcome, !correct);
  const timeInPlan = session.planDate === null ? null : planTime(session.planDate, at);
  const countsFor = timeInPlan ?? at;
  const day = dayOf(countsFor);
  const durationMs = Math.round(Math.min(answer.activeMs, LONGEST_ITEM_MS));
  const itemType = itemTypeOf(item.kind);

  await progress(async (sql) => {
    const [card = newCard(item.itemId, itemType, countsFor)] = await readCards(sql, itemType, countsFor, [item.itemId]);
    await saveCard(sql, meetCard(card, judgement.grade, scored, countsFor));
    await addAttempt(sql, {
      // The same answer can't be stored twice under this id.
      id: `${session.id}-${allItems(session.steps).filter(isAnswered).length}`,
      itemId: item.itemId,
      exerciseType: exerciseTypeOf(item.kind),
      correct,
      scored,
      answer: judgement.answer,
      durationMs,
      at,
      day,
    });
    const { id, kind, startedAt } = session;
    await addStudyTime(sql, { id, kind, day, startedAt, endedAt: at, minutes: durationMs / 60_000 });
    if (!timeInPlan) return;
    await keepPlace(sql, day, steps, at);
    await dropUnstartedPlansAfter(sql, day);
  });
  return { session: { ...session, steps }, judgement, planClosed: session.planDate !== null && !timeInPlan };
}
