import { dayOf } from '@/rules/days';
import { now, onForegroundChange } from '@/services/clock';

import { refreshEntitlement } from './billing';
import { checkExpiry, useEntitlement } from './entitlement';
import { syncReminders } from './reminders';
import { useSettings } from './settings';
import { finishedDay, refreshToday, useToday } from './today';

// Polling notices midnight, a new time zone and a clock that was set, all alike.
const CLOCK_CHECK_MS = 1000;

/** For work that the next return to the app repeats anyway. */
function attempt(work: () => Promise<void>): void {
  work().catch(() => undefined);
}

function watchClock(): () => void {
  let day = useToday.getState().today?.plan.date;
  let expired = false;
  const timer = setInterval(() => {
    if (day !== dayOf(now())) void refreshToday();
    day = dayOf(now());
    const expiresAt = useEntitlement.getState().entitlement?.expiresAt;
    const hasExpired = expiresAt ? expiresAt <= now() : false;
    if (hasExpired && !expired) attempt(refreshEntitlement);
    expired = hasExpired;
    checkExpiry();
  }, CLOCK_CHECK_MS);
  return () => clearInterval(timer);
}

/** Keeps the day, the reminders and the entitlement current while the app runs. Study never waits for it. */
export function startUpkeep(): () => void {
  attempt(syncReminders);
  attempt(refreshEntitlement);
  const stops = [
    watchClock(),
    onForegroundChange((inForeground) => {
      if (!inForeground) return;
      checkExpiry();
      attempt(refreshEntitlement);
      attempt(() => refreshToday().then(syncReminders));
    }),
    useSettings.subscribe(
      (state, before) => state.reminderTime !== before.reminderTime && attempt(syncReminders),
    ),
    useToday.subscribe(
      (state, before) => finishedDay(state) !== finishedDay(before) && attempt(syncReminders),
    ),
  ];
  return () => stops.forEach((stop) => stop());
}
