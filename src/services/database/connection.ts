export type SqlValue = string | number | null;
export type Row = Record<string, SqlValue>;

/** The little that the app needs from SQLite, so that the same SQL runs on expo-sqlite and under Node. */
export interface Sql {
  all<Result = Row>(source: string, values?: readonly SqlValue[]): Promise<Result[]>;
  run(source: string, values?: readonly SqlValue[]): Promise<void>;
  /** Runs several statements, with no values. */
  exec(source: string): Promise<void>;
}

/** Matches a column against a list that is bound as one JSON value. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

export type Transact = <Result>(work: (sql: Sql) => Promise<Result>) => Promise<Result>;

/** Transactions that overlap on one connection break each other, so each waits for the one before. */
export function queuedTransactions(sql: Sql): Transact {
  let previous: Promise<unknown> = Promise.resolve();
  return (work) => {
    const current = previous.then(async () => {
      await sql.run('BEGIN');
      try {
        const result = await work(sql);
        await sql.run('COMMIT');
        return result;
      } catch (error) {
        // After some errors, such as a full disk, SQLite has already rolled back.
        await sql.run('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
    previous = current.catch(() => undefined);
    return current;
  };
}
