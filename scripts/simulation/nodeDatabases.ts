import path from 'node:path';

import Sqlite from 'better-sqlite3';

import type { Sql, SqlValue } from '@/services/database/connection';
import { connectProgress, type Databases } from '@/services/database/databases';

export const CONTENT_FILE = path.join(__dirname, '../../assets/generated/content.db');

export function toSql(database: Sqlite.Database): Sql {
  const statements = new Map<string, Sqlite.Statement>();
  const prepared = (source: string): Sqlite.Statement => {
    const statement = statements.get(source) ?? database.prepare(source);
    statements.set(source, statement);
    return statement;
  };
  return {
    all: async <Result>(source: string, values: readonly SqlValue[] = []) =>
      prepared(source).all(values) as Result[],
    run: async (source, values = []) => void prepared(source).run(values),
    exec: async (source) => void database.exec(source),
  };
}

let content: Sql | undefined;

/** The app's two databases under Node. `raw` is the progress database; the caller closes it. */
export async function openNodeDatabases(
  progressFile: string = ':memory:',
): Promise<Databases & { raw: Sqlite.Database }> {
  content ??= toSql(new Sqlite(CONTENT_FILE, { readonly: true }));
  const raw = new Sqlite(progressFile);
  try {
    return { content, progress: await connectProgress(toSql(raw)), raw };
  } catch (error) {
    raw.close();
    throw error;
  }
}
