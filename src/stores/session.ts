import { create } from 'zustand';

import { planTime } from '@/rules/days';
import { asksForMeaning } from '@/rules/items';
import type { Judgement } from '@/rules/judge';
import { isOpen, itemAt, nextPlace } from '@/rules/steps';
import { now, onForegroundChange, startStopwatch, type Stopwatch } from '@/services/clock';
import type { Sql } from '@/services/database/connection';
import { readWordsSpelled } from '@/services/database/content';
import { openDrillSession } from '@/services/study/drills';
import { openPlanSession } from '@/services/study/planSession';
import { recordAnswer, type Answer } from '@/services/study/recorder';
import type { Word } from '@/types/content';
import type { Item, ItemKind } from '@/types/plan';
import type { Drill, Place, Reply, Session } from '@/types/session';

import { databases } from './databases';
import { currentLearner } from './settings';
import { setSoundOff, stopSound } from './sound';
import { refreshToday } from './today';

/** These show their result in place, with no panel to dismiss. */
const FLOWING_KINDS: readonly ItemKind[] = [
  'flashcard',
  'review',
  'recap',
  'phraseReview',
  'speedTest',
  'matching',
];

export interface Feedback {
  item: Item;
  reply: Reply;
  judgement: Judgement;
  /** Another word of the course that the learner picked or typed. */
  confusedWith: Word | null;
}

interface SessionState {
  phase: 'loading' | 'failed' | 'locked' | 'running' | 'finished' | 'dayEnded';
  session: Session | null;
  /** The item on screen, which stays while its feedback shows. */
  place: Place | null;
  lastResult: Feedback | null;
  showingFeedback: boolean;
  saving: boolean;
  unsaved: Answer | null;
}

const IDLE: SessionState = {
  phase: 'loading',
  session: null,
  place: null,
  lastResult: null,
  showingFeedback: false,
  saving: false,
  unsaved: null,
};

export const useSession = create<SessionState>(() => IDLE);

/** Stands for the running session, so that work which ends after the learner has left is dropped. */
let stopwatch: Stopwatch | undefined;

export function activeSeconds(): number {
  return (stopwatch?.elapsedMs() ?? 0) / 1000;
}

function atNextItem(session: Session): Partial<SessionState> {
  const place = nextPlace(session.steps);
  return { session, place, phase: place ? 'running' : 'finished', showingFeedback: false };
}

function leaveSession(): void {
  stopwatch?.stop();
  stopwatch = undefined;
  stopSound();
  setSoundOff(false);
  useSession.setState(IDLE);
}

async function openSession(drill: Drill | undefined): Promise<Partial<SessionState>> {
  const open = await databases();
  const session = drill
    ? await openDrillSession(open, drill, currentLearner(), now())
    : await openPlanSession(open, currentLearner(), now());
  return session ? atNextItem(session) : { phase: 'locked' };
}

function closePlanIfOver(): void {
  const planDate = useSession.getState().session?.planDate;
  if (planDate && planTime(planDate, now()) === null) useSession.setState({ phase: 'dayEnded' });
}

/** Returns the way to leave it. A screen that is still sliding away can't end the session after its own. */
export function startSession(drill: Drill | undefined): () => void {
  leaveSession();
  const own = startStopwatch();
  stopwatch = own;
  void openSession(drill)
    .catch((): Partial<SessionState> => ({ phase: 'failed' }))
    .then((opened) => stopwatch === own && useSession.setState(opened));
  const stopWatchingApp = onForegroundChange(closePlanIfOver);
  return () => {
    stopWatchingApp();
    if (stopwatch === own) leaveSession();
  };
}

async function findConfusedWord(
  content: Sql,
  session: Session,
  item: Item,
  reply: Reply,
): Promise<Word | null> {
  const word = session.words.get(item.itemId);
  const text = reply.type === 'picked' ? reply.option : reply.type === 'typed' ? reply.text : null;
  if (!word || text === null || text === word.lemma || text === word.id) return null;
  if (asksForMeaning(item.kind)) return session.words.get(text) ?? null;
  const others = (await readWordsSpelled(content, text)).filter((other) => other.lemma !== word.lemma);
  return others.find((other) => other.pos === word.pos) ?? others[0] ?? null;
}

async function save(session: Session, given: Answer): Promise<void> {
  const own = stopwatch;
  const item = itemAt(session.steps, given.place);
  const { content, progress } = await databases();
  const [recorded, confusedWith] = await Promise.all([
    recordAnswer(progress, session, given).catch(() => null),
    findConfusedWord(content, session, item, given.reply).catch(() => null),
  ]);
  // The reminder for today has to go even if the app is closed on the summary.
  if (recorded && session.planDate && !nextPlace(recorded.session.steps)) void refreshToday();
  if (stopwatch !== own) return;
  if (!recorded) return useSession.setState({ saving: false, unsaved: given });

  stopSound();
  const lastResult = { item, reply: given.reply, judgement: recorded.judgement, confusedWith };
  const shown = FLOWING_KINDS.includes(item.kind) ? atNextItem(recorded.session) : { showingFeedback: true };
  useSession.setState(({ phase }) => ({
    session: recorded.session,
    lastResult,
    saving: false,
    unsaved: null,
    ...(phase === 'running' && shown),
    ...(recorded.planClosed && { phase: 'dayEnded' }),
  }));
}

/** Only the first answer to an item counts, however it was given twice. */
export async function answer(place: Place, reply: Reply): Promise<void> {
  const { session, saving, unsaved, phase } = useSession.getState();
  if (!session || saving || unsaved || phase !== 'running' || !isOpen(itemAt(session.steps, place))) return;
  useSession.setState({ saving: true });
  await save(session, { place, reply, activeMs: stopwatch?.lap() ?? 0, at: now() });
}

export async function retrySave(): Promise<void> {
  const { session, saving, unsaved } = useSession.getState();
  if (!session || !unsaved || saving) return;
  useSession.setState({ saving: true });
  await save(session, unsaved);
}

export function moveOn(): void {
  const { session, showingFeedback } = useSession.getState();
  if (!session || !showingFeedback) return;
  stopSound();
  useSession.setState(atNextItem(session));
}

export function timeUp(): void {
  useSession.setState({ phase: 'finished' });
}
