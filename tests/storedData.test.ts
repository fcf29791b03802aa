import { readFileSync, writeFileSync } from 'node:fs';

import Sqlite from 'better-sqlite3';
import { describe, expect, it, onTestFinished } from 'vitest';

import { MIGRATIONS, NewerFormat, migrate } from '@/services/database/migrations';
import { eraseProgress } from '@/services/database/progress';
import { ENTITLEMENT, SETTINGS, readOnly, saveOnly } from '@/services/database/tables';
import { loadNextDue } from '@/services/study/drills';
import { loadStats } from '@/services/study/stats';
import { loadWordList } from '@/services/study/wordList';

import { CONTENT_FILE, openNodeDatabases, toSql } from '../scripts/simulation/nodeDatabases';
import { idsIn, install, itemsIn, type App } from './support/app';
import { levelIds, phrase } from './support/course';
import { temporaryFile } from './support/files';
import { at } from './support/records';

const NOW = at('2027-03-10');
const TOMORROW = at('2027-03-11');
const B1 = levelIds('B1');

async function afterOneDay(file?: string): Promise<App> {
  const app = await install({ dailyCount: 5 }, file);
  await app.databases.progress(async (sql) => {
    await saveOnly(sql, SETTINGS, {
      level: 'B1',
      dailyCount: 5,
      reminderTime: '08:30',
      onboardingDone: true,
    });
    await saveOnly(sql, ENTITLEMENT, { premium: true, expiresAt: at('2027-04-01'), lastCheckedAt: NOW });
  });
  await app.playPlan(NOW);
  return app;
}

async function savedFile(): Promise<string> {
  const file = temporaryFile();
  const app = await afterOneDay();
  writeFileSync(file, app.databases.raw.serialize());
  return file;
}

describe('a damaged record', () => {
  it.each([
    "ease = 'high'",
    'ease = 0',
    "status = 'gone'",
    'intervalDays = -1',
    'lastMetAt = NULL',
    'dueAt = 9e99',
    "gradedOn = x'00ff'",
  ])('of a card (%s) is skipped, and kept when the word is learned again', async (damage) => {
    const app = await afterOneDay();
    app.databases.raw.exec(`UPDATE cards SET ${damage} WHERE itemId = '${B1[0]}'`);
    const damaged = app.rows('cards').find(({ itemId }) => itemId === B1[0]);
    expect(await app.home(TOMORROW)).toMatchObject({
      dueWords: 4,
      plan: { wordIds: [B1[0], ...B1.slice(5, 9)] },
    });
    expect(app.rows('cards')).toContainEqual(damaged);
    await app.playPlan(TOMORROW);
    expect((await app.card(B1[0]!)).intervalDays).toBe(1);
    expect(app.rows('damaged_records')).toEqual([{ source: 'cards', record: JSON.stringify(damaged) }]);
  });

  it.each([
    "ease = 'high'",
    "status = 'gone'",
    "recentResults = x'00ff'",
    'lapses = NULL',
    "lastMetAt = 'noon'",
    'dueAt = NULL',
    "dueAt = 'soon'",
  ])('of a card that is not due yet (%s) is taught again by the day that it falls due', async (damage) => {
    const app = await afterOneDay();
    await app.playPlan(TOMORROW);
    app.databases.raw.exec(`UPDATE cards SET ${damage} WHERE itemId = '${B1[0]}'`);
    expect((await loadWordList(app.databases, 'B1', TOMORROW))[1]).toMatchObject({ status: 'learning' });
    expect((await app.home(at('2027-03-17'))).plan.wordIds).toEqual([B1[0], ...B1.slice(10, 14)]);
    expect(app.rows('damaged_records')).toMatchObject([{ source: 'cards' }]);
  });

  it.each(["'[{'", "'[]'", 'NULL'])(
    "of today's plan (steps = %s) gives a new plan, and the day still counts once",
    async (steps) => {
      const app = await afterOneDay();
      app.databases.raw.exec(`UPDATE plans SET steps = ${steps}`);
      expect(idsIn(await app.playPlan(NOW), 'learn')).toEqual(B1.slice(5, 10));
      expect((await app.home(NOW)).streak).toBe(1);
      expect(app.rows('damaged_records')).toMatchObject([{ source: 'plans' }]);
    },
  );

  it('of the streak is made up for by the finished plans', async () => {
    const app = await afterOneDay();
    app.databases.raw.exec("UPDATE streak SET lastCompletedDate = 'yesterday'");
    await app.playPlan(TOMORROW);
    expect(await app.streak()).toEqual({ current: 2, best: 2, lastCompletedDate: '2027-03-11' });
  });

  it('of the settings or the entitlement reads as missing, and stays', async () => {
    const app = await afterOneDay();
    app.databases.raw.exec("UPDATE settings SET dailyCount = 7; UPDATE entitlement SET premium = 'yes'");
    expect(await app.databases.progress((sql) => readOnly(sql, SETTINGS))).toBeNull();
    expect(await app.databases.progress((sql) => readOnly(sql, ENTITLEMENT))).toBeNull();
    expect(app.dump()).toMatchObject({ settings: [{ dailyCount: 7 }], entitlement: [{ premium: 'yes' }] });
  });
});

