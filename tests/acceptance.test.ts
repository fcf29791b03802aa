import { expect, it } from 'vitest';

import { markDifferences } from '@/rules/differences';
import { hasPremium } from '@/rules/premium';
import { eraseProgress } from '@/services/database/progress';
import { ENTITLEMENT, readOnly, saveOnly } from '@/services/database/tables';
import { loadStats } from '@/services/study/stats';

import { currentItem, install } from './support/app';
import { at, studied } from './support/records';

const NOW = at('2027-03-10');

it('acceptance 3: finishing the plan after a streak of 4 that ended yesterday makes it 5', async () => {
  const app = await install();
  await app.saveStreak({ current: 4, best: 4, lastCompletedDate: '2027-03-09' });
  await app.playPlan(NOW);
  expect(await app.home(NOW)).toMatchObject({ streak: 5, bestStreak: 5 });
});

it('acceptance 4: a streak that ended 3 days ago shows 0 and keeps the best', async () => {
  const app = await install();
  await app.saveStreak({ current: 4, best: 9, lastCompletedDate: '2027-03-07' });
  expect(await app.home(NOW)).toMatchObject({ streak: 0, bestStreak: 9 });
});

it('acceptance 5: Again on a card with interval 6 makes it due tomorrow with one more lapse', async () => {
  const app = await install();
  await app.saveCards([studied('delay_v', '2027-03-04', 6, { lapses: 2 })]);
  await app.answer(await app.openDrill({ kind: 'recall' }, NOW), NOW, { type: 'graded', grade: 'again' });
  expect(await app.card('delay_v')).toMatchObject({
    intervalDays: 1,
    lapses: 3,
    dueAt: at('2027-03-11'),
    status: 'learning',
  });
});

it('acceptance 6: Good on a card with 2 repetitions, interval 6 and ease 2.5 gives interval 15', async () => {
  const app = await install();
  await app.saveCards([studied('delay_v', '2027-03-04', 6)]);
  await app.answer(await app.openDrill({ kind: 'recall' }, NOW), NOW, { type: 'graded', grade: 'good' });
  expect(await app.card('delay_v')).toMatchObject({
    intervalDays: 15,
    repetitions: 3,
    dueAt: at('2027-03-25'),
  });
});

it('acceptance 7: "shedule" is marked correct, and the missing letter of "schedule" is shown', async () => {
  const app = await install();
  const session = await app.playDrill({ kind: 'word', wordId: 'schedule_n' }, NOW, {
    until: ({ kind }) => kind === 'typing',
  });
  expect(currentItem(session).kind).toBe('typing');
  const { judgement } = await app.answer(session, NOW, { type: 'typed', text: 'shedule', copied: false });
  expect(judgement).toMatchObject({ verdict: 'almost', outcome: 'right', grade: 'good' });
  expect(app.rows('attempts').at(-1)).toMatchObject({ answer: 'shedule', correct: 1 });
  const shown = markDifferences('schedule', 'shedule').map(({ text, marked }) =>
    marked ? `[${text}]` : text,
  );
  expect(shown.join('')).toBe('s[c]hedule');
});

it('acceptance 12: after a reset the stats are zero and premium is still active', async () => {
  const app = await install({ premium: true });
  const { progress } = app.databases;
  await progress((sql) =>
    saveOnly(sql, ENTITLEMENT, { premium: true, expiresAt: at('2027-04-01'), lastCheckedAt: NOW }),
  );
  await app.playPlan(NOW);
  await progress(eraseProgress);

  const stats = await loadStats(app.databases, NOW);
  expect(stats).toMatchObject({
    words: { seen: 0, learning: 0, known: 0 },
    accuracy: { right: 0, scored: 0 },
    streak: 0,
    bestStreak: 0,
  });
  expect(stats.exerciseTotals).toEqual({});
  expect(stats.minutes.filter(({ minutes }) => minutes > 0)).toEqual([]);
  expect(stats.streakHistory.filter(({ finished }) => finished)).toEqual([]);
  expect(hasPremium(await progress((sql) => readOnly(sql, ENTITLEMENT)), NOW)).toBe(true);
});
