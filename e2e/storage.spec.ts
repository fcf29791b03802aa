import { readFileSync } from 'node:fs';

import { button } from './support/player';
import { NOW, expect, test } from './support/test';

test('a failed save is said, changes nothing, and counts once when tried again', async ({ page, phone }) => {
  await phone.openWith();
  await phone.tap('Continue');
  await button(page, 'Got it').waitFor();
  await page.workers()[0]!.evaluate(() => {
    const { prototype } = (globalThis as any).FileSystemSyncAccessHandle;
    const { write } = prototype;
    prototype.write = () => 0;
    (globalThis as any).freeSpace = () => (prototype.write = write);
  });
  await phone.tap('Got it');
  await expect(phone.text(/We could not save that/)).toBeVisible();
  await expect(page.getByTestId('counter')).toHaveText('1 / 5');
  await page.workers()[0]!.evaluate(() => void (globalThis as any).freeSpace());
  await phone.tap('Try again');
  await expect(page.getByTestId('counter')).toHaveText('2 / 5');
  expect(await phone.stored('SELECT itemId FROM attempts')).toEqual([{ itemId: 'luggage_n' }]);
});

test('a damaged database gets a screen that says so, and is kept as it was', async ({ phone }) => {
  const damaged = Buffer.alloc(16_384, 'damaged ');
  await phone.openFile(damaged);
  await expect(phone.text('We can’t open your progress')).toBeVisible();
  expect((await phone.file()).equals(damaged)).toBe(true);
});

test('a database from a newer version asks for an update', async ({ phone }) => {
  const newer = readFileSync('tests/fixtures/progress-v1.db');
  // The format version stands at byte 60 of a SQLite file.
  newer.writeUInt32BE(999, 60);
  await phone.openFile(newer);
  await expect(phone.text('Please update the app')).toBeVisible();
});

test('a damaged record and an id that the course lacks are skipped and kept', async ({ phone }) => {
  await phone.openWith({}, async (app) => {
    await app.playPlan(new Date(NOW.getTime() - 86_400_000));
    app.databases.raw.exec(`
      UPDATE cards SET ease = 'torn' WHERE itemId = 'luggage_n';
      UPDATE cards SET itemId = 'retired_n' WHERE itemId = 'departure_n'`);
  });
  await phone.expectFigures({ 'Due words': 3, 'Day streak': 1 });
  expect(await phone.stored("SELECT count(*) AS cards FROM cards WHERE itemType = 'word'")).toEqual([
    { cards: 5 },
  ]);
});

test('a second tab says why it can’t open, and works once the first is closed', async ({
  page,
  context,
  site,
  phone,
}) => {
  await phone.openWith();
  const second = await context.newPage();
  await second.goto(site.url);
  await expect(second.getByText('Open in another tab')).toBeVisible();
  await page.close();
  await expect(async () => {
    await button(second, 'Try again')
      .click({ timeout: 1000 })
      .catch(() => undefined);
    await expect(button(second, 'Continue')).toBeVisible({ timeout: 5000 });
  }).toPass();
});
