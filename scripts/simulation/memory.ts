import { Rating, fsrs, type FSRSState } from 'ts-fsrs';

import { DAY_MS } from '@/rules/days';
import type { Day } from '@/types/progress';

const FIRST_DAY_RECALL = 0.75;
const model = fsrs();

export interface Memory {
  /** Meets a word or phrase, and tells whether it comes to mind. A miss is learned from its feedback. */
  meet(itemId: string, day: Day): boolean;
  /** The chance of recalling it on that day. */
  recallChance(itemId: string, day: Day): number;
}

function daysBetween(from: Day, to: Day): number {
  // Both parse as UTC, which has no DST.
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/**
 * FSRS with its default parameters. A day's meetings count as one rating,
 * plus one same-day Good for what was new or missed.
 */
export function createMemory(random: () => number): Memory {
  const traces = new Map<string, { state: FSRSState; ratedOn: Day }>();

  function recallChance(itemId: string, day: Day): number {
    const trace = traces.get(itemId);
    return trace ? model.forgetting_curve(daysBetween(trace.ratedOn, day), trace.state.stability) : 0;
  }

  function meet(itemId: string, day: Day): boolean {
    const trace = traces.get(itemId);
    if (trace?.ratedOn === day) return true;
    const recalled = random() < (trace ? recallChance(itemId, day) : FIRST_DAY_RECALL);
    const elapsed = trace ? daysBetween(trace.ratedOn, day) : 0;
    const rated = model.next_state(trace?.state ?? null, elapsed, recalled ? Rating.Good : Rating.Again);
    const state = trace && recalled ? rated : model.next_state(rated, 0, Rating.Good);
    traces.set(itemId, { state, ratedOn: day });
    return recalled;
  }

  return { meet, recallChance };
}
