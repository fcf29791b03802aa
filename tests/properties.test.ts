import fc from 'fast-check';
import { expect, it } from 'vitest';

import { checkTyped } from '@/rules/answers';
import { meetCard, newCard } from '@/rules/cards';
import { addDays, dayOf, timeOn } from '@/rules/days';
import { markDifferences } from '@/rules/differences';
import { NO_STREAK, completeDay, streakOn } from '@/rules/streak';
import { searchPhrases } from '@/services/database/content';
import type { Session } from '@/types/session';

import { idsIn, install, itemsIn } from './support/app';
import { PHRASES, WORDS } from './support/course';
import { moveTo } from './support/zones';

const seed = 2027;
const FIRST_DAY = '2027-03-10';
const HOUR_MS = 3_600_000;
const zone = fc.constantFrom('America/New_York', 'America/Santiago', 'Asia/Tokyo', 'Pacific/Honolulu');
const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.string(), fc.stringMatching(/^[\d$:,%' a-z]*$/));

it('steps through the calendar one day at a time in every zone', () => {
  fc.assert(
    fc.property(
      zone,
      fc.nat(3650),
      fc.integer({ min: -400, max: 400 }),
      fc.nat(23),
      (name, start, days, hour) => {
        moveTo(name);
        const nth = (index: number): string =>
          new Date(Date.UTC(2027, 0, 1 + index)).toISOString().slice(0, 10);
        expect(addDays(nth(start), days)).toBe(nth(start + days));
        expect(dayOf(timeOn(nth(start), hour))).toBe(nth(start));
      },
    ),
    { seed },
  );
});

it('keeps a card valid, and moves it forward or back at most once a day', () => {
  const answer = fc.record({
    hours: fc.oneof(fc.nat(6), fc.nat(400)),
    grade: fc.constantFrom('again', 'hard', 'good', 'easy'),
  });
  fc.assert(
    fc.property(fc.array(answer, { maxLength: 60, size: 'max' }), (answers) => {
      let now = timeOn(FIRST_DAY, 8);
      let card = newCard('a', 'word', now);
      const [advances, lapses]: [string[], string[]] = [[], []];
      for (const { hours, grade } of answers) {
        now = new Date(now.getTime() + hours * HOUR_MS);
        const [before, today] = [card, dayOf(now)];
        card = meetCard(before, grade, true, now);
        const due = before.status === 'new' || dayOf(before.dueAt) <= today;
        const advanced = grade !== 'again' && due && !advances.includes(today) && !lapses.includes(today);
        const lapsed = grade === 'again' && !lapses.includes(today);
        if (advanced) advances.push(today);
        if (lapsed) lapses.push(today);
        expect(card.lapses).toBe(lapses.length);
        expect(card.repetitions).toBe(lapsed ? 0 : before.repetitions + Number(advanced));
        expect(card.ease).toBeGreaterThanOrEqual(1.3);
        expect(card.status).toBe(card.intervalDays >= 21 ? 'known' : 'learning');
        expect(dayOf(card.dueAt)).toBe(addDays(dayOf(card.lastReviewedAt!), card.intervalDays));
      }
    }),
    { seed, numRuns: 60 },
  );
});

it('counts as the streak the run of days that ends with the latest one finished', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(1, 1, 1, 1, 0, 2, 5, -1, -7), { maxLength: 40, size: 'max' }),
      (moves) => {
        let [streak, index, best] = [NO_STREAK, 0, 0];
        const counted: number[] = [];
        for (const move of moves) {
          index += move;
          streak = completeDay(streak, addDays(FIRST_DAY, index));
          if (counted.every((other) => other < index)) counted.push(index);
          const latest = counted.at(-1)!;
          const run = counted.filter(
            (other, position) => latest - other === counted.length - 1 - position,
          ).length;
          best = Math.max(best, run);
          expect(streak).toEqual({ current: run, best, lastCompletedDate: addDays(FIRST_DAY, latest) });
          expect(streakOn(streak, addDays(FIRST_DAY, index))).toBe(run);
        }
      },
    ),
    { seed, numRuns: 60 },
  );
});

