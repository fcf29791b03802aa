import { LEVELS, type Level, type Phrase } from '@/types/content';
import type { Card } from '@/types/progress';

import { byItemId } from './cards';
import { DAY_MS } from './days';

export const PHRASES_PER_PLAN = 3;
const RESTING_DAYS = 7;

/** Picks from the phrases that are linked to today's words and open to the learner. */
export function choosePlanPhrases(
  linked: readonly Phrase[],
  cards: readonly Card[],
  wordIds: readonly string[],
  level: Level,
  now: Date,
): Phrase[] {
  const cardOf = byItemId(cards);
  const ranked = linked.map((phrase) => {
    const lastMet = cardOf.get(phrase.id)?.lastMetAt.getTime() ?? 0;
    const levelsAbove = LEVELS.indexOf(phrase.level) - LEVELS.indexOf(level);
    return {
      phrase,
      lastMet,
      levelsAway: Math.abs(levelsAbove),
      // When too few are left, a repeat serves the learner better than a phrase that is too hard.
      unfit: Number(now.getTime() - lastMet < RESTING_DAYS * DAY_MS) + 2 * Number(levelsAbove > 1),
      hasWord: Number(phrase.containedWordIds.some((id) => wordIds.includes(id))),
    };
  });
  return ranked
    .sort(
      (a, b) =>
        a.unfit - b.unfit || b.hasWord - a.hasWord || a.lastMet - b.lastMet || a.levelsAway - b.levelsAway,
    )
    .slice(0, PHRASES_PER_PLAN)
    .map(({ phrase }) => phrase);
}
