import { openDatabaseAsync, type SQLiteOpenOptions } from 'expo-sqlite';

import { openContentFile } from './contentFile';
import { connectProgress, type Databases } from './databases';
import { toSql } from './statements';

// With the default, closing a connection that has used FTS5 crashes on phones.
const OPTIONS: SQLiteOpenOptions = { finalizeUnusedStatementsBeforeClosing: false };

export async function openDatabases(): Promise<Databases> {
  const progressFile = openDatabaseAsync('progress.db', OPTIONS);
  const [progress, content] = await Promise.all([
    progressFile.then(toSql).then(connectProgress),
    openContentFile(OPTIONS, progressFile).then(toSql),
  ]);
  return { content, progress };
}
