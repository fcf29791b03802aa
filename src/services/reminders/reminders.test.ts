import type { DateTriggerInput, NotificationContentInput } from 'expo-notifications';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

/* eslint-disable import/no-duplicates -- the linter resolves both names to the browser's file */
import * as phoneReminders from './index';
import * as webReminders from './index.web';

interface Permission {
  granted: boolean;
  canAskAgain: boolean;
  status: 'granted' | 'denied' | 'undetermined';
}
interface Channel {
  name: string;
  importance: number;
}
interface Reminder {
  content: NotificationContentInput;
  trigger: DateTriggerInput;
}
interface Device {
  platform: 'ios' | 'android';
  permission: Permission;
  answer: Permission;
  prompts: number;
  channels: Map<string, Channel>;
  scheduled: Reminder[];
  schedulingFails: boolean;
}

const GRANTED: Permission = { granted: true, canAskAgain: true, status: 'granted' };
const REFUSED: Permission = { granted: false, canAskAgain: false, status: 'denied' };
const NOW = new Date(2027, 2, 14, 9);
const MESSAGE = { title: 'Time to study', body: 'Your plan is ready.', channelName: 'Daily reminder' };
const { requestReminderPermission, scheduleReminders } = phoneReminders;

let device: Device;

vi.mock('react-native', () => ({
  Platform: {
    get OS(): string {
      return device.platform;
    },
  },
}));

// The push-token functions are absent, so using one fails a test.
vi.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: async (): Promise<Permission> => device.permission,
  async requestPermissionsAsync(): Promise<Permission> {
    device.prompts += 1;
    await pause(5_000);
    device.permission = device.answer;
    return device.permission;
  },
  getNotificationChannelAsync: async (id: string): Promise<Channel | null> => device.channels.get(id) ?? null,
  setNotificationChannelAsync: async (id: string, channel: Channel): Promise<void> =>
    void device.channels.set(id, channel),
  async cancelAllScheduledNotificationsAsync(): Promise<void> {
    await pause(10);
    device.scheduled = [];
  },
  async scheduleNotificationAsync(reminder: Reminder): Promise<void> {
    await pause(10);
    const passed = Math.floor(Number(reminder.trigger.date) / 1000) * 1000 <= Date.now();
    if (device.schedulingFails || (passed && device.platform === 'ios'))
      throw new Error('Failed to schedule.');
    if (!passed) device.scheduled.push(reminder);
  },
}));

function pause(ms: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, ms));
}

async function settle<Result>(call: Promise<Result>): Promise<Result> {
  const [result] = await Promise.all([call, vi.runAllTimersAsync()]);
  return result;
}

function evenings(...days: number[]): Date[] {
  return days.map((day) => new Date(2027, 2, day, 19));
}

function scheduledTimes(): (Date | number)[] {
  return device.scheduled.map(({ trigger }) => trigger.date);
}

afterEach(() => {
  vi.useRealTimers();
});

