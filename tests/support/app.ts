import { onTestFinished } from 'vitest';

import type { Learner } from '@/services/study/planner';

import { openNodeDatabases } from '../../scripts/simulation/nodeDatabases';
import { App } from './appDriver';

export * from './appDriver';

export async function install(learner: Partial<Learner> = {}, file?: string): Promise<App> {
  const databases = await openNodeDatabases(file);
  onTestFinished(() => void databases.raw.close());
  return new App(databases, { level: 'B1', dailyCount: 10, premium: false, ...learner });
}
