import { expect, it } from 'vitest';

import type { Item, Step } from '@/types/plan';

import { itemAt, newStep, nextPlace, resultsOf, settleItem, skipItems, stepProgress } from './steps';

const step = (ids: string): Step =>
  newStep(
    'practice',
    [...ids].map((itemId) => ({ kind: 'typing', itemId })),
  );

/** Plays to the end. `misses` says how often each word is missed. */
function play(start: Step[], misses: Record<string, number>): { order: string; steps: Step[] } {
  let [steps, order] = [start, ''];
  for (let place = nextPlace(steps); place && order.length < 50; place = nextPlace(steps)) {
    const { itemId } = itemAt(steps, place);
    const missed = order.split(itemId).length <= (misses[itemId] ?? 0);
    order += itemId;
    steps = settleItem(steps, place, missed ? 'wrong' : 'right', missed);
  }
  return { order, steps };
}

function retryOf(item: Item): Item | undefined {
  return settleItem([newStep('practice', [item])], { step: 0, item: 0 }, 'wrong', true)[0]!.items[1];
}

it('brings a missed item back at the end of its own step', () => {
  expect(play([step('abcd'), step('xy')], { a: 1 }).order).toBe('abcdaxy');
});

it('brings it back twice at most, so a step can be finished without a right answer', () => {
  const { order, steps } = play([step('abc')], { a: 9, b: 9, c: 9 });
  expect(order).toBe('abcabcabc');
  expect(steps[0]!.state).toBe('done');
});

it('keeps a returning item away from another item on the same word, also across steps', () => {
  expect(play([step('abcda')], { a: 1 }).order).toBe('abcada');
  expect(play([step('abcd'), step('ax')], { a: 1 }).order).toBe('abcadax');
});

it('moves the options of a returning choice', () => {
  const { options } = retryOf({ kind: 'cloze', itemId: 'a', options: ['a', 'b', 'c', 'd'] })!;
  expect([...options!].sort()).toEqual(['a', 'b', 'c', 'd']);
  expect(options![0]).not.toBe('a');
});

it('never hands back the tiles of a phrase in the right order', () => {
  const { options } = retryOf({ kind: 'phraseOrder', itemId: 'p', options: ['you?', 'How', 'are'] })!;
  expect(options!.join(' ')).not.toBe('How are you?');
});

it('leaves the matching board as it is after a miss', () => {
  expect(retryOf({ kind: 'matching', itemId: 'a', options: ['b', 'a', 'c'] })!.options).toEqual([
    'b',
    'a',
    'c',
  ]);
});

it('does not bring back an item of the speed test', () => {
  expect(retryOf({ kind: 'speedTest', itemId: 'a' })).toBeUndefined();
});

it('counts first tries for accuracy, and names the words that were missed', () => {
  expect(resultsOf(play([step('abc')], { b: 2 }).steps)).toEqual({
    right: 2,
    scored: 3,
    trickyIds: new Set(['b']),
  });
});

it('starts a step with its first answer, and leaves skipped items out of its progress', () => {
  const skipped = skipItems([step('abc')], ({ itemId }) => itemId === 'a');
  expect(skipped[0]!.state).toBe('pending');
  const [started] = settleItem(skipped, nextPlace(skipped)!, 'right', false);
  expect(started!.state).toBe('inProgress');
  expect(stepProgress(started!)).toEqual({ answered: 1, total: 2 });
});
