import { describe, expect, it } from 'vitest';

import { loadNextDue } from '@/services/study/drills';

import { idsIn, install, type App } from './support/app';
import { levelIds } from './support/course';
import { at, studied } from './support/records';
import { moveTo } from './support/zones';

const B1 = levelIds('B1');

async function afterPlans(...times: string[]): Promise<App> {
  const app = await install({ dailyCount: 5 });
  for (const time of times) await app.playPlan(at(time));
  return app;
}

describe('the streak', () => {
  it('grows only with the last item of the plan', async () => {
    const app = await afterPlans();
    const session = await app.playPlan(at('2027-03-10'), { limit: 27 });
    expect(await app.home(at('2027-03-10'))).toMatchObject({ streak: 0, plan: { completedAt: null } });
    await app.answer(session, at('2027-03-10'));
    expect(await app.streak()).toEqual({ current: 1, best: 1, lastCompletedDate: '2027-03-10' });
  });

  it('holds through the next day, breaks after it, and starts again at 1', async () => {
    const app = await afterPlans('2027-12-31', '2028-01-01');
    expect((await app.home(at('2028-01-02 23:59'))).streak).toBe(2);
    expect(await app.home(at('2028-01-03 00:00'))).toMatchObject({ streak: 0, bestStreak: 2 });
    await app.playPlan(at('2028-01-03'));
    expect(await app.home(at('2028-01-03'))).toMatchObject({ streak: 1, bestStreak: 2 });
  });

  it('is not kept by drills', async () => {
    const app = await afterPlans();
    await app.playDrill({ kind: 'typing' }, at('2027-03-10'));
    expect((await app.home(at('2027-03-10'))).streak).toBe(0);
  });
});

describe('midnight', () => {
  it('gives Home a new plan', async () => {
    const app = await afterPlans('2027-03-10');
    expect((await app.home(at('2027-03-10 23:59:59'))).plan.completedAt).not.toBeNull();
    expect((await app.home(at('2027-03-11 00:00'))).plan).toMatchObject({
      date: '2027-03-11',
      completedAt: null,
    });
  });

  it('lets an open plan be finished until 04:00, for its own date', async () => {
    const app = await afterPlans('2027-03-09');
    const late = at('2027-03-11 03:59');
    await app.play(await app.playPlan(at('2027-03-10 23:58'), { limit: 2 }), late);
    expect(await app.streak()).toEqual({ current: 2, best: 2, lastCompletedDate: '2027-03-10' });
    expect(app.rows('attempts').filter(({ day }) => day === '2027-03-11')).toEqual([]);

    const { plan, week } = await app.home(late);
    expect(plan).toMatchObject({ date: '2027-03-11', wordIds: B1.slice(10, 15), completedAt: null });
    expect(idsIn(plan, 'review').sort()).toEqual(B1.slice(5, 10).sort());
    expect(week.at(-1)).toEqual({ day: '2027-03-11', minutes: 0 });
  });

  it('does not teach the same words twice when Home moved on behind the open plan', async () => {
    const app = await afterPlans();
    const session = await app.playPlan(at('2027-03-10 23:58'), { limit: 2 });
    await app.home(at('2027-03-11 00:00'));
    await app.play(session, at('2027-03-11 00:05'));
    expect((await app.home(at('2027-03-11 00:10'))).plan.wordIds).toEqual(B1.slice(5, 10));
  });

  it('closes the plan at 04:00, and keeps the answer as study of the new day', async () => {
    const app = await afterPlans();
    const session = await app.playPlan(at('2027-03-10 23:58'), { limit: 27 });
    const plans = app.rows('plans');
    expect((await app.answer(session, at('2027-03-11 04:00'))).planClosed).toBe(true);
    expect(app.rows('plans')).toEqual(plans);
    expect(await app.streak()).toBeNull();
    expect(app.rows('attempts').at(-1)).toMatchObject({ day: '2027-03-11' });
  });

  it('splits the minutes of a drill between the two days', async () => {
    const app = await afterPlans();
    const session = await app.playDrill({ kind: 'typing' }, at('2027-03-10 23:59'), {
      limit: 2,
      activeMs: 30_000,
    });
    await app.play(session, at('2027-03-11 00:01'), { activeMs: 30_000 });
    expect((await app.home(at('2027-03-11'))).week.map(({ minutes }) => minutes)).toEqual([
      0, 0, 0, 0, 0, 1, 4,
    ]);
  });
});

