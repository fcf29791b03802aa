import { describe, expect, it } from 'vitest';

import { loadNextDue } from '@/services/study/drills';

import { currentItem, idsIn, install } from './support/app';
import { levelIds } from './support/course';
import { at, studied } from './support/records';

const NOW = at('2027-03-10');
const DELAY = { kind: 'word', wordId: 'delay_v' } as const;

describe('a card advances at most once a day', () => {
  it('leaves a new word at one day after a whole plan of right answers', async () => {
    const app = await install();
    await app.playPlan(NOW);
    expect(await app.card('delay_v')).toMatchObject({ intervalDays: 1, repetitions: 1, status: 'learning' });
    expect(app.rows('attempts').filter(({ itemId }) => itemId === 'delay_v')).toHaveLength(5);
  });

  it('moves a due word one step, however often it is answered', async () => {
    const app = await install();
    await app.saveCards([studied('delay_v', '2027-03-04', 6)]);
    await app.playDrill(DELAY, NOW);
    await app.playDrill(DELAY, at('2027-03-10 23:59'));
    expect(await app.card('delay_v')).toMatchObject({
      intervalDays: 15,
      repetitions: 3,
      lastReviewedAt: NOW,
    });
  });

  it('does not move a word that is not due', async () => {
    const app = await install();
    await app.saveCards([studied('delay_v', '2027-03-05', 6)]);
    await app.playDrill(DELAY, at('2027-03-10 23:59'));
    expect(await app.card('delay_v')).toMatchObject({ intervalDays: 6, dueAt: at('2027-03-11') });
  });

  it('counts one lapse a day, also on a word that is not due', async () => {
    const app = await install();
    await app.saveCards([studied('delay_v', '2027-03-01', 38)]);
    await app.playDrill(DELAY, NOW, { knows: () => false });
    expect(await app.card('delay_v')).toMatchObject({
      lapses: 1,
      ease: 1.96,
      intervalDays: 1,
      status: 'learning',
    });
    await app.playDrill(DELAY, at('2027-03-11'), { knows: () => false });
    expect((await app.card('delay_v')).lapses).toBe(2);
  });

  it('counts a miss after a pass, and no pass after a miss', async () => {
    const app = await install();
    await app.saveCards([studied('delay_v', '2027-03-04', 6)]);
    await app.playDrill(DELAY, NOW, { knows: ({ kind, retry }) => kind !== 'cloze' || retry === 1 });
    expect(await app.card('delay_v')).toMatchObject({ lapses: 1, repetitions: 0, intervalDays: 1 });
  });
});

describe('what is not a grade', () => {
  it.each([true, false])('a Learn flashcard (known: %s)', async (knows) => {
    const app = await install();
    await app.answer(await app.openPlan(NOW), NOW, knows);
    expect(await app.cards()).toMatchObject([{ status: 'new', lapses: 0, recentResults: '' }]);
    expect(app.rows('attempts')).toMatchObject([{ exerciseType: 'flashcard', scored: 0 }]);
  });

  it.each(['delay', 'nonsense'])('reveal-and-type (%s)', async (text) => {
    const app = await install();
    await app.saveCards([studied('delay_v', '2027-03-04', 6)]);
    const drill = await app.openDrill({ kind: 'dictation' }, NOW);
    const items = drill.steps[0]!.items.filter(({ itemId }) => itemId === 'delay_v');
    await app.answer({ ...drill, steps: [{ ...drill.steps[0]!, items }] }, NOW, {
      type: 'typed',
      text,
      copied: true,
    });
    expect(await app.card('delay_v')).toMatchObject({ intervalDays: 6, lapses: 0, recentResults: '1' });
    expect(app.rows('attempts')).toMatchObject([{ exerciseType: 'dictation', scored: 0 }]);
  });
});

it('counts "I don\'t know" as wrong', async () => {
  const app = await install();
  const session = await app.openDrill({ kind: 'typing' }, NOW);
  await app.answer(session, NOW, { type: 'gaveUp' });
  expect((await app.card(currentItem(session).itemId)).lapses).toBe(1);
  expect(app.rows('attempts')).toMatchObject([{ correct: 0, scored: 1 }]);
});

it.each([
  ['hard', 2.36],
  ['easy', 2.6],
] as const)('passes the grade %s from Recall to the card', async (grade, ease) => {
  const app = await install();
  await app.saveCards([studied('delay_v', '2027-03-04', 6)]);
  await app.answer(await app.openDrill({ kind: 'recall' }, NOW), NOW, { type: 'graded', grade });
  expect(await app.card('delay_v')).toMatchObject({ ease, intervalDays: 15 });
});

describe('due words', () => {
  it.each([
    ['2027-03-09 23:59', []],
    ['2027-03-10 00:00', ['delay_v']],
  ])('are due from the start of their day, alike for the plan, Home and Recall: %s', async (time, due) => {
    const app = await install({ level: 'B2' });
    await app.saveCards([studied('delay_v', '2027-03-04', 6, { dueAt: at('2027-03-10 22:00') })]);
    const { plan, dueWords } = await app.home(at(time));
    expect(dueWords).toBe(due.length);
    expect(idsIn(plan).filter((id) => id === 'delay_v')).toEqual(due);
    expect(idsIn(await app.openDrill({ kind: 'recall' }, at(time)))).toEqual(due);
  });

  it('come in the order of time since their review divided by their interval', async () => {
    const app = await install();
    const [a, b, c] = levelIds('A1') as [string, string, string];
    await app.saveCards([
      studied(a, '2027-01-20', 38),
      studied(b, '2027-03-07', 1),
      studied(c, '2027-02-26', 6),
    ]);
    expect(idsIn((await app.home(NOW)).plan, 'review')).toEqual([b, c, a]);
    expect(idsIn(await app.openDrill({ kind: 'recall' }, NOW))).toEqual([b, c, a]);
  });

  it('keep coming after a change of level', async () => {
    const app = await install({ level: 'A1' });
    await app.playPlan(NOW);
    app.learner.level = 'C1';
    const { plan } = await app.home(at('2027-03-11'));
    expect(idsIn(plan, 'review').sort()).toEqual(levelIds('A1').slice(0, 10).sort());
  });

  it('leave phrases to Sentence Review, whose cards are kept for a free learner too', async () => {
    const app = await install();
    const phraseIds = idsIn(await app.playPlan(NOW), 'phrases');
    const tomorrow = at('2027-03-11');
    expect((await app.home(tomorrow)).dueWords).toBe(10);
    expect(idsIn(await app.openDrill({ kind: 'recall' }, tomorrow))).toHaveLength(10);
    app.learner.premium = true;
    expect(idsIn(await app.openDrill({ kind: 'sentenceReview' }, tomorrow)).sort()).toEqual(phraseIds.sort());
  });
});

it('names the next due time, or none while no word has been graded', async () => {
  const app = await install();
  await app.playPlan(NOW, { limit: 3 });
  expect(await loadNextDue(app.databases, 'word', NOW)).toBeNull();
  await app.saveCards([studied('board_v', '2027-03-09', 6), studied('delay_v', '2027-03-10', 1)]);
  expect(await loadNextDue(app.databases, 'word', NOW)).toEqual(at('2027-03-11'));
});
