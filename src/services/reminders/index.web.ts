import type { ReminderMessage, ScheduleResult } from './types';

/** A browser can't show a notification at a set time once the page is closed. */
export const REMINDERS_SUPPORTED: boolean = false;

export function requestReminderPermission(): Promise<boolean> {
  return Promise.resolve(false);
}

export function scheduleReminders(
  times: readonly Date[],
  _message: ReminderMessage,
): Promise<ScheduleResult> {
  return Promise.resolve(times.length === 0 ? 'scheduled' : 'denied');
}
