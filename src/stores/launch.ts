import { create } from 'zustand';

import { NewerFormat } from '@/services/database/migrations';
import { loadFonts } from '@/services/fonts';

import { databases } from './databases';
import { loadEntitlement } from './entitlement';
import { loadSettings } from './settings';
import { refreshToday } from './today';

export type LaunchFailure = 'otherTab' | 'newerFormat' | 'unreadable';

export const useLaunch = create<{ phase: 'starting' | 'ready' | LaunchFailure }>(() => ({
  phase: 'starting',
}));

function failureOf(error: unknown): LaunchFailure {
  if (error instanceof NewerFormat) return 'newerFormat';
  // The browser's name for a file that another tab holds.
  return String(error).includes('NoModificationAllowedError') ? 'otherTab' : 'unreadable';
}

export async function launch(): Promise<void> {
  const opening = databases();
  // The system font is a better fallback than no app.
  const fonts = loadFonts().catch(() => undefined);
  const phase = await opening
    .then(() => Promise.all([loadSettings(), loadEntitlement()]))
    .then(refreshToday)
    .then(() => 'ready' as const, failureOf);
  await fonts;
  useLaunch.setState({ phase });
}
