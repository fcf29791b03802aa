import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import * as z from 'zod';

import { LEVELS, type Level } from '../../src/types/content';

export const ROOT = path.resolve(__dirname, '../..');

export const GENERATED_DIRECTORY = path.join(ROOT, 'assets/generated');

const id = z.string().regex(/^[a-z0-9_]+$/, 'may use only a-z, 0-9 and _');
const text = z.string().regex(/^\S(.*\S)?$/, 'must be one line with no space at either end');

const wordEntry = z.object({
  id,
  lemma: text,
  pos: z.enum(['noun', 'verb', 'adjective', 'adverb']),
  ipa: text,
  forms: z.array(text).min(1),
  alsoAccept: z.array(text),
  meaning: text,
  examples: z.array(text).length(2),
  clozeSentence: text,
  distractors: z.array(text).length(3),
  image: text.nullable(),
  closeTo: z.array(text).default([]),
});
const lessonFile = z.object({ title: text, categoryId: id, words: z.array(wordEntry) });
const phraseEntry = z.object({ id, text, level: z.enum(LEVELS), translationNote: text.nullable() });
const categoryEntry = z.object({ id, name: text, icon: text });
const take = z.strictObject({
  ending: z.enum(['.', '!', ',']).optional(),
  splitEnd: z.literal(true).optional(),
  speed: z.number().min(0.8).max(1.2).optional(),
});
const pronunciationFile = z.object({
  always: z.record(z.string(), text),
  heteronyms: z.record(z.string(), z.record(z.string(), text)),
  senses: z.record(id, z.record(z.string(), text)),
  takes: z.record(id, take),
});

export type WordEntry = z.infer<typeof wordEntry>;
export type Lesson = z.infer<typeof lessonFile> & { file: string; level: Level };
export type PhraseEntry = z.infer<typeof phraseEntry>;
export type CategoryEntry = z.infer<typeof categoryEntry> & { file: string; phrases: PhraseEntry[] };
export type Take = z.infer<typeof take>;
export type Pronunciations = z.infer<typeof pronunciationFile>;

export interface Source {
  categories: CategoryEntry[];
  lessons: Lesson[];
  pronunciations: Pronunciations;
}

export function problem(file: string, entryId: string, reason: string): string {
  return `${file}: ${entryId}: ${reason}`;
}

/** The id of the innermost entry on the way to a bad field. */
function idAlong(json: unknown, keys: readonly PropertyKey[]): string {
  let found = 'file';
  let node = json as Record<PropertyKey, unknown> | undefined;
  for (const key of keys) {
    node = node?.[key] as typeof node;
    if (typeof node?.id === 'string') found = node.id;
  }
  return found;
}

function readFile<Parsed>(directory: string, file: string, schema: z.ZodType<Parsed>): Parsed {
  let json: unknown;
  try {
    json = JSON.parse(readFileSync(path.join(directory, file), 'utf8'));
  } catch (cause) {
    throw new Error(problem(file, 'file', (cause as Error).message), { cause });
  }
  const parsed = schema.safeParse(json);
  if (parsed.success) return parsed.data;
  const reasons = parsed.error.issues.map((issue) =>
    problem(file, idAlong(json, issue.path), `${issue.path.join('.')}: ${issue.message}`),
  );
  throw new Error(reasons.join('\n'));
}

export function readSource(directory: string = path.join(ROOT, 'content')): Source {
  const categories = readFile(directory, 'categories.json', z.array(categoryEntry)).map((category) => {
    const file = `phrases/${category.id}.json`;
    return { ...category, file, phrases: readFile(directory, file, z.array(phraseEntry)) };
  });
  const lessons = LEVELS.flatMap((level) => {
    const folder = `lessons/${level.toLowerCase()}`;
    return readdirSync(path.join(directory, folder))
      .filter((name) => name.endsWith('.json'))
      .sort()
      .map((name) => `${folder}/${name}`)
      .map((file) => ({ ...readFile(directory, file, lessonFile), file, level }));
  });
  return {
    categories,
    lessons,
    pronunciations: readFile(directory, 'pronunciations.json', pronunciationFile),
  };
}
