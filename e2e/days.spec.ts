import { answerItem, play, readItem } from './support/player';
import { NOW, at, expect, test } from './support/test';

test('midnight on Home brings the new plan by itself', async ({ page, phone }) => {
  await phone.openWith({}, (app) => app.playPlan(NOW));
  await expect(phone.text('Today’s plan is done')).toBeVisible();
  await page.clock.setSystemTime(at('2027-03-10 23:59:58'));
  await expect(page.getByRole('listitem', { name: ', pending, ' })).toHaveCount(5);
  await phone.expectFigures({ 'Day streak': 1, 'Due words': 5 });
});

test('a plan that is open at midnight counts for its own date', async ({ page, phone }) => {
  await phone.openWith({}, (app) => app.playPlan(NOW, { until: (_, step) => step === 'review' }));
  await phone.tap('Continue');
  await readItem(page);
  await phone.returnAt('2027-03-11 00:30');
  await play(page);
  await expect(phone.text('1-day streak')).toBeVisible();
  await phone.tap('Done');
  await expect(page.getByRole('listitem', { name: ', pending, ' })).toHaveCount(5);
  expect(await phone.stored('SELECT lastCompletedDate FROM streak')).toEqual([
    { lastCompletedDate: '2027-03-10' },
  ]);
});

test('coming back to an open plan after 04:00 leads to the new day, with its answers kept', async ({
  page,
  phone,
}) => {
  await phone.openWith();
  await phone.tap('Continue');
  await answerItem(page, await readItem(page));
  await expect(page.getByTestId('counter')).toHaveText('2 / 5');
  await phone.returnAt('2027-03-11 08:00');
  await phone.tap('Go to Home');
  await expect(page.getByRole('listitem', { name: 'Learn, pending, 5 new words' })).toBeVisible();
  expect(await phone.stored('SELECT day FROM attempts')).toEqual([{ day: '2027-03-10' }]);
});

test('a clock set forward and corrected loses nothing', async ({ phone }) => {
  await phone.openWith({}, (app) => app.playPlan(NOW));
  await phone.returnAt('2028-03-10');
  await phone.expectFigures({ 'Day streak': 0, 'Best streak': 1 });
  await phone.returnAt('2027-03-10 10:00');
  await phone.expectFigures({ 'Day streak': 1, 'Due words': 0 });
  await expect(phone.text('Today’s plan is done')).toBeVisible();
});

test('time in the background is not study time', async ({ page, phone }) => {
  await phone.openWith();
  await phone.tap('Continue');
  const shown = await readItem(page);
  await page.clock.fastForward(10_000);
  await phone.setVisible(false);
  await page.clock.fastForward(600_000);
  await phone.setVisible(true);
  await answerItem(page, shown);
  await expect(page.getByTestId('counter')).toHaveText('2 / 5');
  expect(await phone.stored('SELECT durationMs BETWEEN 10000 AND 59000 AS counted FROM attempts')).toEqual([
    { counted: 1 },
  ]);
});
