import fc from 'fast-check';
import { expect, it } from 'vitest';

import { byItemId, dueCards, meetCard, newCard } from '@/rules/cards';
import { readCards, readCollection, saveCard } from '@/services/database/cards';
import type { Grade } from '@/types/progress';

import { install } from './support/app';
import { at } from './support/records';

const NOW = at('2027-03-10');
const HOUR_MS = 3_600_000;

// Hours from now. Those ahead are answers given under a wrong clock.
const answers = fc.array(
  fc.tuple(fc.integer({ min: -900, max: 90 }), fc.constantFrom<Grade | null>('again', 'good', 'easy', null)),
  { maxLength: 5 },
);

it('gives the same cards in outline as whole, and every due one whole', async () => {
  const { progress } = (await install()).databases;
  await fc.assert(
    fc.asyncProperty(fc.array(answers, { minLength: 20, maxLength: 20 }), (histories) =>
      progress(async (sql) => {
        for (const [index, history] of histories.entries()) {
          let card = newCard(`word${index}`, 'word', at('2027-01-01'));
          for (const [hours, grade] of history.sort(([a], [b]) => a - b))
            card = meetCard(card, grade, true, new Date(NOW.getTime() + hours * HOUR_MS));
          await saveCard(sql, card);
        }
        const whole = await readCards(sql, 'word', NOW);
        const { all, possiblyDue } = await readCollection(sql, 'word', NOW);
        expect(all).toHaveLength(whole.length);
        for (const card of whole) expect(card).toMatchObject(byItemId(all).get(card.itemId)!);
        expect(dueCards(possiblyDue, NOW)).toEqual(dueCards(whole, NOW));
      }),
    ),
    { seed: 2027, numRuns: 50 },
  );
});

it('reads whole only the cards that are due', async () => {
  const app = await install({ dailyCount: 5 });
  await app.playPlan(NOW);
  const second = await app.playPlan(at('2027-03-11'));
  const { all, possiblyDue } = await app.databases.progress((sql) =>
    readCollection(sql, 'word', at('2027-03-12')),
  );
  expect(all).toHaveLength(10);
  expect(possiblyDue.map(({ itemId }) => itemId)).toEqual(
    second.steps[0]!.items.map(({ itemId }) => itemId).sort(),
  );
});
