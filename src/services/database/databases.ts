import { queuedTransactions, type Sql, type Transact } from './connection';
import { migrate } from './migrations';

export interface Databases {
  /** The bundled course, read-only. */
  content: Sql;
  /** The learner's progress. Reads are transactions too, so none sees half of an answer. */
  progress: Transact;
}

export async function connectProgress(sql: Sql): Promise<Transact> {
  const transact = queuedTransactions(sql);
  await migrate(transact);
  return transact;
}
