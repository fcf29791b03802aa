import { isLocked } from '@/rules/premium';
import { MAX_TYPED_LENGTH, plainText, wordsOf } from '@/rules/text';
import { categorySchema, phraseSchema, wordListingSchema, wordSchema } from '@/types/content';
import type { Category, Level, Phrase, Word, WordListing } from '@/types/content';
import type { CardOutline } from '@/types/progress';
import * as z from '@/types/zod';

import { IN_LIST, selectJson, type Sql, type SqlValue } from './connection';

export const MOST_SEARCH_RESULTS = 50;

async function select<Value>(
  content: Sql,
  schema: z.ZodMiniType<Value>,
  query: string,
  values: readonly SqlValue[] = [],
): Promise<Value[]> {
  return z.array(schema).parse(await selectJson(content, query, values));
}

export function readCategories(content: Sql): Promise<Category[]> {
  return select(content, categorySchema, 'SELECT record FROM categories ORDER BY rowid');
}

/** In course order. */
export function readLevelWordIds(content: Sql, level: Level): Promise<string[]> {
  return select(content, z.string(), 'SELECT json_quote(id) FROM words WHERE level = ? ORDER BY rowid', [
    level,
  ]);
}

export function readWordListings(content: Sql, level: Level): Promise<WordListing[]> {
  const query = "SELECT json_remove(record, '$.imageAsset') FROM words WHERE level = ? ORDER BY rowid";
  return select(content, wordListingSchema, query, [level]);
}

/** In the order of the ids. An id that the course lacks is left out. */
export function readWords(content: Sql, ids: readonly string[]): Promise<Word[]> {
  const query =
    'SELECT record FROM json_each(?) AS wanted JOIN words ON words.id = wanted.value ORDER BY wanted.key';
  return select(content, wordSchema, query, [JSON.stringify(ids)]);
}

export function readWordsSpelled(content: Sql, text: string): Promise<Word[]> {
  const query =
    'SELECT record FROM spellings JOIN words ON words.rowid = word WHERE spelling = ? ORDER BY word';
  return select(content, wordSchema, query, [plainText(text)]);
}

/** Progress for an id that the course lacks is kept, and ignored by way of this filter. */
export async function keepTaught<Kept extends CardOutline>(
  content: Sql,
  cards: readonly Kept[],
): Promise<Kept[]> {
  const query = `SELECT json_quote(value) FROM json_each(?)
    WHERE value NOT IN (SELECT id FROM words) AND value NOT IN (SELECT id FROM phrases)`;
  const missing = new Set(
    await select(content, z.string(), query, [JSON.stringify(cards.map((card) => card.itemId))]),
  );
  return cards.filter((card) => !missing.has(card.itemId));
}

/** Every read of sentences goes through here, so a locked one can't reach any screen. */
function selectPhrases(
  content: Sql,
  premium: boolean,
  rest: string,
  values: readonly SqlValue[],
): Promise<Phrase[]> {
  const open = `SELECT rowid AS position, * FROM phrases WHERE premium = 0 OR ${!isLocked('allSentences', premium)}`;
  return select(content, phraseSchema, `SELECT record FROM (${open}) AS phrase ${rest}`, values);
}

/** In the order of the ids. */
export function readPhrases(content: Sql, ids: readonly string[], premium: boolean): Promise<Phrase[]> {
  const rest = 'JOIN json_each(?) AS wanted ON phrase.id = wanted.value ORDER BY wanted.key';
  return selectPhrases(content, premium, rest, [JSON.stringify(ids)]);
}

export function readCategoryPhrases(content: Sql, categoryId: string, premium: boolean): Promise<Phrase[]> {
  return selectPhrases(content, premium, 'WHERE categoryId = ? ORDER BY position', [categoryId]);
}

export function readRandomPhrases(
  content: Sql,
  levels: readonly Level[],
  count: number,
  premium: boolean,
): Promise<Phrase[]> {
  const rest = `WHERE record ->> 'level' ${IN_LIST} ORDER BY random() LIMIT ?`;
  return selectPhrases(content, premium, rest, [JSON.stringify(levels), count]);
}

export function readLinkedPhrases(
  content: Sql,
  wordIds: readonly string[],
  premium: boolean,
): Promise<Phrase[]> {
  const linked = `SELECT links.phrase FROM links JOIN words ON words.rowid = links.word WHERE words.id ${IN_LIST}`;
  return selectPhrases(content, premium, `WHERE position IN (${linked}) ORDER BY position`, [
    JSON.stringify(wordIds),
  ]);
}

export async function searchPhrases(content: Sql, text: string, premium: boolean): Promise<Phrase[]> {
  if (isLocked('sentenceSearch', premium) || text.length > MAX_TYPED_LENGTH) return [];
  // Quoted, a word is only ever text to FTS5, and wordsOf lets no double quote through.
  const match = wordsOf(text).map((word) => `"${word}"*`);
  if (match.length === 0) return [];
  const hits =
    'SELECT rowid AS hit, rank FROM phrase_search WHERE phrase_search MATCH ? ORDER BY rank LIMIT ?';
  return selectPhrases(content, premium, `JOIN (${hits}) ON position = hit ORDER BY rank`, [
    match.join(' '),
    MOST_SEARCH_RESULTS,
  ]);
}
