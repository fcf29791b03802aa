import { create } from 'zustand';

import { strings } from '@/constants/strings';
import { reminderTimes } from '@/rules/reminders';
import { now } from '@/services/clock';
import { requestReminderPermission, scheduleReminders } from '@/services/reminders';

import { saveSettings, useSettings } from './settings';
import { finishedDay, useToday } from './today';

export const useReminderPermission = create<{ denied: boolean }>(() => ({ denied: false }));

export async function askForReminders(): Promise<boolean> {
  const granted = await requestReminderPermission().catch(() => false);
  useReminderPermission.setState({ denied: !granted });
  return granted;
}

export async function syncReminders(): Promise<void> {
  const times = reminderTimes(useSettings.getState().reminderTime, finishedDay(useToday.getState()), now());
  if ((await scheduleReminders(times, strings.reminder.notification)) === 'scheduled') return;
  useReminderPermission.setState({ denied: true });
  await saveSettings({ reminderTime: null });
}
