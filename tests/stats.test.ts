import { expect, it } from 'vitest';

import { loadStats } from '@/services/study/stats';
import { loadWordList } from '@/services/study/wordList';

import { install } from './support/app';
import { levelIds, word } from './support/course';
import { at, studied } from './support/records';

const B1 = levelIds('B1');

it('shows zeros on a fresh install', async () => {
  const stats = await loadStats((await install()).databases, at('2027-03-10'));
  expect(stats).toMatchObject({
    words: { seen: 0, learning: 0, known: 0 },
    accuracy: { right: 0, scored: 0 },
    streak: 0,
    bestStreak: 0,
  });
  expect(stats.minutes.at(-1)).toEqual({ day: '2027-03-10', minutes: 0 });
  expect(stats.exerciseTotals).toEqual({});
});

it('agrees exactly with a scripted week', async () => {
  const app = await install({ dailyCount: 5 });
  const activeMs = 15_000;
  // A plan has 5 flashcards, 10 Practice items, 5 to spell, 3 phrases, and its reviews.
  // Monday: 5 recaps. Tuesday: Monday's 5 words, and one cloze missed twice.
  await app.playPlan(at('2027-03-01'), { activeMs });
  await app.playPlan(at('2027-03-02'), {
    activeMs,
    knows: (item) => item.kind !== 'cloze' || item.itemId !== B1[5] || item.retry === 2,
  });
  // Wednesday: Tuesday's 5 words, in a second sitting. Thursday: nothing.
  await app.playPlan(at('2027-03-03'), { activeMs, until: (_, step) => step === 'review' });
  await app.playPlan(at('2027-03-03 20:00'), { activeMs });
  // Friday: the 10 longest unpracticed words typed, which are Monday's and Wednesday's.
  await app.playDrill({ kind: 'typing' }, at('2027-03-05'), { activeMs: 90_000 });
  // Saturday: the missed word, and an old word that becomes known. Sunday: two flashcards.
  await app.saveCards([studied(levelIds('A1')[0]!, '2027-02-19', 15)]);
  await app.playPlan(at('2027-03-06'), { activeMs });
  await app.playPlan(at('2027-03-07'), { activeMs, limit: 2 });

  const stats = await loadStats(app.databases, at('2027-03-07 20:00'));
  expect(stats.words).toEqual({ seen: 23, learning: 20, known: 1 });
  expect(stats.accuracy).toEqual({ right: 23 + 22 + 23 + 10 + 20, scored: 23 + 23 + 23 + 10 + 20 });
  expect(stats.minutes.slice(-8).map(({ minutes }) => minutes)).toEqual([0, 7, 7.5, 7, 0, 10, 6.25, 0.5]);
  expect(stats).toMatchObject({ streak: 1, bestStreak: 3 });
  expect(stats.streakHistory.flatMap(({ day, finished }) => (finished ? day : []))).toEqual([
    '2027-03-01',
    '2027-03-02',
    '2027-03-03',
    '2027-03-06',
  ]);
  const pictured = B1.slice(0, 20).filter((id) => word(id).imageAsset).length;
  expect(stats.exerciseTotals).toEqual({
    flashcard: 4 * 5 + 2 + (5 + 5 + 5 + 2),
    imageToWord: pictured,
    quiz: 20 - pictured,
    cloze: 20 + 2,
    typing: 4 * 3 + 10,
    dictation: 4 * 2,
    phraseQuiz: 4 * 3,
  });
  expect((await app.home(at('2027-03-07'))).week).toEqual(stats.minutes.slice(-7));
});

it('counts accuracy over 30 days, today among them', async () => {
  const app = await install();
  await app.playDrill({ kind: 'typing' }, at('2027-03-01 00:00'));
  expect((await loadStats(app.databases, at('2027-03-30 23:59'))).accuracy.scored).toBe(10);
  expect((await loadStats(app.databases, at('2027-03-31 00:00'))).accuracy.scored).toBe(0);
});

it("lists the level's words in order, each with its status", async () => {
  const app = await install();
  await app.saveCards([studied(B1[1]!, '2027-03-01', 6), studied(B1[2]!, '2027-03-01', 38)]);
  const list = await loadWordList(app.databases, 'B1', at('2027-03-10'));
  expect(list.map(({ id }) => id)).toEqual(B1);
  expect(list.slice(0, 4).map(({ status }) => status)).toEqual(['new', 'learning', 'known', 'new']);
});
