import { effectsOf, type Effects } from '@/rules/effects';
import { nextPlace } from '@/rules/steps';
import { saveCard } from '@/services/database/cards';
import type { Sql } from '@/services/database/connection';
import type { Databases } from '@/services/database/databases';
import { addAttempt, addPlan, addStudyTime } from '@/services/database/progress';
import { newSession } from '@/services/study/material';
import { keepPlace } from '@/services/study/planSession';
import { makePlan, type CardSource } from '@/services/study/planner';
import type { Card, ItemType } from '@/types/progress';

import { appStudy, type Study } from './learner';

/**
 * Leaves the same records as the app, but keeps the cards in memory and writes once a session.
 * It needs an empty database, and every session played to its end.
 */
export function batchedStudy(databases: Databases): Study {
  const { content, progress } = databases;
  const cards: Record<ItemType, Map<string, Card>> = { word: new Map(), phrase: new Map() };
  const unsavedCards = new Map<string, Card>();
  const unsavedAnswers: Effects[] = [];

  // In the database's order, which settles ties between cards.
  const cardsOf = (itemType: ItemType): Card[] =>
    [...cards[itemType].values()].sort((a, b) => (a.itemId < b.itemId ? -1 : 1));
  const source: CardSource = {
    words: async () => {
      const all = cardsOf('word');
      return { all, possiblyDue: all };
    },
    phrases: async () => cardsOf('phrase'),
  };

  async function save(sql: Sql, last: Effects): Promise<void> {
    const minutes = unsavedAnswers.reduce((sum, { studyTime }) => sum + studyTime.minutes, 0);
    for (const { attempt } of unsavedAnswers.splice(0)) await addAttempt(sql, attempt);
    for (const card of unsavedCards.values()) await saveCard(sql, card);
    unsavedCards.clear();
    await addStudyTime(sql, { ...last.studyTime, minutes });
    if (last.openPlanDate) await keepPlace(sql, last.openPlanDate, last.steps, last.attempt.at);
  }

  return {
    ...appStudy(databases),
    async openPlan(learner, now) {
      const plan = await makePlan(content, source, learner, now);
      await progress((sql) => addPlan(sql, plan));
      return newSession(
        content,
        { kind: 'plan', planDate: plan.date, steps: plan.steps },
        learner.premium,
        now,
      );
    },
    async record(session, answer) {
      const effects = effectsOf(session, answer);
      const card = effects.cardAfter(cards[effects.itemType].get(effects.attempt.itemId));
      cards[card.itemType].set(card.itemId, card);
      unsavedCards.set(card.itemId, card);
      unsavedAnswers.push(effects);
      if (nextPlace(effects.steps) === null) await progress((sql) => save(sql, effects));
      return { ...session, steps: effects.steps };
    },
  };
}
