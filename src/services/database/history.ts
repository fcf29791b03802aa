import type { Day, ExerciseType } from '@/types/progress';

import type { Sql } from './connection';

export interface DayMinutes {
  day: Day;
  minutes: number;
}

function range(days: readonly Day[]): Day[] {
  return [days[0] ?? '', days.at(-1) ?? ''];
}

export async function readMinutes(sql: Sql, days: readonly Day[]): Promise<DayMinutes[]> {
  const rows = await sql.all<DayMinutes>(
    'SELECT day, total(minutes) AS minutes FROM session_logs WHERE day BETWEEN ? AND ? GROUP BY day',
    range(days),
  );
  return days.map((day) => ({ day, minutes: rows.find((row) => row.day === day)?.minutes ?? 0 }));
}

/** The minutes of every sitting on a day's plan. */
export async function readPlanMinutes(sql: Sql, day: Day): Promise<number> {
  const [row] = await sql.all<{ minutes: number }>(
    "SELECT total(minutes) AS minutes FROM session_logs WHERE day = ? AND kind = 'plan'",
    [day],
  );
  return row?.minutes ?? 0;
}

export async function readAccuracy(
  sql: Sql,
  days: readonly Day[],
): Promise<{ right: number; scored: number }> {
  const [row] = await sql.all<{ right: number; scored: number }>(
    'SELECT total(correct) AS "right", count(*) AS scored FROM attempts WHERE day BETWEEN ? AND ? AND scored = 1',
    range(days),
  );
  return row ?? { right: 0, scored: 0 };
}

export async function readExerciseTotals(sql: Sql): Promise<Partial<Record<ExerciseType, number>>> {
  const rows = await sql.all<{ exerciseType: ExerciseType; total: number }>('SELECT * FROM attempt_totals');
  return Object.fromEntries(rows.map(({ exerciseType, total }) => [exerciseType, total]));
}