it('takes any one changed, missing or added letter in a long word as right', () => {
  const long = WORDS.map(({ lemma }) => lemma).filter((lemma) => /^[a-z]{6,}$/.test(lemma));
  fc.assert(
    fc.property(
      fc.constantFrom(...long),
      fc.nat(),
      fc.constantFrom('', ...'aeiosxz'),
      fc.nat(1),
      (lemma, where, letter, removed) => {
        const position = where % lemma.length;
        const typed = lemma.slice(0, position) + letter + lemma.slice(position + removed);
        expect(checkTyped(lemma, typed).verdict).not.toBe('wrong');
        expect(checkTyped(lemma, `qq${typed}qq`).verdict).toBe('wrong');
      },
    ),
    { seed, numRuns: 500 },
  );
});

it('checks, marks and searches any text without failing', async () => {
  const { content } = (await install()).databases;
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...PHRASES), anyText, async ({ text }, typed) => {
      expect(checkTyped(text, typed).verdict).toBe('wrong');
      expect(
        markDifferences(text, typed)
          .map((part) => part.text)
          .join(''),
      ).toBe(text);
      expect((await searchPhrases(content, typed, true)).length).toBeLessThanOrEqual(50);
    }),
    { seed, numRuns: 300 },
  );
});

it('holds its invariants over random days, answers, restarts, flights and clock changes', async () => {
  const sitting = fc.record({
    hours: fc.constantFrom(0, 1, 5, 24, 24, 24, 24, 60, 900, -5, -24, -168, -900),
    flight: fc.option(zone, { freq: 2 }),
    activity: fc.constantFrom('plan', 'plan', 'plan', 'carryOn', 'recall', 'typing'),
    limit: fc.constantFrom(1, 9, 20, 1000, 1000),
    misses: fc.uniqueArray(fc.nat(9), { maxLength: 3 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(sitting, { minLength: 12, maxLength: 12 }), async (sittings) => {
      moveTo('America/New_York');
      const app = await install({ dailyCount: 5 });
      const begunPlans = new Map<string, string[]>();
      let [now, answers, streak] = [timeOn(FIRST_DAY, 22), 0, NO_STREAK];
      let session: Session | undefined;

      for (const { hours, flight, activity, limit, misses } of sittings) {
        now = new Date(now.getTime() + hours * HOUR_MS);
        if (flight) moveTo(flight);
        if (activity === 'recall' || activity === 'typing')
          session = await app.openDrill({ kind: activity }, now);
        else if (activity === 'plan' || !session) session = await app.openPlan(now);
        session = await app.play(session, now, { limit, knows: () => !misses.includes(answers++ % 10) });

        const { plan, dueWords } = await app.home(now);
        expect(plan.date).toBe(dayOf(now));
        expect(dueWords).toBe(idsIn(await app.openDrill({ kind: 'recall' }, now)).length);
        expect(plan.completedAt !== null).toBe(plan.steps.every(({ state }) => state === 'done'));
        const firstTries = itemsIn(plan).flatMap((item) => (item.retry ? [] : `${item.kind} ${item.itemId}`));
        expect(firstTries).toEqual(begunPlans.get(plan.date) ?? firstTries);
        if (plan.steps[0]!.state !== 'pending') begunPlans.set(plan.date, firstTries);

        const next = (await app.streak()) ?? NO_STREAK;
        expect((next.lastCompletedDate ?? '') >= (streak.lastCompletedDate ?? '')).toBe(true);
        if (next.lastCompletedDate === streak.lastCompletedDate) expect(next).toEqual(streak);
        expect(next.current).toBeLessThanOrEqual(streak.current + 1);
        expect(next.best).toBe(Math.max(streak.best, next.current));
        streak = next;
      }

      await app.cards();
      const { attempts, attempt_totals: totals, session_logs: logs, damaged_records: damaged } = app.dump();
      expect(damaged).toEqual([]);
      expect(attempts).toHaveLength(answers);
      expect(totals!.reduce((sum, row) => sum + Number(row.total), 0)).toBe(answers);
      expect(logs!.reduce((sum, row) => sum + Number(row.minutes), 0)).toBeCloseTo(answers / 10);
    }),
    { seed, numRuns: 20 },
  );
});
