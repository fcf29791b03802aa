import { expect, it } from 'vitest';

import { hasPremium, isLocked } from './premium';

const paid = {
  premium: true,
  expiresAt: new Date('2027-03-10T12:00Z'),
  lastCheckedAt: new Date('2027-03-01T12:00Z'),
};

it.each([
  ['2027-03-10T11:59Z', true],
  ['2027-03-13T11:59Z', true],
  ['2027-03-13T12:00Z', false],
])('holds until three days past the expiry while the store has not answered: %s is %s', (now, active) => {
  expect(hasPremium(paid, new Date(now))).toBe(active);
});

it('gives no grace once the store has answered after the expiry', () => {
  expect(
    hasPremium({ ...paid, lastCheckedAt: new Date('2027-03-10T13:00Z') }, new Date('2027-03-10T14:00Z')),
  ).toBe(false);
});

it('ends at once when a refresh finds no subscription', () => {
  expect(hasPremium({ ...paid, premium: false }, new Date('2027-03-02T12:00Z'))).toBe(false);
});

it('is off without a record, and lasts when the record has no expiry', () => {
  expect(hasPremium(null, paid.lastCheckedAt)).toBe(false);
  expect(hasPremium({ ...paid, expiresAt: null }, new Date('2037-01-01T00:00Z'))).toBe(true);
});

it.each([
  'allSentences',
  'weakSpot',
  'speedTest',
  'matching',
  'sentenceSearch',
  'sentenceReview',
  'listeningLab',
] as const)('locks %s for a free learner only', (feature) => {
  expect([isLocked(feature, false), isLocked(feature, true)]).toEqual([true, false]);
});