it.each([
  [3_600_000, 1],
  [-3_600_000, 0],
])('counts %d ms on one item as %d minutes', async (activeMs, minutes) => {
  const app = await afterPlans();
  await app.playPlan(at('2027-03-10'), { limit: 1, activeMs });
  expect((await app.home(at('2027-03-10'))).week.at(-1)!.minutes).toBe(minutes);
});

describe.each([
  ['America/New_York', '2027-03-13', '2027-03-14', '2027-03-15'],
  ['America/New_York', '2027-11-06', '2027-11-07', '2027-11-08'],
  // Santiago skips midnight in September, and has 23:00 twice in April.
  ['America/Santiago', '2027-09-04', '2027-09-05', '2027-09-06'],
  ['America/Santiago', '2027-04-03', '2027-04-04', '2027-04-05'],
])('DST in %s after %s', (zone, ...days) => {
  it.each(['00:30', '23:30'])('counts each day once when studying at %s', async (time) => {
    moveTo(zone);
    expect(at(`${days[0]} 12:00`).getTimezoneOffset()).not.toBe(at(`${days[1]} 12:00`).getTimezoneOffset());
    const app = await afterPlans();
    for (const [index, day] of days.entries()) {
      const now = at(`${day} ${time}`);
      expect(await app.home(now)).toMatchObject({
        streak: index,
        dueWords: index === 0 ? 0 : 5,
        plan: { date: day },
      });
      await app.playPlan(now);
      expect(await app.home(now)).toMatchObject({ streak: index + 1, dueWords: 0 });
    }
    const { week } = await app.home(at(days[2]));
    expect(week.filter(({ minutes }) => minutes > 0).map(({ day }) => day)).toEqual(days);
    expect(new Set(week.map(({ day }) => day)).size).toBe(7);
  });

  it('keeps the time of day in a due date, and closes a plan at 04:00 by the wall clock', async () => {
    moveTo(zone);
    const app = await afterPlans();
    const session = await app.playPlan(at(`${days[0]} 08:15`), { limit: 20 });
    expect((await app.card(B1[0]!)).dueAt).toEqual(at(`${days[1]} 08:15`));
    const inTime = await app.answer(session, at(`${days[1]} 03:59`));
    expect(inTime.planClosed).toBe(false);
    expect((await app.answer(inTime.session, at(`${days[1]} 04:00`))).planClosed).toBe(true);
  });
});

describe('flights', () => {
  it('west: the day that comes back is done, and neither day counts twice', async () => {
    moveTo('Asia/Tokyo');
    const app = await afterPlans('2027-03-09', '2027-03-10 01:00');
    const before = app.dump();
    moveTo('Pacific/Honolulu');
    for (const time of ['2027-03-09 14:00', '2027-03-10']) {
      await app.playPlan(at(time));
      expect(await app.home(at(time))).toMatchObject({ streak: 2, dueWords: 0 });
    }
    expect(app.dump()).toEqual(before);
    await app.playPlan(at('2027-03-11'));
    expect((await app.home(at('2027-03-11'))).streak).toBe(3);
  });

  it('west: a plan that is open during the flight counts for its own date', async () => {
    moveTo('Asia/Tokyo');
    const app = await afterPlans('2027-03-09');
    const session = await app.playPlan(at('2027-03-10 01:00'), { limit: 8 });
    moveTo('Pacific/Honolulu');
    await app.play(session, at('2027-03-09 14:00'));
    expect(await app.streak()).toEqual({ current: 2, best: 2, lastCompletedDate: '2027-03-10' });
  });

  it('west: a word lapses once, and its next review is never named in the past', async () => {
    moveTo('Asia/Tokyo');
    const app = await afterPlans();
    const miss = (time: string) =>
      app.playDrill({ kind: 'word', wordId: 'delay_v' }, at(time), { knows: () => false });
    await miss('2027-03-10 01:00');
    moveTo('Pacific/Honolulu');
    await miss('2027-03-09 14:00');
    await miss('2027-03-10 12:00');
    expect((await app.card('delay_v')).lapses).toBe(1);
    expect((await app.home(at('2027-03-10 12:00'))).dueWords).toBe(0);
    expect(await loadNextDue(app.databases, 'word', at('2027-03-10 12:00'))).toEqual(at('2027-03-11 00:00'));
  });

  it('east: the short day has its own plan, with the words of the day before', async () => {
    moveTo('America/New_York');
    const app = await afterPlans('2027-03-09');
    moveTo('Europe/Berlin');
    const session = await app.playPlan(at('2027-03-10 01:00'));
    expect(idsIn(session, 'review').sort()).toEqual(B1.slice(0, 5).sort());
    expect((await app.home(at('2027-03-10'))).streak).toBe(2);
  });
});

