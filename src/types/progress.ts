import { levelSchema } from './content';
import * as z from './zod';

/** A local calendar day, such as 2027-03-14. Days sort as text. */
export const daySchema = z.iso.date();
export type Day = string;

const count = z.int().check(z.nonnegative());

export const DAILY_COUNTS = [5, 10, 15] as const;
export type DailyCount = (typeof DAILY_COUNTS)[number];

export const settingsSchema = z.object({
  level: levelSchema,
  dailyCount: z.literal(DAILY_COUNTS),
  reminderTime: z.nullable(z.iso.time({ precision: -1 })),
  onboardingDone: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export type ItemType = 'word' | 'phrase';
export type Grade = 'again' | 'hard' | 'good' | 'easy';

const cardStateFields = {
  itemId: z.string(),
  itemType: z.enum(['word', 'phrase']),
  status: z.enum(['new', 'learning', 'known']),
  ease: z.number().check(z.gte(1.3)),
  intervalDays: count,
  repetitions: count,
  dueAt: z.date(),
  lapses: count,
  lastReviewedAt: z.nullable(z.date()),
};
export type CardState = z.infer<z.ZodMiniObject<typeof cardStateFields>>;
export type CardStatus = CardState['status'];

/** A CardState with what the once-a-day rule and Weak Spot have to remember. */
export const cardSchema = z.object({
  ...cardStateFields,
  gradedOn: z.nullable(daySchema),
  lapsedOn: z.nullable(daySchema),
  lastMetAt: z.date(),
  /** The last five scored answers, oldest first: 1 for right, 0 for wrong. */
  recentResults: z.string(),
});
export type Card = z.infer<typeof cardSchema>;

/** Enough of a card to list it, count it and rank it for practice. */
export type CardOutline = Pick<
  Card,
  'itemId' | 'status' | 'dueAt' | 'lapses' | 'lastMetAt' | 'recentResults'
> &
  Partial<Card>;

/** The learner's cards of one type. Only the few that may be due today are whole. */
export interface Collection {
  all: CardOutline[];
  possiblyDue: Card[];
}

export const EXERCISE_TYPES = [
  'flashcard',
  'imageToWord',
  'quiz',
  'cloze',
  'typing',
  'dictation',
  'listening',
  'production',
  'speedTest',
  'matching',
  'phraseQuiz',
  'phraseDictation',
  'listeningLab',
] as const;
export type ExerciseType = (typeof EXERCISE_TYPES)[number];

export interface Attempt {
  id: string;
  itemId: string;
  exerciseType: ExerciseType;
  correct: boolean;
  /** Whether it counts toward accuracy: a first try that was neither an introduction nor copying. */
  scored: boolean;
  answer: string;
  durationMs: number;
  at: Date;
  day: Day;
}

export interface SessionLog {
  id: string;
  kind: string;
  day: Day;
  startedAt: Date;
  endedAt: Date;
  minutes: number;
}

export const streakSchema = z.object({
  current: count,
  best: count,
  lastCompletedDate: z.nullable(daySchema),
});
export type Streak = z.infer<typeof streakSchema>;

export const entitlementSchema = z.object({
  premium: z.boolean(),
  expiresAt: z.nullable(z.date()),
  lastCheckedAt: z.date(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;
