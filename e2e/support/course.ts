import Sqlite from 'better-sqlite3';

import type { Phrase, Word } from '@/types/content';

import { CONTENT_FILE } from '../../scripts/simulation/nodeDatabases';

const content = new Sqlite(CONTENT_FILE, { readonly: true });

function records<Entry>(table: string): Entry[] {
  const rows = content.prepare(`SELECT record FROM ${table} ORDER BY rowid`).pluck().all() as string[];
  return rows.map((row) => JSON.parse(row) as Entry);
}

export const WORDS = records<Word>('words');
export const PHRASES = records<Phrase>('phrases');
