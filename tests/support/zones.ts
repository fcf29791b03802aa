import { onTestFinished, vi } from 'vitest';

/** Puts the device in a time zone until the test ends. */
export function moveTo(zone: string): void {
  vi.stubEnv('TZ', zone);
  if (Intl.DateTimeFormat().resolvedOptions().timeZone !== zone)
    throw new Error(`Node did not move to ${zone}`);
  onTestFinished(() => void vi.unstubAllEnvs());
}
