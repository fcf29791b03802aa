import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

import { dayOf } from '@/rules/days';
import { secondsFor } from '@/rules/minutes';
import { itemAt, nextPlace } from '@/rules/steps';
import type { Databases } from '@/services/database/databases';
import { openDrillSession } from '@/services/study/drills';
import { openPlanSession } from '@/services/study/planSession';
import type { Learner } from '@/services/study/planner';
import { recordAnswer, type Answer } from '@/services/study/recorder';
import { LEVELS, type Level } from '@/types/content';
import type { Drill, Session } from '@/types/session';

import { createMemory, type Memory } from './memory';
import { replyTo } from './replies';

/** Where a learner's sessions come from, and where the answers go. */
export interface Study {
  openPlan(learner: Learner, now: Date): Promise<Session>;
  openDrill(drill: Drill, learner: Learner, now: Date): Promise<Session | null>;
  record(session: Session, answer: Answer): Promise<Session>;
}

export function appStudy(databases: Databases): Study {
  return {
    openPlan: (learner, now) => openPlanSession(databases, learner, now),
    openDrill: (drill, learner, now) => openDrillSession(databases, drill, learner, now),
    record: async (session, answer) => (await recordAnswer(databases.progress, session, answer)).session,
  };
}

export interface SimulatedLearner {
  readonly memory: Memory;
  level(): Level;
  /** Plays the day's plan to its end, and moves up a level when the plan offers it. */
  playPlan(start: Date): Promise<Session>;
  playDrill(drill: Drill, start: Date): Promise<void>;
}

export function seededRandom(seed: number): () => number {
  const generator = mersenne(seed);
  return () => uniformFloat64(generator);
}

/** A learner whose memory is FSRS. */
export function createLearner(study: Study, settings: Learner, seed: number): SimulatedLearner {
  const memory = createMemory(seededRandom(seed));
  let learner = settings;

  async function play(opened: Session): Promise<Session> {
    // The services make up a random id, which would keep a seed from fixing the records.
    let session = { ...opened, id: opened.startedAt.getTime().toString(36) };
    let at = session.startedAt;
    const day = dayOf(at);
    for (let place = nextPlace(session.steps); place; place = nextPlace(session.steps)) {
      const item = itemAt(session.steps, place);
      const reply = replyTo(item, session, item.kind === 'flashcard' || memory.meet(item.itemId, day));
      const activeMs = secondsFor(item.kind) * 1000;
      at = new Date(at.getTime() + activeMs);
      session = await study.record(session, { place, reply, activeMs, at });
    }
    return session;
  }

  return {
    memory,
    level: () => learner.level,
    async playPlan(start) {
      const session = await play(await study.openPlan(learner, start));
      const levelComplete = !session.steps[0]?.items.some((item) => item.kind === 'flashcard');
      const nextLevel = LEVELS[LEVELS.indexOf(learner.level) + 1];
      if (levelComplete && nextLevel) learner = { ...learner, level: nextLevel };
      return session;
    },
    async playDrill(drill, start) {
      const session = await study.openDrill(drill, learner, start);
      if (session) await play(session);
    },
  };
}
