import type { Step } from '@/types/plan';
import type { Attempt, Card, Day, ItemType, SessionLog } from '@/types/progress';
import type { Place, Reply, Session } from '@/types/session';

import { meetCard, newCard } from './cards';
import { dayOf, planTime } from './days';
import { exerciseTypeOf, itemTypeOf } from './items';
import { judge, type Judgement } from './judge';
import { LONGEST_ITEM_MS } from './minutes';
import { isOpen, itemAt, settleItem, stepProgress } from './steps';

export interface Answer {
  place: Place;
  reply: Reply;
  activeMs: number;
  at: Date;
}

export interface Effects {
  judgement: Judgement;
  steps: Step[];
  attempt: Attempt;
  studyTime: SessionLog;
  itemType: ItemType;
  /** The moment that the grade is given for, which a plan holds within its own date. */
  countsFor: Date;
  /** The plan that the answer belongs to. Null in a drill, and once the plan has closed. */
  openPlanDate: Day | null;
  cardAfter(before: Card | undefined): Card;
}

/** Everything that an answer changes. */
export function effectsOf(session: Session, { place, reply, activeMs, at }: Answer): Effects {
  const { id, kind, startedAt, planDate } = session;
  const item = itemAt(session.steps, place);
  if (!isOpen(item)) throw new RangeError(`The item on ${item.itemId} is already settled`);
  const itemType = itemTypeOf(item.kind);
  const judgement = judge(item, reply, session);
  const correct = judgement.verdict !== 'wrong';
  const scored = judgement.outcome !== 'seen' && !item.retry;
  const timeInPlan = planDate === null ? null : planTime(planDate, at);
  const countsFor = timeInPlan ?? at;
  const day = dayOf(countsFor);
  // A clock set back during the item makes its time negative.
  const durationMs = Math.round(Math.max(0, Math.min(activeMs, LONGEST_ITEM_MS)));
  const answered = session.steps.reduce((sum, step) => sum + stepProgress(step).answered, 0);
  return {
    judgement,
    steps: settleItem(session.steps, place, judgement.outcome, !correct),
    attempt: {
      // The same answer can't be stored twice under this id.
      id: `${id}-${answered}`,
      itemId: item.itemId,
      exerciseType: exerciseTypeOf(item.kind),
      correct,
      scored,
      answer: judgement.answer,
      durationMs,
      at,
      day,
    },
    studyTime: { id, kind, day, startedAt, endedAt: at, minutes: durationMs / 60_000 },
    itemType,
    countsFor,
    openPlanDate: timeInPlan && planDate,
    cardAfter: (before) =>
      meetCard(before ?? newCard(item.itemId, itemType, countsFor), judgement.grade, scored, countsFor),
  };
}
