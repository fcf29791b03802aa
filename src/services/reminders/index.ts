import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  getNotificationChannelAsync,
  getPermissionsAsync,
  type NotificationPermissionsStatus,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { ReminderMessage, ScheduleResult } from './types';

export const REMINDERS_SUPPORTED: boolean = true;

const CHANNEL_ID = 'daily-reminder';
// iOS rounds a date down to the second, and throws if it has passed by then.
const SHORTEST_NOTICE_MS = 2_000;

let lastTask: Promise<unknown> = Promise.resolve();

function inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
  const result = lastTask.then(task);
  lastTask = result.catch(() => undefined);
  return result;
}

async function canNotify(permission: NotificationPermissionsStatus): Promise<boolean> {
  // From Android 13, `granted` ignores the app's main notification switch; `status` reflects it.
  if (!permission.granted || permission.status === 'denied') return false;
  if (Platform.OS !== 'android') return true;
  const channel = await getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance !== AndroidImportance.NONE;
}

async function askPermission(): Promise<boolean> {
  const current = await getPermissionsAsync();
  if (current.granted || !current.canAskAgain) return canNotify(current);
  return canNotify(await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }));
}

async function replaceReminders(times: readonly Date[], message: ReminderMessage): Promise<ScheduleResult> {
  await cancelAllScheduledNotificationsAsync();
  if (times.length === 0) return 'scheduled';
  if (!(await canNotify(await getPermissionsAsync()))) return 'denied';

  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(CHANNEL_ID, {
      name: message.channelName,
      importance: AndroidImportance.DEFAULT,
    });
  }
  for (const date of times) {
    if (date.getTime() - Date.now() < SHORTEST_NOTICE_MS) continue;
    await scheduleNotificationAsync({
      content: { title: message.title, body: message.body, sound: true },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
    });
  }
  return 'scheduled';
}

/** Shows the system's prompt if it still can. True when reminders can be shown. */
export function requestReminderPermission(): Promise<boolean> {
  // In turn with scheduling, which would otherwise read an unanswered prompt as a refusal.
  return inTurn(askPermission);
}

/** Replaces every scheduled reminder; no times cancels them. Never prompts. */
export function scheduleReminders(times: readonly Date[], message: ReminderMessage): Promise<ScheduleResult> {
  return inTurn(() => replaceReminders(times, message));
}
