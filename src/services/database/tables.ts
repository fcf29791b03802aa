import { dailyPlanSchema, type DailyPlan } from '@/types/plan';
import { cardSchema, entitlementSchema, settingsSchema, streakSchema } from '@/types/progress';
import type { Card, Entitlement, Settings, Streak } from '@/types/progress';
import type * as z from '@/types/zod';

import type { Row, Sql, SqlValue } from './connection';

type Decode = (value: SqlValue) => unknown;

export interface Table<Stored> {
  name: string;
  schema: z.ZodMiniType<Stored>;
  /** For the columns that SQLite has no type for. */
  decoders: Partial<Record<keyof Stored, Decode>>;
}

const time: Decode = (value) => (typeof value === 'number' ? new Date(value) : value);
const flag: Decode = (value) => (value === 0 || value === 1 ? value === 1 : value);
const json: Decode = (value) => {
  try {
    return JSON.parse(String(value));
  } catch {
    return undefined;
  }
};

export const SETTINGS: Table<Settings> = {
  name: 'settings',
  schema: settingsSchema,
  decoders: { onboardingDone: flag },
};
export const STREAK: Table<Streak> = { name: 'streak', schema: streakSchema, decoders: {} };
export const ENTITLEMENT: Table<Entitlement> = {
  name: 'entitlement',
  schema: entitlementSchema,
  decoders: { premium: flag, expiresAt: time, lastCheckedAt: time },
};
export const PLANS: Table<DailyPlan> = {
  name: 'plans',
  schema: dailyPlanSchema,
  decoders: { completedAt: time, wordIds: json, phraseIds: json, steps: json },
};
export const CARDS: Table<Card> = {
  name: 'cards',
  schema: cardSchema,
  decoders: { dueAt: time, lastReviewedAt: time, lastMetAt: time },
};

function encode(value: unknown): SqlValue {
  if (value instanceof Date || typeof value === 'boolean') return Number(value);
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : (value as SqlValue);
}

export function writeRecord(
  sql: Sql,
  verb: 'INSERT' | 'REPLACE',
  tableName: string,
  record: object,
): Promise<void> {
  const columns = Object.keys(record);
  const source = `${verb} INTO ${tableName} (${columns.join()}) VALUES (${columns.map(() => '?').join()})`;
  return sql.run(source, Object.values(record).map(encode));
}

/** A row that fails validation is skipped, and a copy is kept in case a new record takes its place. */
export async function readRecords<Stored>(
  sql: Sql,
  { name, schema, decoders }: Table<Stored>,
  where: string = 'true',
  values: readonly SqlValue[] = [],
): Promise<Stored[]> {
  const columnDecoders = Object.entries(decoders) as [string, Decode][];
  const records: Stored[] = [];
  for (const row of await sql.all<Row>(`SELECT * FROM ${name} WHERE ${where}`, values)) {
    const decoded: Record<string, unknown> = { ...row };
    for (const [column, decode] of columnDecoders) decoded[column] = decode(row[column] ?? null);
    const parsed = schema.safeParse(decoded);
    if (parsed.success) records.push(parsed.data);
    else await sql.run('INSERT OR IGNORE INTO damaged_records VALUES (?, ?)', [name, JSON.stringify(row)]);
  }
  return records;
}

/** For the tables that hold one record. */
export async function readOnly<Stored>(sql: Sql, table: Table<Stored>): Promise<Stored | null> {
  return (await readRecords(sql, table))[0] ?? null;
}

export function saveOnly<Stored extends object>(
  sql: Sql,
  table: Table<Stored>,
  record: Stored,
): Promise<void> {
  return writeRecord(sql, 'REPLACE', table.name, { id: 1, ...record });
}
