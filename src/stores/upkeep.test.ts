import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { openNodeDatabases } from '../../scripts/simulation/nodeDatabases';
import { App } from '../../tests/support/appDriver';
import { at } from '../../tests/support/records';
import { askForReminders, useReminderPermission } from './reminders';
import { currentLearner, saveSettings, useSettings } from './settings';
import { refreshToday, resetProgress } from './today';
import { startUpkeep } from './upkeep';

const phone = vi.hoisted(() => ({
  allowed: true,
  scheduled: [] as readonly Date[],
  databases: undefined as unknown,
  comeBack: (_inForeground: boolean) => {},
}));

vi.mock('@/services/database/open', () => ({ openDatabases: async () => phone.databases }));
vi.mock('./billing', () => ({ refreshEntitlement: async () => {} }));
vi.mock('@/services/clock', () => ({
  now: () => new Date(),
  onForegroundChange: (listener: typeof phone.comeBack) => {
    phone.comeBack = listener;
    return () => {};
  },
}));
vi.mock('@/services/reminders', () => ({
  requestReminderPermission: async () => phone.allowed,
  scheduleReminders: async (times: readonly Date[]) => {
    if (times.length > 0 && !phone.allowed) return 'denied';
    phone.scheduled = times;
    return 'scheduled';
  },
}));

const databases = await openNodeDatabases();
phone.databases = databases;
let stop = () => {};

const expectNextReminder = (time: Date | undefined) =>
  vi.waitFor(() => expect(phone.scheduled[0]).toEqual(time));

beforeEach(async () => {
  vi.useFakeTimers({ now: at('2027-03-10 09:00'), toFake: ['Date'] });
  phone.allowed = true;
  await saveSettings({ onboardingDone: true, reminderTime: null });
  await resetProgress();
  stop = startUpkeep();
  await saveSettings({ reminderTime: '19:30' });
  await expectNextReminder(at('2027-03-10 19:30'));
});
afterEach(() => {
  stop();
  vi.useRealTimers();
});

it('skips the reminder of a finished day, and brings it back after a reset', async () => {
  await new App(databases, currentLearner()).playPlan(new Date());
  await refreshToday();
  await expectNextReminder(at('2027-03-11 19:30'));
  await resetProgress();
  await expectNextReminder(at('2027-03-10 19:30'));
});

it('cancels every reminder when the toggle goes off', async () => {
  await saveSettings({ reminderTime: null });
  await expectNextReminder(undefined);
});

it('turns the toggle off, with its note, when permission was withdrawn in the meantime', async () => {
  phone.allowed = false;
  phone.comeBack(true);
  await vi.waitFor(() => expect(useSettings.getState().reminderTime).toBeNull());
  expect(useReminderPermission.getState().denied).toBe(true);
  expect(await askForReminders()).toBe(false);
  phone.allowed = true;
  expect(await askForReminders()).toBe(true);
  expect(useReminderPermission.getState().denied).toBe(false);
});
