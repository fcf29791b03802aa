import * as z from './zod';

export const LEVELS = ['A1', 'A2', 'B1', 'B2', 'C1'] as const;
export const levelSchema = z.enum(LEVELS);
export type Level = z.infer<typeof levelSchema>;

export const CLOZE_GAP = '___';
export const PHRASES_PER_CATEGORY = 100;
export const FREE_PHRASES_PER_CATEGORY = 5;

const texts = z.array(z.string());

export const wordSchema = z.object({
  id: z.string(),
  lemma: z.string(),
  pos: z.string(),
  level: levelSchema,
  lessonId: z.string(),
  lessonTitle: z.string(),
  ipa: z.string(),
  forms: texts,
  alsoAccept: texts,
  meaning: z.string(),
  imageAsset: z.nullable(z.string()),
  audioAsset: z.string(),
  examples: texts,
  exampleAudioAssets: texts,
  clozeSentence: z.string(),
  distractors: texts,
  /** Words of the same lesson that are safe as wrong options in a meaning quiz. */
  quizRivalIds: texts,
});
export type Word = z.infer<typeof wordSchema>;

export const wordListingSchema = z.pick(wordSchema, {
  id: true,
  lemma: true,
  pos: true,
  meaning: true,
  forms: true,
  alsoAccept: true,
});
export type WordListing = z.infer<typeof wordListingSchema>;

export const phraseSchema = z.object({
  id: z.string(),
  categoryId: z.string(),
  text: z.string(),
  level: levelSchema,
  translationNote: z.nullable(z.string()),
  audioAsset: z.string(),
  order: z.number(),
  premium: z.boolean(),
  linkedWordIds: texts,
  /** The linked words that stand in the text itself. */
  containedWordIds: texts,
});
export type Phrase = z.infer<typeof phraseSchema>;

export const categorySchema = z.object({
  id: z.string(),
  name: z.string(),
  iconAsset: z.string(),
  order: z.number(),
});
export type Category = z.infer<typeof categorySchema>;
