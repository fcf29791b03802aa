import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

import type { Sql, SqlValue } from './connection';

/** Keeps statements prepared, because every call into SQLite crosses a thread. */
export function toSql(database: SQLiteDatabase): Sql {
  const idle = new Map<string, SQLiteStatement[]>();

  // A statement serves one caller at a time, and is not trusted again after an error.
  async function withStatement<Result>(
    source: string,
    work: (statement: SQLiteStatement) => Promise<Result>,
  ): Promise<Result> {
    const statement = idle.get(source)?.pop() ?? (await database.prepareAsync(source));
    try {
      const result = await work(statement);
      idle.set(source, [...(idle.get(source) ?? []), statement]);
      return result;
    } catch (error) {
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  }

  return {
    all: <Row>(source: string, values: readonly SqlValue[] = []) =>
      withStatement(source, async (statement) =>
        (await statement.executeAsync<Row>([...values])).getAllAsync(),
      ),
    run: (source, values) =>
      values
        ? withStatement(source, async (statement) => void (await statement.executeAsync([...values])))
        : database.execAsync(source),
    exec: (source) => database.execAsync(source),
  };
}
