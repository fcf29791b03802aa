import { create } from 'zustand';

import { NewerFormat } from '@/services/database/migrations';
import { loadFonts } from '@/services/fonts';

import { databases } from './databases';
import { loadEntitlement } from './entitlement';
import { loadSettings } from './settings';
import { refreshToday } from './today';

export type LaunchFailure = 'otherTab' | 'newerFormat' | 'unreadable';

export const useLaunch = create<{ phase: 'starting' | 'opening' | 'ready' | LaunchFailure }>(() => ({
  phase: 'starting',
}));

function failureOf(error: unknown): LaunchFailure {
  if (error instanceof NewerFormat) return 'newerFormat';
  // The browser's name for a file that another tab holds.
  return String(error).includes('NoModificationAllowedError') ? 'otherTab' : 'unreadable';
}

async function openProgress(): Promise<'ready'> {
  await databases();
  await Promise.all([loadSettings(), loadEntitlement()]);
  await refreshToday();
  return 'ready';
}

export async function launch(): Promise<void> {
  const outcome = openProgress().catch(failureOf);
  // The system font is a better fallback than no app.
  await loadFonts().catch(() => undefined);
  useLaunch.setState({ phase: 'opening' });
  useLaunch.setState({ phase: await outcome });
}
