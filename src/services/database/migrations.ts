import type { Transact } from './connection';

/** Migration n takes the progress database to format version n. A released one is never edited. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    level TEXT, dailyCount INTEGER, reminderTime TEXT, onboardingDone INTEGER
  );
  CREATE TABLE entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1), premium INTEGER, expiresAt INTEGER, lastCheckedAt INTEGER
  );
  CREATE TABLE streak (
    id INTEGER PRIMARY KEY CHECK (id = 1), current INTEGER, best INTEGER, lastCompletedDate TEXT
  );
  CREATE TABLE plans (
    date TEXT PRIMARY KEY, completedAt INTEGER, id TEXT, level TEXT, topic TEXT,
    wordIds TEXT, phraseIds TEXT, steps TEXT
  );
  CREATE TABLE cards (
    itemType TEXT, itemId TEXT, status TEXT, ease REAL, intervalDays INTEGER, repetitions INTEGER,
    dueAt INTEGER, lapses INTEGER, lastReviewedAt INTEGER,
    gradedOn TEXT, lapsedOn TEXT, lastMetAt INTEGER, recentResults TEXT,
    PRIMARY KEY (itemType, itemId)
  ) WITHOUT ROWID;
  CREATE TABLE attempts (
    id TEXT NOT NULL UNIQUE, itemId TEXT, exerciseType TEXT, correct INTEGER, scored INTEGER,
    answer TEXT, durationMs INTEGER, at INTEGER, day TEXT
  );
  CREATE INDEX attempts_by_day ON attempts (day, scored, correct);
  CREATE TABLE attempt_totals (exerciseType TEXT PRIMARY KEY, total INTEGER) WITHOUT ROWID;
  CREATE TRIGGER count_attempt AFTER INSERT ON attempts BEGIN
    INSERT INTO attempt_totals VALUES (new.exerciseType, 1) ON CONFLICT DO UPDATE SET total = total + 1;
  END;
  CREATE TABLE session_logs (
    day TEXT, id TEXT, kind TEXT, startedAt INTEGER, endedAt INTEGER, minutes REAL, PRIMARY KEY (day, id)
  ) WITHOUT ROWID;
  CREATE TABLE damaged_records (source TEXT, record TEXT, PRIMARY KEY (source, record));
  `,
];

export class NewerFormat extends Error {}

export function migrate(transact: Transact, migrations: readonly string[] = MIGRATIONS): Promise<void> {
  return transact(async (sql) => {
    // Reading the version alone would not notice a damaged schema.
    await sql.all('SELECT count(*) FROM sqlite_master');
    const [row] = await sql.all<{ user_version: number }>('PRAGMA user_version');
    const version = row?.user_version ?? 0;
    if (version > migrations.length) throw new NewerFormat(`The progress database has format ${version}`);
    if (version === migrations.length) return;
    for (const migration of migrations.slice(version)) await sql.exec(migration);
    await sql.exec(`PRAGMA user_version = ${migrations.length}`);
  });
}
