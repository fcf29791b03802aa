import { expect, it } from 'vitest';

import type { CardState, Grade } from '@/types/progress';

import { at, studied } from '../../tests/support/records';
import { newCard } from './cards';
import { gradeCard } from './schedule';

const NOW = at('2027-03-10 08:15');

function after(...grades: Grade[]): CardState {
  return grades.reduce<CardState>((card, grade) => gradeCard(card, grade, NOW), newCard('a', 'word', NOW));
}

it('takes a word through 1, 6, 15 and 38 days, and calls it known at the last', () => {
  const cards = [1, 2, 3, 4].map((count) => after(...Array<Grade>(count).fill('good')));
  expect(cards.map((card) => `${card.intervalDays} ${card.status}`)).toEqual([
    '1 learning',
    '6 learning',
    '15 learning',
    '38 known',
  ]);
});

it.each([
  ['again', 1.96, 1],
  ['hard', 2.36, 15],
  ['good', 2.5, 15],
  ['easy', 2.6, 15],
] as const)(
  '%s sets the ease to %d, and the interval to %d by the ease from before',
  (grade, ease, intervalDays) => {
    expect(after('good', 'good', grade)).toMatchObject({ ease, intervalDays });
  },
);

it('never lowers the ease below 1.3', () => {
  expect(after('again', 'again', 'again', 'hard').ease).toBe(1.3);
});

it.each([
  [10, 2, 'learning'],
  [10, 2.1, 'known'],
])('is known from 21 days: %d days at ease %d is %s', (interval, ease, status) => {
  expect(gradeCard(studied('a', '2027-02-28', interval, { ease }), 'good', NOW).status).toBe(status);
});

it('sets a known word back to learning on a lapse, and starts its intervals over', () => {
  const known: Grade[] = ['good', 'good', 'good', 'good'];
  expect(after(...known, 'again')).toMatchObject({ status: 'learning', repetitions: 0, lapses: 1 });
  expect(after(...known, 'again', 'good').intervalDays).toBe(1);
  expect(after(...known, 'again', 'good', 'good').intervalDays).toBe(6);
});

it('is due at the time of the review, an interval later', () => {
  expect(after('good', 'good')).toMatchObject({ lastReviewedAt: NOW, dueAt: at('2027-03-16 08:15') });
});

it('keeps the due date valid however often a card is passed', () => {
  expect(after(...Array<Grade>(60).fill('easy')).dueAt.getTime()).toBeGreaterThan(NOW.getTime());
});
