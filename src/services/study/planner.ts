import { dayOf } from '@/rules/days';
import { buildPlan } from '@/rules/plan';
import { choosePlanPhrases } from '@/rules/planPhrases';
import { choosePlanWords } from '@/rules/planWords';
import type { DailyPlan } from '@/types/plan';
import type { Card, Collection, Settings } from '@/types/progress';

import type { Sql } from '../database/connection';
import { readCards, readCollection } from '../database/cards';
import { keepTaught, readLevelWordIds, readLinkedPhrases, readWords } from '../database/content';
import { addPlan, readPlan } from '../database/progress';
import { byId } from './material';

export interface Learner extends Pick<Settings, 'level' | 'dailyCount'> {
  premium: boolean;
  /** Lets the simulation measure what refreshers are worth. */
  refreshersPerNewWord?: number;
}

export interface CardSource {
  words(): Promise<Collection>;
  /** It may keep to those with the given ids. */
  phrases(ids: readonly string[]): Promise<Card[]>;
}

export async function makePlan(
  content: Sql,
  cards: CardSource,
  learner: Learner,
  now: Date,
): Promise<DailyPlan> {
  const { level, dailyCount, premium, refreshersPerNewWord } = learner;
  const stored = await cards.words();
  const [levelWordIds, all, possiblyDue] = await Promise.all([
    readLevelWordIds(content, level),
    keepTaught(content, stored.all),
    keepTaught(content, stored.possiblyDue),
  ]);
  const chosen = choosePlanWords(levelWordIds, { all, possiblyDue }, dailyCount, now, refreshersPerNewWord);
  const [words, linked] = await Promise.all([
    readWords(content, [chosen.focus, chosen.extraReview, chosen.review, chosen.refreshers].flat()),
    readLinkedPhrases(content, chosen.focus, premium),
  ]);
  const phraseCards = await cards.phrases([...byId(linked).keys()]);
  const phrases = choosePlanPhrases(linked, phraseCards, chosen.focus, level, now);
  return buildPlan({ date: dayOf(now), level, chosen, words: byId(words), phrases });
}

/** The day's stored plan, built first if this is the first open of the day. */
export async function planFor(
  content: Sql,
  sql: Sql,
  learner: Learner,
  now: Date,
  possiblyDueWords?: Card[],
): Promise<DailyPlan> {
  const stored = await readPlan(sql, dayOf(now));
  if (stored) return stored;
  const cards: CardSource = {
    words: () => readCollection(sql, 'word', now, possiblyDueWords),
    phrases: (ids) => readCards(sql, 'phrase', now, ids),
  };
  const plan = await makePlan(content, cards, learner, now);
  await addPlan(sql, plan);
  return plan;
}
