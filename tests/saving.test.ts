import { describe, expect, it } from 'vitest';

import { nextPlace } from '@/rules/steps';
import { queuedTransactions, type Sql } from '@/services/database/connection';
import { eraseProgress } from '@/services/database/progress';
import { recordAnswer } from '@/services/study/recorder';
import type { Item } from '@/types/plan';

import { toSql } from '../scripts/simulation/nodeDatabases';
import { App, install } from './support/app';
import { temporaryFile } from './support/files';
import { at } from './support/records';

const NOW = at('2027-03-10');
const DISK_ERROR = 'disk I/O error';

/** The same install, on a connection whose statements fail when `fails` says so. Statements count from 1. */
function withFaults(app: App, fails: (count: number, source: string) => boolean): App {
  const sql = toSql(app.databases.raw);
  let count = 0;
  const check = (source: string): void => {
    count += 1;
    if (fails(count, source)) throw new Error(DISK_ERROR);
  };
  const faulty: Sql = {
    ...sql,
    all: async (source, values) => (check(source), sql.all(source, values)),
    run: async (source, values) => (check(source), sql.run(source, values)),
  };
  return new App({ ...app.databases, progress: queuedTransactions(faulty) }, app.learner);
}

/** Fails each statement of the work in turn, checking that nothing was stored, until a try gets through. */
async function failEachStatement(app: App, work: (app: App) => Promise<unknown>): Promise<number> {
  const before = app.dump();
  for (let failing = 1; ; failing += 1) {
    let failed = false;
    const error = await work(withFaults(app, (count) => count === failing && (failed = true))).then(
      () => null,
      (reason: unknown) => reason,
    );
    if (!failed) return failing - 1;
    expect(error).toEqual(new Error(DISK_ERROR));
    expect(app.dump()).toEqual(before);
  }
}

/** What is stored, apart from the ids of sittings. */
function substance(app: App): unknown {
  const { attempts, session_logs: logs, ...rest } = app.dump();
  const minutes = logs!.reduce((sum, log) => sum + Number(log.minutes), 0);
  return {
    ...rest,
    attempts: attempts!.map((attempt) => ({ ...attempt, id: null })),
    minutes: minutes.toFixed(6),
  };
}

it('loses nothing and counts nothing twice when the app is killed after every item', async () => {
  const knows = ({ itemId, retry }: Item): boolean => itemId.length % 3 !== 0 || retry === 2;
  const steady = await install({ dailyCount: 5 });
  const file = temporaryFile();
  for (const now of [NOW, at('2027-03-11')]) {
    let expected = await steady.openPlan(now);
    while (nextPlace(expected.steps)) {
      const app = await install({ dailyCount: 5 }, file);
      app.databases.raw.pragma('synchronous = OFF');
      const session = await app.openPlan(now);
      expect(session.steps).toEqual(expected.steps);
      await app.play(session, now, { knows, limit: 1 });
      app.databases.raw.close();
      expected = await steady.play(expected, now, { knows, limit: 1 });
    }
  }
  expect(steady.rows('attempts').length).toBeGreaterThan(2 * 28);
  expect(substance(await install({}, file))).toEqual(substance(steady));
});

describe('a failed write', () => {
  it.each([
    ['an answer', 6],
    ['the answer that finishes the plan', 27],
  ])('at any statement of %s stores nothing, and the retry stores it once', async (_, limit) => {
    const [app, steady] = [await install({ dailyCount: 5 }), await install({ dailyCount: 5 })];
    const session = await app.playPlan(NOW, { limit });
    expect(await failEachStatement(app, (faulty) => faulty.answer(session, NOW))).toBeGreaterThanOrEqual(6);
    await steady.playPlan(NOW, { limit: limit + 1 });
    expect(substance(app)).toEqual(substance(steady));
  });

  it('at any statement of building the plan leaves no half of it', async () => {
    const app = await install();
    expect(await failEachStatement(app, (faulty) => faulty.openPlan(NOW))).toBeGreaterThanOrEqual(4);
    expect(app.rows('plans')).toHaveLength(1);
  });

  it('at any statement of a reset removes nothing', async () => {
    const app = await install({ dailyCount: 5 });
    await app.playPlan(NOW);
    expect(
      await failEachStatement(app, (faulty) => faulty.databases.progress(eraseProgress)),
    ).toBeGreaterThanOrEqual(7);
    expect(app.rows('cards')).toEqual([]);
  });

  it('on a full disk can be retried once there is room', async () => {
    const app = await install();
    const { raw } = app.databases;
    const session = await app.playPlan(NOW, { until: (_, step) => step === 'exercise' });
    const before = app.dump();
    const reply = { type: 'typed', text: 'long '.repeat(9000), copied: false } as const;
    raw.pragma('max_page_count = 1');
    await expect(app.answer(session, NOW, reply)).rejects.toMatchObject({ code: 'SQLITE_FULL' });
    expect(app.dump()).toEqual(before);
    raw.pragma('max_page_count = 100000');
    await app.answer(session, NOW, reply);
    expect(app.rows('attempts')).toHaveLength(31);
  });

  it('whose rollback fails too does not block the retry', async () => {
    const app = await install();
    const session = await app.openPlan(NOW);
    let broken = true;
    const faulty = withFaults(app, (_, source) => broken && /^(COMMIT|ROLLBACK)/.test(source));
    await expect(faulty.answer(session, NOW)).rejects.toThrow(DISK_ERROR);
    broken = false;
    await faulty.answer(session, NOW);
    expect(app.databases.raw.inTransaction).toBe(false);
    expect(app.rows('attempts')).toHaveLength(1);
  });
});

describe('a double tap', () => {
  it('answers once, and is no error', async () => {
    const [app, steady] = [await install(), await install()];
    const session = await app.playPlan(NOW, { limit: 10 });
    const [first, second] = await Promise.all([
      app.answer(session, NOW, false),
      app.answer(session, NOW, false),
    ]);
    expect(second).toEqual(first);
    await steady.answer(await steady.playPlan(NOW, { limit: 10 }), NOW, false);
    expect(substance(app)).toEqual(substance(steady));
  });

  it('on two different options keeps the first', async () => {
    const app = await install();
    const session = await app.playPlan(NOW, { limit: 10 });
    const taps = await Promise.allSettled([app.answer(session, NOW, false), app.answer(session, NOW, true)]);
    expect(taps.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
    expect(app.rows('attempts').slice(10)).toMatchObject([{ correct: 0 }]);
  });

  it('that lands after the first was saved stores nothing more', async () => {
    const app = await install();
    const session = await app.playPlan(NOW, { limit: 1 });
    const before = app.dump();
    const again = {
      place: { step: 0, item: 0 },
      reply: { type: 'graded', grade: 'good' },
      activeMs: 1,
      at: NOW,
    } as const;
    await expect(recordAnswer(app.databases.progress, session, again)).rejects.toThrow('already');
    expect(app.dump()).toEqual(before);
  });
});

it('builds one plan when Home and the session ask for it at the same moment', async () => {
  const app = await install();
  const [home, session] = await Promise.all([app.home(NOW), app.openPlan(NOW), app.home(NOW)]);
  expect(session.steps).toEqual(home.plan.steps);
  expect(app.rows('plans')).toHaveLength(1);
});
