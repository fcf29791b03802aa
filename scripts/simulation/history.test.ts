import { expect, it } from 'vitest';

import { SETTINGS, readOnly } from '@/services/database/tables';

import { install } from '../../tests/support/app';
import { temporaryFile } from '../../tests/support/files';
import { at } from '../../tests/support/records';
import { batchedStudy } from './batchedStudy';
import { writeHistory } from './history';
import { appStudy, createLearner } from './learner';

it('leaves the same records in batches as the app does answer by answer', async () => {
  const dumps = [];
  for (const study of [appStudy, batchedStudy]) {
    const app = await install();
    const learner = createLearner(study(app.databases), app.learner, 7);
    for (let day = 10; day < 20; day += 1) {
      await learner.playPlan(at(`2027-03-${day}`));
      await learner.playDrill({ kind: 'typing' }, at(`2027-03-${day} 09:00`));
    }
    dumps.push(app.dump());
  }
  expect(dumps[0]!.plans).toHaveLength(10);
  expect(dumps[1]).toEqual(dumps[0]);
});

it('writes a history that ends on the last day, with the level reached', async () => {
  const file = temporaryFile();
  const lastDay = at('2027-03-10 20:00');
  await writeHistory(file, { days: 29, lastDay, level: 'B2', dailyCount: 15 });
  const app = await install({}, file);
  expect(app.databases.raw.pragma('journal_mode', { simple: true })).toBe('delete');
  expect(await app.databases.progress((sql) => readOnly(sql, SETTINGS))).toEqual({
    level: 'C1',
    dailyCount: 15,
    reminderTime: null,
    onboardingDone: true,
  });
  expect(await app.streak()).toEqual({ current: 29, best: 29, lastCompletedDate: '2027-03-10' });
  expect(app.rows('session_logs').filter(({ kind }) => kind !== 'plan')).toHaveLength(4);
});
