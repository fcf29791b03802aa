import { dueCards } from '@/rules/cards';
import { addDays, timeOn } from '@/rules/days';
import { allItems } from '@/rules/steps';
import { readCards } from '@/services/database/cards';
import { DAILY_COUNTS, type Day } from '@/types/progress';

import { appStudy, createLearner, seededRandom } from './learner';
import { openNodeDatabases } from './nodeDatabases';
import { shortfalls, type Figures, type Scenario } from './targets';

const DAYS = 90;
const FIRST_DAY = '2027-01-04';
const STUDY_HOUR = 8;
const SKIP_CHANCE = 2 / 7;
const SEED = Number(process.argv[2] ?? 1);

function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

async function run({ dailyCount, skipsDays, refreshers }: Scenario): Promise<Figures> {
  const databases = await openNodeDatabases();
  const learner = createLearner(
    appStudy(databases),
    { level: 'A1', dailyCount, premium: false, refreshersPerNewWord: refreshers ? undefined : 0 },
    SEED,
  );
  // A generator of its own, so that every scenario skips the same days.
  const calendar = seededRandom(SEED + 1);
  const planSizes: number[] = [];
  for (let index = 0; index < DAYS; index += 1) {
    if (skipsDays && calendar() < SKIP_CHANCE) continue;
    const { steps } = await learner.playPlan(timeOn(addDays(FIRST_DAY, index), STUDY_HOUR));
    planSizes.push(allItems(steps).filter((item) => !item.retry).length);
  }

  const lastDay = addDays(FIRST_DAY, DAYS - 1);
  const now = timeOn(lastDay, 23);
  const cards = await databases.progress((sql) => readCards(sql, 'word', now));
  databases.raw.close();
  const rememberedOn = (day: Day): number =>
    sum(cards.map((card) => learner.memory.recallChance(card.itemId, day)));
  return {
    met: cards.length,
    remembered: rememberedOn(lastDay),
    rememberedNextDay: rememberedOn(addDays(lastDay, 1)),
    known: cards.filter((card) => card.status === 'known').length,
    due: dueCards(cards, now).length,
    meanItems: sum(planSizes) / planSizes.length,
    mostItems: Math.max(...planSizes),
  };
}

const HEADINGS = [
  'Words a day',
  'Days skipped',
  'Refreshers',
  'Words met',
  'Remembered',
  'A day later',
  'Forgotten',
  'Known',
  'Due pile',
  'Items a day',
  'Most items',
];

function printRow(cells: readonly (string | number)[]): void {
  console.log(`| ${cells.map((cell, at) => String(cell).padStart(HEADINGS[at]?.length ?? 0)).join(' | ')} |`);
}

async function measure(scenario: Scenario): Promise<Figures> {
  const figures = await run(scenario);
  const { met, remembered, rememberedNextDay, known, due, meanItems, mostItems } = figures;
  const share = (words: number): string => `${((100 * words) / met).toFixed(1)}%`;
  printRow([
    scenario.dailyCount,
    scenario.skipsDays ? '2 in 7' : 'none',
    scenario.refreshers ? 'on' : 'off',
    met,
    share(remembered),
    share(rememberedNextDay),
    Math.round(met - remembered),
    known,
    due,
    Math.round(meanItems),
    mostItems,
  ]);
  return figures;
}

async function simulate(): Promise<void> {
  console.log(`At the end of day ${DAYS}, from A1, seed ${SEED}. Items are counted before retries.\n`);
  printRow(HEADINGS);
  printRow(HEADINGS.map((heading) => '-'.repeat(heading.length)));
  const problems: string[] = [];
  for (const dailyCount of DAILY_COUNTS) {
    for (const skipsDays of [false, true]) {
      const withRefreshers = await measure({ dailyCount, skipsDays, refreshers: true });
      const without = await measure({ dailyCount, skipsDays, refreshers: false });
      if (dailyCount === 10 && !skipsDays) problems.push(...shortfalls(withRefreshers, without));
    }
  }
  console.log(`\n${problems.join('\n') || 'Every target is met.'}`);
  if (problems.length > 0) process.exitCode = 1;
}

void simulate();
