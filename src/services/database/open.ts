import { openDatabaseAsync, type SQLiteDatabase, type SQLiteOpenOptions } from 'expo-sqlite';

import type { Sql } from './connection';
import { openContentFile } from './contentFile';
import { connectProgress, type Databases } from './databases';

// With the default, closing a connection that has used FTS5 crashes on phones.
const OPTIONS: SQLiteOpenOptions = { finalizeUnusedStatementsBeforeClosing: false };

function toSql(database: SQLiteDatabase): Sql {
  return {
    all: (source, values = []) => database.getAllAsync(source, [...values]),
    run: async (source, values) => {
      await (values ? database.runAsync(source, [...values]) : database.execAsync(source));
    },
    exec: (source) => database.execAsync(source),
  };
}

export async function openDatabases(): Promise<Databases> {
  const progressFile = openDatabaseAsync('progress.db', OPTIONS);
  const [progress, content] = await Promise.all([
    progressFile.then(toSql).then(connectProgress),
    openContentFile(OPTIONS, progressFile).then(toSql),
  ]);
  return { content, progress };
}
