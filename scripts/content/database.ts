import Sqlite from 'better-sqlite3';

import { plainText } from '@/rules/text';

import type { Records } from './records';

// Each row keeps its whole record as JSON, beside the columns that queries need. Row order is course order.
const SCHEMA = `
  CREATE TABLE categories (record TEXT NOT NULL);
  CREATE TABLE words (id TEXT NOT NULL UNIQUE, level TEXT NOT NULL, record TEXT NOT NULL);
  CREATE INDEX words_by_level ON words (level);
  CREATE TABLE spellings (spelling TEXT, word INTEGER, PRIMARY KEY (spelling, word)) WITHOUT ROWID;
  CREATE TABLE phrases (
    id TEXT NOT NULL UNIQUE, categoryId TEXT NOT NULL, premium INTEGER NOT NULL, record TEXT NOT NULL
  );
  CREATE INDEX phrases_by_category ON phrases (categoryId);
  CREATE TABLE links (word INTEGER, phrase INTEGER, PRIMARY KEY (word, phrase)) WITHOUT ROWID;
  CREATE VIRTUAL TABLE phrase_search USING fts5 (text, content = '', tokenize = "unicode61 tokenchars ''''");
`;

export function toDatabase({ categories, words, phrases }: Records): Buffer {
  const database = new Sqlite(':memory:');
  database.exec(SCHEMA);
  const insert = (sql: string, ...values: (string | number | bigint)[]): number | bigint =>
    database.prepare(sql).run(...values).lastInsertRowid;

  for (const category of categories) insert('INSERT INTO categories VALUES (?)', JSON.stringify(category));
  for (const word of words) {
    const row = insert('INSERT INTO words VALUES (?, ?, ?)', word.id, word.level, JSON.stringify(word));
    for (const form of [...word.forms, ...word.alsoAccept]) {
      insert('INSERT OR IGNORE INTO spellings VALUES (?, ?)', plainText(form), row);
    }
  }
  for (const phrase of phrases) {
    const { id, categoryId, premium, text, linkedWordIds } = phrase;
    const row = insert(
      'INSERT INTO phrases VALUES (?, ?, ?, ?)',
      id,
      categoryId,
      Number(premium),
      JSON.stringify(phrase),
    );
    insert('INSERT INTO phrase_search (rowid, text) VALUES (?, ?)', row, plainText(text));
    for (const wordId of linkedWordIds)
      insert('INSERT INTO links SELECT rowid, ? FROM words WHERE id = ?', row, wordId);
  }
  database.exec("INSERT INTO phrase_search (phrase_search) VALUES ('optimize'); VACUUM");
  return database.serialize();
}
