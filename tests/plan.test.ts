import { describe, expect, it } from 'vitest';

import { minutesLeft, planMinutes } from '@/rules/minutes';
import { loadPlanSummary } from '@/services/study/summary';
import { DAILY_COUNTS } from '@/types/progress';

import { currentItem, idsIn, install, itemsIn } from './support/app';
import { levelIds, phrase, word } from './support/course';
import { at, studied } from './support/records';

const NOW = at('2027-03-10');
const TOMORROW = at('2027-03-11');
const B1 = levelIds('B1');

const due = (count: number) =>
  [...levelIds('A1'), ...levelIds('A2')].slice(0, count).map((id) => studied(id, '2027-01-08', 1));
const resting = (ids: string[]) => ids.map((id) => studied(id, '2027-03-01', 38));

describe.each(DAILY_COUNTS)('a plan of %d words', (dailyCount) => {
  it('has five pending steps, the next words in order and three phrases', async () => {
    const { plan } = await (await install({ dailyCount })).home(NOW);
    expect(plan).toMatchObject({
      date: '2027-03-10',
      level: 'B1',
      wordIds: B1.slice(0, dailyCount),
      completedAt: null,
    });
    expect(plan.steps.map(({ type, state }) => `${type} ${state}`)).toEqual(
      ['learn', 'practice', 'exercise', 'phrases', 'review'].map((type) => `${type} pending`),
    );
    expect(idsIn(plan, 'phrases')).toEqual(plan.phraseIds);
    expect(new Set(plan.phraseIds).size).toBe(3);
  });

  it('meets each new word four times, easy before hard', async () => {
    const { plan } = await (await install({ dailyCount })).home(NOW);
    for (const id of plan.wordIds) {
      const kinds = itemsIn(plan, 'learn', 'practice', 'exercise').flatMap((item) =>
        item.itemId === id ? item.kind : [],
      );
      expect(kinds).toEqual([
        'flashcard',
        word(id).imageAsset ? 'imageToWord' : 'quiz',
        'cloze',
        expect.stringMatching(/^(typing|dictation)$/),
      ]);
    }
    expect(new Set(itemsIn(plan, 'exercise').map(({ kind }) => kind))).toEqual(
      new Set(['typing', 'dictation']),
    );
  });

  it('never asks a word twice in a row', async () => {
    const app = await install({ dailyCount });
    for (let day = 10; day <= 30; day += 1) {
      const ids = idsIn((await app.home(at(`2027-03-${day}`))).plan);
      expect(ids.filter((id, index) => id === ids[index - 1])).toEqual([]);
    }
  });

  it('can be finished after 60 days away with 600 words due, within the minutes promised', async () => {
    const app = await install({ dailyCount });
    await app.saveCards(due(600));
    const { plan, dueWords } = await app.home(NOW);
    expect(dueWords).toBe(600);
    expect(itemsIn(plan)).toHaveLength(4 * dailyCount + 3 * dailyCount + 3 + 20);
    expect(minutesLeft(plan.steps)).toBeLessThanOrEqual(planMinutes(dailyCount).most);
    await app.playPlan(NOW, { knows: () => false });
    expect(await app.home(NOW)).toMatchObject({ streak: 1, dueWords: 600 - 20 - 3 * dailyCount });
  });
});

it('promises 15 minutes at most for ten words', () => {
  expect(planMinutes(10).most).toBe(15);
});

describe('reviews', () => {
  it('recaps the new words when nothing is due', async () => {
    const { plan } = await (await install()).home(NOW);
    expect(new Set(itemsIn(plan, 'review').map(({ kind }) => kind))).toEqual(new Set(['recap']));
    expect(idsIn(plan, 'review').sort()).toEqual([...plan.wordIds].sort());
  });

  it.each([
    [20, 0],
    [21, 1],
    [51, 30],
  ])('of %d due words takes 20 for Review and %d as refreshers, one item each', async (count, refreshers) => {
    const app = await install();
    await app.saveCards(due(count));
    const { plan } = await app.home(NOW);
    const old = idsIn(plan, 'practice', 'exercise').filter((id) => !plan.wordIds.includes(id));
    expect(itemsIn(plan, 'review')).toHaveLength(20);
    expect(old).toHaveLength(refreshers);
    expect(new Set([...old, ...idsIn(plan, 'review')]).size).toBe(20 + refreshers);
  });

  it('asks refreshers mostly as cloze, and some as typing and dictation', async () => {
    const app = await install();
    await app.saveCards(due(50));
    const { plan } = await app.home(NOW);
    const kinds = itemsIn(plan, 'practice', 'exercise').flatMap((item) =>
      plan.wordIds.includes(item.itemId) ? [] : item.kind,
    );
    expect(new Set(kinds)).toEqual(new Set(['cloze', 'typing', 'dictation']));
    expect(kinds.filter((kind) => kind === 'cloze').length).toBeGreaterThan(15);
  });

  it('does not ask again what was done in Recall', async () => {
    const app = await install();
    await app.saveCards(due(30));
    await app.home(NOW);
    const recall = await app.playDrill({ kind: 'recall' }, NOW, { limit: 25 });
    await app.playPlan(NOW);
    const asked = app.rows('attempts').map(({ itemId }) => itemId);
    for (const id of idsIn(recall)) expect(asked.filter((other) => other === id)).toHaveLength(1);
  });

  it('finishes the plan on opening when Recall did all that was left', async () => {
    const app = await install();
    await app.saveCards(due(4));
    await app.playPlan(NOW, { until: (_, step) => step === 'review' });
    await app.playDrill({ kind: 'recall' }, NOW);
    await app.openPlan(NOW);
    expect(await app.home(NOW)).toMatchObject({ streak: 1, plan: { completedAt: NOW } });
  });

  it('still brings back a missed review after a restart', async () => {
    const app = await install();
    await app.saveCards(due(1));
    const session = await app.playPlan(NOW, { until: (_, step) => step === 'review' });
    await app.answer(session, NOW, false);
    expect(currentItem(await app.openPlan(NOW))).toMatchObject({ kind: 'review', retry: 1 });
  });
});

