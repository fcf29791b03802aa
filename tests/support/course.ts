import Sqlite from 'better-sqlite3';

import type { Level, Phrase, Word } from '@/types/content';

import { CONTENT_FILE } from '../../scripts/simulation/nodeDatabases';

// Read without the app's queries, so that tests can check those.
const database = new Sqlite(CONTENT_FILE, { readonly: true });

function recordsOf<Entry>(table: string): Entry[] {
  const rows = database.prepare<[], string>(`SELECT record FROM ${table} ORDER BY rowid`).pluck().all();
  return rows.map((row) => JSON.parse(row) as Entry);
}

export const WORDS = recordsOf<Word>('words');
export const PHRASES = recordsOf<Phrase>('phrases');
export const CATEGORY_IDS = recordsOf<{ id: string }>('categories').map(({ id }) => id);
database.close();

const wordsById = new Map(WORDS.map((entry) => [entry.id, entry]));
const phrasesById = new Map(PHRASES.map((entry) => [entry.id, entry]));

export const word = (id: string): Word => wordsById.get(id)!;
export const phrase = (id: string): Phrase => phrasesById.get(id)!;

export function levelIds(level: Level): string[] {
  return WORDS.filter((entry) => entry.level === level).map(({ id }) => id);
}