describe('a file that will not open is left as it was', () => {
  it.each<[string, (bytes: Buffer) => Buffer]>([
    ['not a database', (bytes) => bytes.fill('x', 0, 100)],
    ['cut short', (bytes) => bytes.subarray(0, 6000)],
    ['with a broken schema', (bytes) => bytes.fill(0xff, 100, 4096)],
  ])('%s', async (_, damage) => {
    const file = await savedFile();
    const bytes = damage(readFileSync(file));
    writeFileSync(file, bytes);
    await expect(openNodeDatabases(file)).rejects.toThrow(/not a database|malformed/);
    expect(readFileSync(file).equals(bytes)).toBe(true);
  });

  it('written by a newer version', async () => {
    const file = await savedFile();
    new Sqlite(file).exec(`PRAGMA user_version = ${MIGRATIONS.length + 1}`).close();
    const bytes = readFileSync(file);
    await expect(openNodeDatabases(file)).rejects.toBeInstanceOf(NewerFormat);
    expect(readFileSync(file).equals(bytes)).toBe(true);
  });

  it('when a migration fails halfway', async () => {
    const file = await savedFile();
    const bytes = readFileSync(file);
    const { progress } = (await install({}, file)).databases;
    const failing = [...MIGRATIONS, 'DELETE FROM cards', 'DROP TABLE plans; SELECT * FROM nowhere'];
    await expect(migrate(progress, failing)).rejects.toThrow('nowhere');
    expect(readFileSync(file).equals(bytes)).toBe(true);
  });
});

it('runs only the migrations that a file lacks, once', async () => {
  const app = await afterOneDay();
  const before = app.dump();
  const next = [...MIGRATIONS, 'CREATE TABLE extra (n) -- ends in a comment', 'INSERT INTO extra VALUES (1)'];
  await migrate(app.databases.progress, next);
  await migrate(app.databases.progress, next);
  expect(app.dump()).toEqual({ ...before, extra: [{ n: 1 }] });
});

describe('a content update over existing progress', () => {
  function update(app: App, change: string): void {
    const edition = new Sqlite(readFileSync(CONTENT_FILE)).exec(change);
    onTestFinished(() => void edition.close());
    app.databases = { ...app.databases, content: toSql(edition) };
  }

  it('ignores the progress of a word that is gone, and has it again when the word returns', async () => {
    const app = await afterOneDay();
    const { content } = app.databases;
    const card = await app.card(B1[0]!);
    update(app, `DELETE FROM words WHERE id = '${B1[0]}'`);
    expect((await app.home(TOMORROW)).dueWords).toBe(4);
    expect((await loadStats(app.databases, TOMORROW)).words.seen).toBe(4);
    expect(idsIn(await app.openDrill({ kind: 'recall' }, TOMORROW))).not.toContain(B1[0]);
    expect(idsIn(await app.playPlan(TOMORROW))).not.toContain(B1[0]);
    expect(await loadNextDue(app.databases, 'word', TOMORROW)).toEqual(at('2027-03-12'));
    expect(await app.card(B1[0]!)).toEqual(card);
    app.databases = { ...app.databases, content };
    expect((await app.home(TOMORROW)).dueWords).toBe(1);
  });

  it('teaches a word that was added before the place reached', async () => {
    const app = await afterOneDay();
    update(
      app,
      `INSERT INTO words (rowid, id, level, record) SELECT 0, 'added_n', level, json_set(record, '$.id', 'added_n') FROM words WHERE id = '${B1[0]}'`,
    );
    expect((await app.home(TOMORROW)).plan.wordIds).toEqual(['added_n', ...B1.slice(5, 9)]);
  });

  it('asks only what can still be answered in a plan that was begun', async () => {
    const app = await install();
    const begun = await app.playPlan(NOW, { limit: 2 });
    const gone = itemsIn(begun).find(({ kind }) => kind === 'quiz')!;
    const goneId = gone.options!.find((id) => id !== gone.itemId);
    const [lostPhrase, editedPhrase] = idsIn(begun, 'phrases') as [string, string];
    update(
      app,
      `DELETE FROM words WHERE id = '${goneId}';
       UPDATE words SET record = json_set(record, '$.lemma', 'respelled') WHERE id = '${gone.itemId}';
       DELETE FROM phrases WHERE id = '${lostPhrase}';
       UPDATE phrases SET record = json_set(record, '$.text', 'Now ' || (record ->> 'text')) WHERE id = '${editedPhrase}'`,
    );
    const session = await app.playPlan(NOW);
    const asked = itemsIn(session)
      .slice(2)
      .filter(({ outcome }) => outcome !== 'skipped');
    expect(asked.filter(({ itemId, options }) => [itemId, ...(options ?? [])].includes(goneId!))).toEqual([]);
    expect(asked.filter(({ kind, itemId }) => kind === 'cloze' && itemId === gone.itemId)).toEqual([]);
    expect(asked.flatMap(({ itemId }) => phrase(itemId)?.id ?? [])).toEqual(idsIn(begun, 'phrases').slice(2));
    expect(asked.length).toBeGreaterThan(30);
    expect((await app.home(NOW)).streak).toBe(1);
  });
});

describe('a reset', () => {
  it('removes cards, attempts, logs, the streak and plans, and nothing else', async () => {
    const app = await afterOneDay();
    app.databases.raw.exec("INSERT INTO damaged_records VALUES ('cards', '{}'), ('entitlement', '{}')");
    const before = app.dump();
    expect(Object.values(before).filter((rows) => rows.length === 0)).toEqual([]);
    await app.databases.progress(eraseProgress);
    expect(app.dump()).toEqual({
      ...Object.fromEntries(Object.keys(before).map((table) => [table, []])),
      settings: before.settings,
      entitlement: before.entitlement,
      damaged_records: [{ source: 'entitlement', record: '{}' }],
    });
  });

  it('gives a new plan at once, by the settings of now', async () => {
    const app = await afterOneDay();
    app.learner.level = 'A2';
    await app.databases.progress(eraseProgress);
    expect((await app.home(NOW)).plan).toMatchObject({
      wordIds: levelIds('A2').slice(0, 5),
      completedAt: null,
    });
  });
});
