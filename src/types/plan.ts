import { levelSchema } from './content';
import { daySchema } from './progress';
import * as z from './zod';

const WORD_ITEM_KINDS = [
  'flashcard',
  'imageToWord',
  'quiz',
  'cloze',
  'typing',
  'dictation',
  'listening',
  'production',
  'review',
  'recap',
  'speedTest',
  'matching',
] as const;
export type WordItemKind = (typeof WORD_ITEM_KINDS)[number];

export const PHRASE_ITEM_KINDS = [
  'phraseOrder',
  'phraseQuiz',
  'phraseDictation',
  'listeningLab',
  'phraseReview',
] as const;

const itemSchema = z.object({
  kind: z.enum([...WORD_ITEM_KINDS, ...PHRASE_ITEM_KINDS]),
  /** The word or phrase that it asks about. */
  itemId: z.string(),
  /** In the order shown. Word ids where the learner picks a meaning, otherwise the text itself. */
  options: z.optional(z.array(z.string())),
  /** The item is here only because its card is due. */
  due: z.optional(z.boolean()),
  /** How often the item has come back after a miss. */
  retry: z.optional(z.int()),
  outcome: z.optional(z.enum(['right', 'wrong', 'seen', 'skipped'])),
});
export type Item = z.infer<typeof itemSchema>;
export type ItemKind = Item['kind'];
export type Outcome = NonNullable<Item['outcome']>;

const stepSchema = z.object({
  type: z.enum(['learn', 'practice', 'exercise', 'phrases', 'review']),
  state: z.enum(['pending', 'inProgress', 'done']),
  items: z.array(itemSchema),
});
export type Step = z.infer<typeof stepSchema>;
export type StepType = Step['type'];

export const dailyPlanSchema = z.object({
  id: z.string(),
  date: daySchema,
  level: levelSchema,
  /** The title of the lesson that holds most new words; null once the level has none left. */
  topic: z.nullable(z.string()),
  wordIds: z.array(z.string()),
  phraseIds: z.array(z.string()),
  steps: z.array(stepSchema).check(z.length(5)),
  completedAt: z.nullable(z.date()),
});
export type DailyPlan = z.infer<typeof dailyPlanSchema>;
