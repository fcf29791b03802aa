import { dayOf } from '@/rules/days';
import { buildPlan } from '@/rules/plan';
import { choosePlanPhrases } from '@/rules/planPhrases';
import { choosePlanWords } from '@/rules/planWords';
import type { DailyPlan } from '@/types/plan';
import type { Card, ItemType, Settings } from '@/types/progress';

import type { Sql } from '../database/connection';
import { keepTaught, readLevelWordIds, readLinkedPhrases, readWords } from '../database/content';
import { addPlan, readCards, readPlan } from '../database/progress';
import { byId } from './material';

export interface Learner extends Pick<Settings, 'level' | 'dailyCount'> {
  premium: boolean;
  /** Lets the simulation measure what refreshers are worth. */
  refreshersPerNewWord?: number;
}

/** Gives the cards of a type. It may keep to those with the given ids. */
type CardSource = (itemType: ItemType, ids?: readonly string[]) => Promise<Card[]>;

export async function makePlan(
  content: Sql,
  cardsOf: CardSource,
  learner: Learner,
  now: Date,
): Promise<DailyPlan> {
  const { level, dailyCount, premium, refreshersPerNewWord } = learner;
  const cards = await keepTaught(content, await cardsOf('word'));
  const chosen = choosePlanWords(
    await readLevelWordIds(content, level),
    cards,
    dailyCount,
    now,
    refreshersPerNewWord,
  );
  const words = await readWords(
    content,
    [chosen.focus, chosen.extraReview, chosen.review, chosen.refreshers].flat(),
  );
  const linked = await readLinkedPhrases(content, chosen.focus, premium);
  const phraseCards = await cardsOf('phrase', [...byId(linked).keys()]);
  const phrases = choosePlanPhrases(linked, phraseCards, chosen.focus, level, now);
  return buildPlan({ date: dayOf(now), level, chosen, words: byId(words), phrases });
}

/** The day's stored plan, built first if this is the first open of the day. */
export async function planFor(content: Sql, sql: Sql, learner: Learner, now: Date): Promise<DailyPlan> {
  const stored = await readPlan(sql, dayOf(now));
  if (stored) return stored;
  const plan = await makePlan(content, (itemType, ids) => readCards(sql, itemType, now, ids), learner, now);
  await addPlan(sql, plan);
  return plan;
}
