import { create } from 'zustand';

import { now } from '@/services/clock';
import { eraseProgress } from '@/services/database/progress';
import { loadToday, type Today } from '@/services/study/today';
import type { Day, Settings } from '@/types/progress';

import { databases } from './databases';
import { currentLearner, saveSettings, useSettings } from './settings';

interface TodayState {
  today: Today | null;
  failed: boolean;
}

export const useToday = create<TodayState>(() => ({ today: null, failed: false }));

export function finishedDay({ today }: TodayState): Day | null {
  return today?.plan.completedAt ? today.plan.date : null;
}

/** Builds the day's plan if there is none yet. */
export async function refreshToday(): Promise<void> {
  if (!useSettings.getState().onboardingDone) return;
  try {
    useToday.setState({ today: await loadToday(await databases(), currentLearner(), now()), failed: false });
  } catch {
    useToday.setState({ failed: true });
  }
}

/** Today's plan is fixed first, so that the change applies from the next one. */
export async function changeFromTomorrow(
  change: Partial<Pick<Settings, 'level' | 'dailyCount'>>,
): Promise<void> {
  await refreshToday();
  await saveSettings(change);
}

export async function resetProgress(): Promise<void> {
  const { progress } = await databases();
  await progress(eraseProgress);
  await refreshToday();
}
