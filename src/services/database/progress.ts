import { allItems, isAnswered } from '@/rules/steps';
import { NO_STREAK, completeDay } from '@/rules/streak';
import type { DailyPlan } from '@/types/plan';
import type { Attempt, Day, SessionLog, Streak } from '@/types/progress';

import { IN_LIST, type Sql } from './connection';
import { PLANS, STREAK, readOnly, readRecords, writeRecord } from './tables';

const STUDY_TABLES = ['cards', 'attempts', 'attempt_totals', 'session_logs', 'streak', 'plans'];

export async function readFinishedDays(sql: Sql, since: Day = ''): Promise<Day[]> {
  const rows = await sql.all<{ date: Day }>(
    'SELECT date FROM plans WHERE date >= ? AND completedAt IS NOT NULL ORDER BY date',
    [since],
  );
  return rows.map(({ date }) => date);
}

/** Without a readable record, the finished plans still tell the streak. */
export async function readStreak(sql: Sql): Promise<Streak> {
  return (await readOnly(sql, STREAK)) ?? (await readFinishedDays(sql)).reduce(completeDay, NO_STREAK);
}

export async function readPlan(sql: Sql, date: Day): Promise<DailyPlan | null> {
  return (await readRecords(sql, PLANS, 'date = ?', [date]))[0] ?? null;
}

export function addPlan(sql: Sql, plan: DailyPlan): Promise<void> {
  return writeRecord(sql, 'REPLACE', PLANS.name, plan);
}

export function savePlanProgress(
  sql: Sql,
  date: Day,
  steps: DailyPlan['steps'],
  completedAt: Date | null,
): Promise<void> {
  const values = [JSON.stringify(steps), completedAt && completedAt.getTime(), date];
  return sql.run('UPDATE plans SET steps = ?, completedAt = ? WHERE date = ?', values);
}

/** A later plan that was only built, never started, may offer the very words that are now being learned. */
export async function dropUnstartedPlansAfter(sql: Sql, date: Day): Promise<void> {
  for (const plan of await readRecords(sql, PLANS, 'date > ? AND completedAt IS NULL', [date])) {
    if (!allItems(plan.steps).some(isAnswered))
      await sql.run('DELETE FROM plans WHERE date = ?', [plan.date]);
  }
}

export async function hasAttempt(sql: Sql, { id, itemId, answer }: Attempt): Promise<boolean> {
  const query = 'SELECT 1 FROM attempts WHERE id = ? AND itemId = ? AND answer = ?';
  return (await sql.all(query, [id, itemId, answer])).length > 0;
}

export function addAttempt(sql: Sql, attempt: Attempt): Promise<void> {
  return writeRecord(sql, 'INSERT', 'attempts', attempt);
}

/** Adds to the session's log for that day. */
export function addStudyTime(
  sql: Sql,
  { day, id, kind, startedAt, endedAt, minutes }: SessionLog,
): Promise<void> {
  return sql.run(
    `INSERT INTO session_logs VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET endedAt = excluded.endedAt, minutes = minutes + excluded.minutes`,
    [day, id, kind, startedAt.getTime(), endedAt.getTime(), minutes],
  );
}

/** Settings and the Entitlement stay. */
export async function eraseProgress(sql: Sql): Promise<void> {
  for (const table of STUDY_TABLES) await sql.run(`DELETE FROM ${table}`);
  await sql.run(`DELETE FROM damaged_records WHERE source ${IN_LIST}`, [JSON.stringify(STUDY_TABLES)]);
}