describe.each(['ios', 'android'] as const)('reminders on %s', (platform) => {
  // Android 13 reports 'denied' before it has ever asked.
  const notAsked: Permission = {
    granted: false,
    canAskAgain: true,
    status: platform === 'ios' ? 'undetermined' : 'denied',
  };

  beforeEach(() => {
    vi.useFakeTimers({ now: NOW });
    device = {
      platform,
      permission: GRANTED,
      answer: GRANTED,
      prompts: 0,
      channels: new Map(),
      scheduled: [],
      schedulingFails: false,
    };
  });

  it.each([
    ['allowed at the prompt', notAsked, GRANTED, true, 1],
    ['refused at the prompt', notAsked, REFUSED, false, 1],
    ['allowed before', GRANTED, REFUSED, true, 0],
    ['refused for good', REFUSED, GRANTED, false, 0],
  ])('reports a permission %s', async (_, permission, answer, allowed, prompts) => {
    Object.assign(device, { permission, answer });
    expect(await settle(requestReminderPermission())).toBe(allowed);
    expect(device.prompts).toBe(prompts);
  });

  it('replaces the earlier reminders', async () => {
    await settle(scheduleReminders(evenings(14, 15), MESSAGE));
    expect(await settle(scheduleReminders(evenings(15, 16), MESSAGE))).toBe('scheduled');
    expect(scheduledTimes()).toEqual(evenings(15, 16));
    expect(device.scheduled[0]?.content).toMatchObject({ title: MESSAGE.title, body: MESSAGE.body });
  });

  it('cancels them for an empty list, even without permission', async () => {
    await settle(scheduleReminders(evenings(14), MESSAGE));
    device.permission = REFUSED;
    expect(await settle(scheduleReminders([], MESSAGE))).toBe('scheduled');
    expect(device.scheduled).toEqual([]);
  });

  it('says denied and cancels them, with no prompt, once permission is withdrawn', async () => {
    await settle(scheduleReminders(evenings(14), MESSAGE));
    device.permission = notAsked;
    expect(await settle(scheduleReminders(evenings(15), MESSAGE))).toBe('denied');
    expect(device).toMatchObject({ scheduled: [], prompts: 0 });
  });

  it('skips a time that has passed or is about to', async () => {
    const times = [...evenings(13), new Date(NOW.getTime() + 500), ...evenings(14)];
    await settle(scheduleReminders(times, MESSAGE));
    expect(scheduledTimes()).toEqual(evenings(14));
  });

  it('ends with the last of several overlapping calls', async () => {
    const lists = [evenings(14, 15, 16, 17), [], evenings(20, 21)];
    await settle(Promise.all(lists.map((times) => scheduleReminders(times, MESSAGE))));
    expect(scheduledTimes()).toEqual(evenings(20, 21));
  });

  it('waits for an open prompt before scheduling', async () => {
    device.permission = notAsked;
    const calls = Promise.all([requestReminderPermission(), scheduleReminders(evenings(14), MESSAGE)]);
    expect(await settle(calls)).toEqual([true, 'scheduled']);
  });

  it('passes a failure on, and works again afterwards', async () => {
    device.schedulingFails = true;
    await expect(settle(scheduleReminders(evenings(14), MESSAGE))).rejects.toThrow();
    device.schedulingFails = false;
    expect(await settle(scheduleReminders(evenings(14), MESSAGE))).toBe('scheduled');
  });

  if (platform === 'android') {
    it('posts to a named channel, and says denied once that is switched off', async () => {
      await settle(scheduleReminders(evenings(14), MESSAGE));
      const channelId = device.scheduled[0]?.trigger.channelId ?? '';
      expect(device.channels.get(channelId)?.name).toBe(MESSAGE.channelName);

      device.channels.set(channelId, { name: MESSAGE.channelName, importance: 2 });
      expect(await settle(scheduleReminders(evenings(14), MESSAGE))).toBe('denied');
      expect(await settle(requestReminderPermission())).toBe(false);
    });

    it("says denied when the permission is held but the app's notifications are off", async () => {
      device.permission = { ...GRANTED, status: 'denied' };
      expect(await settle(scheduleReminders(evenings(14), MESSAGE))).toBe('denied');
    });
  }
});

describe('reminders in a browser', () => {
  it('have the same exports and are never allowed', async () => {
    expect(Object.keys(webReminders).sort()).toEqual(Object.keys(phoneReminders).sort());
    expect([phoneReminders.REMINDERS_SUPPORTED, webReminders.REMINDERS_SUPPORTED]).toEqual([true, false]);
    expect(await webReminders.requestReminderPermission()).toBe(false);
    expect(await webReminders.scheduleReminders(evenings(14), MESSAGE)).toBe('denied');
    expect(await webReminders.scheduleReminders([], MESSAGE)).toBe('scheduled');
  });
});
