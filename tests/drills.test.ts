import { beforeAll, describe, expect, it } from 'vitest';

import { openDrillSession } from '@/services/study/drills';
import { LEVELS } from '@/types/content';
import type { Drill, Session } from '@/types/session';

import { createLearner, appStudy } from '../scripts/simulation/learner';
import { openNodeDatabases } from '../scripts/simulation/nodeDatabases';
import { App, idsIn, install, itemsIn } from './support/app';
import { CATEGORY_IDS, levelIds, phrase } from './support/course';
import { flawOf } from './support/playable';
import { at, studied } from './support/records';

const NOW = at('2027-03-20');
const B1 = levelIds('B1');
const categoryId = CATEGORY_IDS[0]!;

const FREE: Drill[] = [
  { kind: 'typing' },
  { kind: 'dictation' },
  { kind: 'listening' },
  { kind: 'production' },
  { kind: 'recall' },
  { kind: 'word', wordId: 'luggage_n' },
  { kind: 'phraseQuiz', categoryId },
  { kind: 'phraseDictation', categoryId },
];
const PREMIUM: Drill[] = [
  { kind: 'weakSpot' },
  { kind: 'speedTest' },
  { kind: 'matching' },
  { kind: 'sentenceReview' },
  { kind: 'listeningLab' },
];
const NEED_HISTORY = ['recall', 'weakSpot', 'sentenceReview'];

const flawsOf = (session: Session): string[] =>
  itemsIn(session).flatMap((item) => flawOf(item, session) ?? []);

it.each(LEVELS)(
  'builds every drill on a fresh install at %s, empty only where it needs history',
  async (level) => {
    const app = await install({ level, premium: true });
    for (const drill of [...FREE, ...PREMIUM]) {
      const session = await app.openDrill(drill, NOW);
      expect(itemsIn(session).length === 0, drill.kind).toBe(NEED_HISTORY.includes(drill.kind));
      expect(flawsOf(session)).toEqual([]);
    }
  },
);

describe('after a week of study', () => {
  let app: App;
  beforeAll(async () => {
    app = new App(await openNodeDatabases(), { level: 'B1', dailyCount: 10, premium: true });
    const learner = createLearner(appStudy(app.databases), app.learner, 1);
    for (let day = 10; day < 17; day += 1) await learner.playPlan(at(`2027-03-${day}`));
  });

  it.each([...FREE, ...PREMIUM])('$kind can be played', async (drill) => {
    const session = await app.openDrill(drill, NOW);
    expect(itemsIn(session)).not.toEqual([]);
    expect(flawsOf(session)).toEqual([]);
    expect(itemsIn(await app.play(session, NOW, { limit: 2 }))[1]!.outcome).toBe('right');
  });

  it('locks the premium drills when premium ends, and leaks no locked sentence through the others', async () => {
    const free = { ...app.learner, premium: false };
    for (const drill of PREMIUM) expect(await openDrillSession(app.databases, drill, free, NOW)).toBeNull();
    for (const drill of FREE) {
      const session = (await openDrillSession(app.databases, drill, free, NOW))!;
      const orders = idsIn(session).flatMap((id) => phrase(id)?.order ?? []);
      expect(orders.sort()).toEqual('categoryId' in drill ? [1, 2, 3, 4, 5] : []);
    }
  });
});

describe('the words of a drill', () => {
  it('are those already met, topped up with the next in order', async () => {
    const app = await install();
    const met = levelIds('A1').slice(50, 53);
    await app.saveCards(met.map((id) => studied(id, '2027-03-01', 38)));
    expect(idsIn(await app.openDrill({ kind: 'typing' }, NOW)).sort()).toEqual(
      [...met, ...B1.slice(0, 7)].sort(),
    );
  });

  it("are today's before the next in order, also after a change of level", async () => {
    const app = await install({ dailyCount: 5 });
    await app.home(NOW);
    app.learner.level = 'C1';
    const expected = [...B1.slice(0, 5), ...levelIds('C1').slice(0, 5)];
    expect(idsIn(await app.openDrill({ kind: 'typing' }, NOW)).sort()).toEqual(expected.sort());
  });

  it('move on from one drill to the next', async () => {
    const app = await install();
    await app.saveCards(B1.slice(0, 20).map((id) => studied(id, '2027-03-01', 38)));
    const first = await app.playDrill({ kind: 'typing' }, NOW);
    expect(new Set([...idsIn(first), ...idsIn(await app.openDrill({ kind: 'typing' }, NOW))]).size).toBe(20);
  });
});

it('practices one word with every kind of item, the picture only where it has one', async () => {
  const app = await install();
  const kinds = async (wordId: string) =>
    itemsIn(await app.openDrill({ kind: 'word', wordId }, NOW)).map(({ kind }) => kind);
  const rest = ['quiz', 'listening', 'cloze', 'typing', 'dictation', 'production'];
  expect(await kinds('luggage_n')).toEqual(['flashcard', 'imageToWord', ...rest]);
  expect(await kinds('schedule_n')).toEqual(['flashcard', ...rest]);
});

describe('Weak Spot', () => {
  it('takes words below 60% over their last five answers, and none at 60%', async () => {
    const app = await install({ premium: true });
    await app.saveCards(
      ['00111', '00011', '1', ''].map((recentResults, index) =>
        studied(B1[index]!, '2027-03-19', 1, { recentResults }),
      ),
    );
    expect(idsIn(await app.openDrill({ kind: 'weakSpot' }, NOW))).toEqual([B1[1]]);
  });

  it('takes the 20 with the most lapses', async () => {
    const app = await install({ premium: true });
    await app.saveCards(B1.slice(0, 25).map((id, lapses) => studied(id, '2027-03-19', 1, { lapses })));
    expect(idsIn(await app.openDrill({ kind: 'weakSpot' }, NOW))).toEqual(B1.slice(5, 25).reverse());
  });

  it('takes a missed sentence too', async () => {
    const app = await install({ premium: true });
    const missed = await app.playDrill({ kind: 'phraseQuiz', categoryId }, NOW, {
      limit: 1,
      knows: () => false,
    });
    const session = await app.openDrill({ kind: 'weakSpot' }, NOW);
    expect(idsIn(session)).toEqual(idsIn(missed).slice(0, 1));
    expect(flawsOf(session)).toEqual([]);
  });
});
