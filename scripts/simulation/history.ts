import { writeFileSync } from 'node:fs';

import { dayOf, daysUpTo, timeOn } from '@/rules/days';
import { readCategories } from '@/services/database/content';
import { SETTINGS, saveOnly } from '@/services/database/tables';
import type { Level } from '@/types/content';
import type { DailyCount } from '@/types/progress';
import type { Drill } from '@/types/session';

import { batchedStudy } from './batchedStudy';
import { createLearner } from './learner';
import { openNodeDatabases } from './nodeDatabases';

const PLAN_HOUR = 8;
const DRILL_HOUR = 9;
const DAYS_BETWEEN_DRILLS = 7;
const DRILL_KINDS = [
  'typing',
  'phraseQuiz',
  'listening',
  'dictation',
  'phraseDictation',
  'production',
] as const;

export interface HistoryOptions {
  days: number;
  lastDay: Date;
  level?: Level;
  dailyCount?: DailyCount;
  seed?: number;
}

function nthDrill(turn: number, categoryIds: readonly string[]): Drill {
  const kind = DRILL_KINDS[turn % DRILL_KINDS.length] ?? 'typing';
  if (kind !== 'phraseQuiz' && kind !== 'phraseDictation') return { kind };
  return { kind, categoryId: categoryIds[Math.floor(turn / DRILL_KINDS.length) % categoryIds.length] ?? '' };
}

/** Writes the progress database of a free learner who finished the plan every morning, in this process's time zone. */
export async function writeHistory(file: string, options: HistoryOptions): Promise<void> {
  const { days, lastDay, level = 'A1', dailyCount = 10, seed = 1 } = options;
  const databases = await openNodeDatabases();
  const categoryIds = (await readCategories(databases.content)).map(({ id }) => id);
  const learner = createLearner(batchedStudy(databases), { level, dailyCount, premium: false }, seed);

  for (const [index, day] of daysUpTo(dayOf(lastDay), days).entries()) {
    await learner.playPlan(timeOn(day, PLAN_HOUR));
    if (index % DAYS_BETWEEN_DRILLS !== DAYS_BETWEEN_DRILLS - 1) continue;
    await learner.playDrill(
      nthDrill(Math.floor(index / DAYS_BETWEEN_DRILLS), categoryIds),
      timeOn(day, DRILL_HOUR),
    );
  }
  await databases.progress((sql) =>
    saveOnly(sql, SETTINGS, { level: learner.level(), dailyCount, reminderTime: null, onboardingDone: true }),
  );
  writeFileSync(file, databases.raw.serialize());
  databases.raw.close();
}
