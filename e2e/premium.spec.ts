import { playedClips } from './support/clipLog';
import { PHRASES } from '../tests/support/course';
import { button, play } from './support/player';
import { NOW, expect, test } from './support/test';

const BUY = /^Subscribe for \$4\.99 a month/;
const RETRY = 'Store unavailable — Retry';

test('acceptance 8: five sentences play for a free learner, and the sixth opens the Paywall', async ({
  page,
  phone,
}) => {
  await phone.openWith();
  await phone.tab('Phrasebook');
  await phone.tap('At home');
  await expect(button(page, /^Play: /)).toHaveCount(5);
  await button(page, /^Play: /)
    .last()
    .click();
  await expect.poll(() => playedClips(page)).toMatchObject([{ name: 'p_home_005', ended: true }]);
  await expect(page.getByText(PHRASES.find(({ id }) => id === 'home_006')!.text)).toHaveCount(0);
  await phone.tap(/^Sentence 6 /);
  await expect(button(page, BUY)).toBeVisible();
});

test('every premium tool opens the Paywall for a free learner', async ({ page, phone }) => {
  const expectLocked = async (tools: string[]) => {
    for (const tool of tools) {
      await phone.tap(new RegExp(`^${tool} .*locked$`));
      await expect(button(page, BUY)).toBeVisible();
      await phone.tap('Back');
    }
  };
  await phone.openWith();
  await phone.tab('Phrasebook');
  await expectLocked(['Sentence Search', 'Sentence Review', 'Listening Lab']);
  await phone.tab('Home');
  await phone.tap('Exercises');
  await expectLocked(['Weak Spot', 'Speed Test', 'Matching']);
});

test('acceptance 9: a purchase unlocks Listening Lab, Weak Spot and all 100 sentences without a restart', async ({
  page,
  phone,
}) => {
  await phone.openWith();
  await phone.tab('Phrasebook');
  await phone.tap('At home', /^Sentence 6 /);
  await expect(phone.text('Test store: no charge')).toBeVisible();
  await phone.tap(BUY, 'Done');
  await page.getByTestId('phrase-row').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 900);
    await expect(phone.text(PHRASES.find(({ id }) => id === 'home_100')!.text)).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50] });
  await phone.tap('Back', /^Listening Lab/);
  await expect(page.getByRole('radio', { name: '0.75×' })).toBeVisible();
  await phone.tap('Close');
  await phone.tab('Home');
  await phone.tap('Exercises', /^Weak Spot/);
  await expect(phone.text('No weak spots yet.')).toBeVisible();
  await page.reload();
  await phone.tab('Settings');
  await expect(phone.text('Premium is active')).toBeVisible();
});

test('acceptance 10: in airplane mode a whole plan runs with audio, and the Paywall offers Retry', async ({
  page,
  phone,
}) => {
  await page.addInitScript(() => {
    Object.defineProperty(Navigator.prototype, 'onLine', { get: () => false });
    localStorage.setItem('testStoreMode', 'fail');
  });
  await phone.openWith();
  await phone.tap('Continue');
  await expect.poll(() => playedClips(page)).toMatchObject([{ ended: true }]);
  await play(page);
  await expect(phone.text('1-day streak')).toBeVisible();
  await phone.tap('Done', 'Exercises', /^Matching/);
  await expect(button(page, RETRY)).toBeVisible();
  await expect(phone.text(/^You are offline/)).toBeVisible();
});

test('a slow, refusing, cancelled or pending store changes nothing, and Retry recovers', async ({
  page,
  phone,
}) => {
  await phone.openWith();
  await phone.setStore('delay');
  await phone.tap('Exercises', /^Matching/);
  await expect(phone.text('Waiting for the store…')).toBeVisible();
  await expect(async () => {
    await page.clock.fastForward(10_000);
    await expect(button(page, RETRY)).toBeVisible({ timeout: 500 });
  }).toPass();
  await phone.setStore('succeed');
  await phone.tap(RETRY, 'Restore purchases');
  await expect(phone.text(/^We found no subscription/)).toBeVisible();
  for (const [mode, message] of [
    ['cancel', /^Purchase canceled/],
    ['pending', /waiting for approval/],
    ['fail', RETRY],
  ] as const) {
    await phone.setStore(mode);
    await phone.tap(BUY);
    await expect(phone.text(message)).toBeVisible();
  }
  expect(await phone.stored('SELECT premium FROM entitlement')).toEqual([{ premium: 0 }]);
});

test('acceptance 12: reset asks first, zeroes the stats and keeps Premium', async ({ page, phone }) => {
  await phone.openWith({ premium: true }, (app) => app.playPlan(NOW));
  await phone.tab('Settings');
  await phone.tap('Reset progress', 'Cancel');
  await phone.tab('Stats');
  await phone.expectFigures({ 'Words seen': 5 });
  await phone.tab('Settings');
  await phone.tap('Reset progress', 'Delete my progress');
  await expect(phone.text(/^Your progress is reset/)).toBeVisible();
  await expect(phone.text('Premium is active')).toBeVisible();
  await phone.tab('Stats');
  await phone.expectFigures({ 'Words seen': 0, 'Day streak': 0, 'Best streak': 0, Flashcards: 0 });
  await phone.tab('Home');
  await expect(page.getByRole('listitem', { name: ', pending, ' })).toHaveCount(5);
});

test('with no answer from the store, Premium lasts three more days, then locks an open tool and keeps progress', async ({
  page,
  phone,
}) => {
  await phone.openWith({ premium: true }, (app) => app.playPlan(NOW));
  await phone.setStore('fail');
  await phone.returnAt('2027-04-04 11:00');
  await phone.tap('Exercises', /^Matching/);
  await expect(page.getByTestId('option')).toHaveCount(12);
  await phone.returnAt('2027-04-04 13:00');
  await expect(phone.text('This is part of Premium')).toBeVisible();
  await phone.tap('Back', 'Back');
  await phone.expectFigures({ 'Due words': 5, 'Best streak': 1 });
});

test('a store that answers ends an expired subscription at once', async ({ page, phone }) => {
  await phone.openWith({ premium: true });
  await phone.tab('Phrasebook');
  await phone.tap('At home');
  await expect(button(page, /^Play: /).nth(5)).toBeVisible();
  await phone.returnAt('2027-04-01 12:05');
  await expect(button(page, /^Sentence 6 /)).toBeVisible();
  await expect(button(page, /^Play: /)).toHaveCount(5);
});
