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

/** Gathers a query's one JSON column into one value, which crosses to JavaScript far faster than many rows. */
export async function selectJson(sql: Sql, query: string, values: readonly SqlValue[]): Promise<unknown[]> {
  const [row] = await sql.all<{ list: string | null }>(
    `WITH found (record) AS (${query}) SELECT group_concat(record) AS list FROM found`,
    values,
  );
  return JSON.parse(`[${row?.list ?? ''}]`) as unknown[];
}

export type Transact = <Result>(work: (sql: Sql) => Promise<Result>) => Promise<Result>;

async function begin(sql: Sql): Promise<void> {
  try {
    await sql.run('BEGIN');
  } catch (error) {
    // A rollback that failed has left its transaction open, which would block every later one.
    await sql.run('ROLLBACK').catch(() => Promise.reject(error));
    await sql.run('BEGIN');
  }
}

/** Transactions that overlap on one connection break each other, so each waits for the one before. */
export function queuedTransactions(sql: Sql): Transact {
  let previous: Promise<unknown> = Promise.resolve();
  return (work) => {
    const current = previous.then(async () => {
      await begin(sql);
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