describe('a clock set back a week', () => {
  it('keeps the streak, and every plan that was begun', async () => {
    const app = await afterPlans('2027-03-08', '2027-03-09');
    const { steps } = await app.playPlan(at('2027-03-10'), { limit: 8 });
    expect(await app.home(at('2027-03-03'))).toMatchObject({ streak: 2, bestStreak: 2 });
    await app.playPlan(at('2027-03-03'));
    expect(await app.streak()).toEqual({ current: 2, best: 2, lastCompletedDate: '2027-03-09' });
    expect((await app.home(at('2027-03-10'))).plan.steps).toEqual(steps);
    await app.playPlan(at('2027-03-10'));
    expect((await app.home(at('2027-03-10'))).streak).toBe(3);
  });

  it('shows the stored plan of that day, and makes nothing due', async () => {
    const app = await afterPlans('2027-03-03', '2027-03-10');
    const before = app.dump();
    expect(await app.home(at('2027-03-03'))).toMatchObject({
      dueWords: 0,
      plan: { wordIds: B1.slice(0, 5) },
    });
    expect(app.dump()).toEqual(before);
  });
});

describe('a clock set a year forward and corrected', () => {
  const WRONG = at('2028-03-10');

  it('keeps the streak and the plan', async () => {
    const app = await afterPlans('2027-03-08', '2027-03-09');
    await app.playPlan(at('2027-03-10'), { limit: 8 });
    const before = await app.home(at('2027-03-10'));
    expect((await app.home(WRONG)).streak).toBe(0);
    expect(await app.home(at('2027-03-10'))).toEqual(before);
    await app.playPlan(at('2027-03-10'));
    expect((await app.home(at('2027-03-10'))).streak).toBe(3);
  });

  it('does not leave the words answered meanwhile waiting for a year', async () => {
    const app = await afterPlans();
    await app.saveCards([studied('delay_v', '2027-03-08', 6)]);
    await app.playDrill({ kind: 'recall' }, WRONG);
    expect((await app.home(at('2027-03-10'))).dueWords).toBe(1);
    await app.playDrill({ kind: 'recall' }, at('2027-03-10'));
    expect((await app.card('delay_v')).gradedOn).toBe('2027-03-10');
    expect((await app.home(at('2027-03-10'))).dueWords).toBe(0);
  });

  it('does not let the plan of the wrong date, still open on screen, take the streak with it', async () => {
    const app = await afterPlans('2027-03-08', '2027-03-09');
    const session = await app.playPlan(WRONG, { until: (_, step) => step === 'review' });
    expect((await app.answer(session, at('2027-03-10'))).planClosed).toBe(true);
    await app.play(await app.openPlan(at('2027-03-10')), at('2027-03-10'));
    expect(await app.streak()).toEqual({ current: 3, best: 3, lastCompletedDate: '2027-03-10' });
  });
});
