export interface ReminderMessage {
  title: string;
  body: string;
  /** What Android's notification settings call these reminders. */
  channelName: string;
}

export type ScheduleResult = 'scheduled' | 'denied';
