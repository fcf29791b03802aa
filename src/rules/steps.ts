import type { Item, Outcome, Step, StepType } from '@/types/plan';
import type { Place } from '@/types/session';

const MOST_RETRIES = 2;

export function newStep(type: StepType, items: Item[]): Step {
  return { type, state: 'pending', items };
}

export function isOpen(item: Item): boolean {
  return item.outcome === undefined;
}

export function isAnswered(item: Item): boolean {
  return !isOpen(item) && item.outcome !== 'skipped';
}

function withItems(step: Step, items: Item[]): Step {
  const state = !items.some(isOpen) ? 'done' : items.some(isAnswered) ? 'inProgress' : 'pending';
  return { ...step, state, items };
}

/** The first item without an answer, or null when every step is finished. */
export function nextPlace(steps: readonly Step[]): Place | null {
  const step = steps.findIndex(({ items }) => items.some(isOpen));
  const item = steps[step]?.items.findIndex(isOpen);
  return item === undefined ? null : { step, item };
}

export function itemAt(steps: readonly Step[], place: Place): Item {
  const item = steps[place.step]?.items[place.item];
  if (!item) throw new RangeError(`No item at step ${place.step}, position ${place.item}`);
  return item;
}

export function mayReturn(item: Item): boolean {
  return item.kind !== 'speedTest' && (item.retry ?? 0) < MOST_RETRIES;
}

/** Turning the options keeps the right one from being remembered by its position. */
function withTurnedOptions(item: Item): Item {
  // Turned tiles could spell the phrase, and the matching board is shared with other items.
  if (!item.options || item.kind === 'phraseOrder' || item.kind === 'matching') return item;
  return { ...item, options: [...item.options.slice(1), ...item.options.slice(0, 1)] };
}

function withRetry(items: readonly Item[], missed: Item, afterStep: Item | undefined): Item[] {
  const retry: Item = { ...withTurnedOptions(missed), retry: (missed.retry ?? 0) + 1 };
  const fitsAt = (at: number): boolean =>
    items[at - 1]?.itemId !== missed.itemId && (items[at] ?? afterStep)?.itemId !== missed.itemId;
  const lastOpenSlots = [0, 1, 2]
    .map((back) => items.length - back)
    .filter((at) => items.slice(at).every(isOpen));
  const at = lastOpenSlots.find(fitsAt) ?? items.length;
  return [...items.slice(0, at), retry, ...items.slice(at)];
}

/** Records an outcome. A missed item returns near the end of its step. */
export function settleItem(steps: readonly Step[], place: Place, outcome: Outcome, missed: boolean): Step[] {
  const item = itemAt(steps, place);
  return steps.map((step, index) => {
    if (index !== place.step) return step;
    const items = step.items.map((other, at) => (at === place.item ? { ...item, outcome } : other));
    if (!missed || !mayReturn(item)) return withItems(step, items);
    return withItems(step, withRetry(items, item, steps[index + 1]?.items.find(isOpen)));
  });
}

export function skipItems(steps: readonly Step[], shouldSkip: (item: Item) => boolean): Step[] {
  return steps.map((step) =>
    withItems(
      step,
      step.items.map((item): Item =>
        isOpen(item) && shouldSkip(item) ? { ...item, outcome: 'skipped' } : item,
      ),
    ),
  );
}

export function allItems(steps: readonly Step[]): Item[] {
  return steps.flatMap((step) => step.items);
}

export function stepProgress({ items }: Step): { answered: number; total: number } {
  const answered = items.filter(isAnswered).length;
  return { answered, total: answered + items.filter(isOpen).length };
}

export interface Results {
  right: number;
  scored: number;
  /** The words and phrases that were missed at least once. */
  trickyIds: Set<string>;
}

/** Accuracy counts first tries. */
export function resultsOf(steps: readonly Step[]): Results {
  const firstTries = allItems(steps).filter((item) => !item.retry);
  const right = firstTries.filter((item) => item.outcome === 'right');
  const wrong = firstTries.filter((item) => item.outcome === 'wrong');
  return {
    right: right.length,
    scored: right.length + wrong.length,
    trickyIds: new Set(wrong.map((item) => item.itemId)),
  };
}