describe('the topic', () => {
  it.each([
    [4, 0],
    [6, 10],
  ])('is the lesson with most of the words: %d studied, that of word %d', async (count, index) => {
    const app = await install();
    await app.saveCards(resting(B1.slice(0, count)));
    expect((await app.home(NOW)).plan.topic).toBe(word(B1[index]!).lessonTitle);
  });

  it('of tomorrow is in the summary, with the words, the streak and the minutes of every sitting', async () => {
    const app = await install();
    await app.playPlan(NOW, { limit: 7, activeMs: 60_000 });
    await app.playDrill({ kind: 'typing' }, NOW, { limit: 1, activeMs: 60_000 });
    await app.playPlan(NOW, { activeMs: 30_000 });
    expect(await loadPlanSummary(app.databases, app.learner, '2027-03-10', NOW)).toEqual({
      wordIds: B1.slice(0, 10),
      wordsWereNew: true,
      streak: 1,
      minutes: 7 + 46 / 2,
      tomorrowsTopic: word(B1[10]!).lessonTitle,
    });
  });
});

describe('the plan stays fixed for its day', () => {
  it('applies a change of level and count from the next plan', async () => {
    const app = await install();
    const { steps } = await app.playPlan(NOW, { limit: 15 });
    Object.assign(app.learner, { level: 'C1', dailyCount: 5, premium: true });
    expect((await app.home(NOW)).plan).toMatchObject({ level: 'B1', steps });
    await app.playPlan(NOW);
    expect(await app.home(TOMORROW)).toMatchObject({
      streak: 1,
      plan: { level: 'C1', wordIds: levelIds('C1').slice(0, 5) },
    });
  });

  it("keeps today's phrases readable when premium ends, and plans free ones tomorrow", async () => {
    const app = await install({ premium: true });
    const { plan } = await app.home(NOW);
    expect(plan.phraseIds.some((id) => phrase(id).premium)).toBe(true);
    app.learner.premium = false;
    const session = await app.playPlan(NOW);
    expect(itemsIn(session, 'phrases').map(({ outcome }) => outcome)).toEqual(['right', 'right', 'right']);
    expect((await app.home(TOMORROW)).plan.phraseIds.map((id) => phrase(id).premium)).toEqual([
      false,
      false,
      false,
    ]);
  });

  it('changes nothing when a finished plan is opened again', async () => {
    const app = await install();
    await app.playPlan(NOW);
    const before = app.dump();
    await app.openPlan(at('2027-03-10 20:00'));
    expect(app.dump()).toEqual(before);
  });

  it('brings back as new the words that were never answered', async () => {
    const app = await install();
    const answered = idsIn(await app.playPlan(NOW, { limit: 13 }), 'practice').slice(0, 3);
    const { plan } = await app.home(TOMORROW);
    expect(plan.wordIds).toEqual(B1.filter((id) => !answered.includes(id)).slice(0, 10));
    expect(idsIn(plan, 'review').sort()).toEqual(answered.sort());
  });
});

describe('a level that runs out', () => {
  it('takes the three words that are left, and then says that the level is complete', async () => {
    const app = await install();
    await app.saveCards(resting(B1.slice(0, -3)));
    expect((await app.home(NOW)).plan).toMatchObject({
      wordIds: B1.slice(-3),
      topic: word(B1.at(-1)!).lessonTitle,
    });
    await app.playPlan(NOW);
    expect((await loadPlanSummary(app.databases, app.learner, '2027-03-10', NOW)).tomorrowsTopic).toBeNull();

    const { plan } = await app.home(TOMORROW);
    expect(plan.topic).toBeNull();
    expect(itemsIn(plan, 'learn').map(({ kind }) => kind)).toEqual(Array(10).fill('review'));
    expect(plan.steps.map(({ items }) => items.length)).toEqual([10, 20, 10, 3, 3]);
    await app.playPlan(TOMORROW);
    expect(await loadPlanSummary(app.databases, app.learner, '2027-03-11', TOMORROW)).toMatchObject({
      wordsWereNew: false,
      streak: 2,
    });
  });

  it('can be finished with a single word left', async () => {
    const app = await install();
    await app.saveCards(resting(B1.slice(0, -1)));
    expect((await app.playPlan(NOW)).steps.map(({ items }) => items.length)).toEqual([1, 2, 1, 3, 1]);
    expect((await app.home(NOW)).streak).toBe(1);
  });

  it('practices weak words, the longest unpracticed first', async () => {
    const app = await install({ dailyCount: 5 });
    const weak = B1.slice(100, 106).map((id, index) =>
      studied(id, `2027-03-0${8 - index}`, 15, { lapses: 1 }),
    );
    await app.saveCards([...resting(B1), ...weak]);
    expect((await app.home(NOW)).plan.wordIds).toEqual(B1.slice(101, 106).reverse());
  });

  it('fills the Learn step with due words beyond those of Review', async () => {
    const app = await install();
    await app.saveCards([...resting(B1), ...due(30)]);
    const { plan } = await app.home(NOW);
    expect(idsIn(plan, 'learn', 'review').sort()).toEqual(levelIds('A1').slice(0, 30).sort());
  });
});
