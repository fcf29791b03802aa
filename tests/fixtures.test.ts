import { copyFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';
import { describe, expect, it } from 'vitest';

import { nextPlace } from '@/rules/steps';
import { readAccuracy, readExerciseTotals, readMinutes } from '@/services/database/history';
import { MIGRATIONS } from '@/services/database/migrations';
import {
  CARDS,
  ENTITLEMENT,
  PLANS,
  SETTINGS,
  STREAK,
  readOnly,
  readRecords,
} from '@/services/database/tables';

import { install, type App } from './support/app';
import { temporaryFile } from './support/files';
import { at } from './support/records';

const DIRECTORY = path.join(__dirname, 'fixtures');
const DAYS = ['2027-03-08', '2027-03-09', '2027-03-10'];

function openFixture(name: string): Promise<App> {
  const file = temporaryFile();
  copyFileSync(path.join(DIRECTORY, name), file);
  return install({ dailyCount: 5 }, file);
}

describe.each(MIGRATIONS.map((_, index) => index + 1))('format %d', (version) => {
  const name = `progress-v${version}.db`;

  it('has a saved database', () => {
    expect(readdirSync(DIRECTORY), 'Save one with tests/fixtures/writeFixture.ts').toContain(name);
    const saved = new Sqlite(path.join(DIRECTORY, name), { readonly: true });
    expect(saved.pragma('user_version', { simple: true })).toBe(version);
    saved.close();
  });

  it('migrates to the schema of a fresh install, with every table filled', async () => {
    const schemaOf = (app: App) =>
      app
        .rows('sqlite_schema')
        .map(({ sql }) => sql)
        .sort();
    const app = await openFixture(name);
    expect(schemaOf(app)).toEqual(schemaOf(await install()));
    expect(Object.entries(app.dump()).filter(([, rows]) => rows.length === 0)).toEqual([]);
  });

  it('lets the learner finish the plan that was begun', async () => {
    const app = await openFixture(name);
    const session = await app.openPlan(at('2027-03-10'));
    expect(session.steps[0]!.state).toBe('done');
    await app.play(session, at('2027-03-10'));
    expect((await app.home(at('2027-03-10'))).streak).toBe(3);
  });
});

it('opens format 1 whole', async () => {
  const app = await openFixture('progress-v1.db');
  await app.databases.progress(async (sql) => {
    expect(await readOnly(sql, SETTINGS)).toEqual({
      level: 'B1',
      dailyCount: 5,
      reminderTime: '08:30',
      onboardingDone: true,
    });
    expect(await readOnly(sql, STREAK)).toEqual({ current: 2, best: 2, lastCompletedDate: '2027-03-09' });
    expect(await readOnly(sql, ENTITLEMENT)).toEqual({
      premium: true,
      expiresAt: new Date('2027-04-10T12:00Z'),
      lastCheckedAt: new Date('2027-03-10T12:00Z'),
    });

    const cards = await readRecords(sql, CARDS);
    expect(cards.map(({ itemType, status }) => `${itemType} ${status}`).sort()).toEqual([
      ...Array(5).fill('phrase learning'),
      ...Array(12).fill('word learning'),
      ...Array(3).fill('word new'),
    ]);
    expect(cards).toContainEqual({
      itemType: 'phrase',
      itemId: 'airport_001',
      status: 'learning',
      ease: 1.96,
      intervalDays: 1,
      repetitions: 0,
      dueAt: new Date('2027-03-10T12:03:59Z'),
      lapses: 1,
      lastReviewedAt: new Date('2027-03-09T12:03:59Z'),
      gradedOn: '2027-03-09',
      lapsedOn: '2027-03-09',
      lastMetAt: new Date('2027-03-09T12:04:39Z'),
      recentResults: '0',
    });

    const plans = await readRecords(sql, PLANS);
    expect(plans).toMatchObject([
      { date: '2027-03-08', topic: 'At the airport', completedAt: new Date('2027-03-08T12:05:05Z') },
      { date: '2027-03-09', topic: 'At the airport', completedAt: new Date('2027-03-09T12:05:15Z') },
      {
        date: '2027-03-10',
        level: 'B1',
        topic: 'Getting the job',
        wordIds: ['career_n', 'application_n', 'hire_v', 'qualified_adj', 'part_time_adj'],
        phraseIds: ['jobs_004', 'jobs_003', 'jobs_005'],
        completedAt: null,
      },
    ]);
    const { steps } = plans[2]!;
    expect(nextPlace(steps)).toEqual({ step: 1, item: 2 });
    expect(steps[1]!.items[2]).toEqual({
      kind: 'quiz',
      itemId: 'hire_v',
      options: ['reliable_adj', 'qualified_adj', 'hire_v', 'part_time_adj'],
    });
    expect(steps[1]!.items.filter(({ retry }) => retry)).toMatchObject([
      { itemId: 'qualified_adj', retry: 1 },
    ]);

    expect(await readAccuracy(sql, DAYS)).toEqual({ right: 46, scored: 53 });
    expect((await readMinutes(sql, DAYS)).map(({ minutes }) => Math.round(minutes * 60))).toEqual([
      305, 350, 42,
    ]);
    expect(await readExerciseTotals(sql)).toEqual({
      cloze: 10,
      dictation: 4,
      flashcard: 26,
      imageToWord: 5,
      phraseQuiz: 9,
      production: 5,
      quiz: 9,
      typing: 6,
    });
  });
  expect(app.rows('attempts')).toHaveLength(74);
  expect(app.rows('attempts').at(-1)).toMatchObject({
    itemId: 'qualified_adj',
    exerciseType: 'quiz',
    correct: 0,
    answer: 'handshake_n',
    durationMs: 6000,
  });
  expect(app.rows('damaged_records')).toEqual([{ source: 'cards', record: '{"ease":"high"}' }]);
});
