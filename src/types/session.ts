import type { Phrase, Word } from './content';
import type { Step } from './plan';
import type { Day, Grade } from './progress';

export type Verdict = 'correct' | 'almost' | 'wrong';

/** What the learner did with an item. */
export type Reply =
  | { type: 'picked'; option: string }
  | { type: 'typed'; text: string; copied: boolean }
  | { type: 'graded'; grade: Grade }
  | { type: 'gaveUp' };

/** A stretch of text that is either plain or stands out. */
export interface Segment {
  text: string;
  marked: boolean;
}

/** Study outside the daily plan. */
export type Drill =
  | { kind: 'typing' | 'dictation' | 'listening' | 'production' }
  | { kind: 'recall' }
  | { kind: 'weakSpot' | 'speedTest' | 'matching' | 'sentenceReview' | 'listeningLab' }
  | { kind: 'word'; wordId: string }
  | { kind: 'phraseQuiz' | 'phraseDictation'; categoryId: string };

export type SessionKind = 'plan' | Drill['kind'];

export interface Session {
  id: string;
  kind: SessionKind;
  startedAt: Date;
  /** The date of the plan that the steps belong to. */
  planDate: Day | null;
  steps: Step[];
  words: ReadonlyMap<string, Word>;
  phrases: ReadonlyMap<string, Phrase>;
}

/** Where an item stands in a session. */
export interface Place {
  step: number;
  item: number;
}
