import { create } from 'zustand';

import type { Learner } from '@/services/study/planner';
import { SETTINGS, readOnly, saveOnly } from '@/services/database/tables';
import type { Settings } from '@/types/progress';

import { databases } from './databases';
import { useEntitlement } from './entitlement';

export const DEFAULT_SETTINGS: Settings = {
  level: 'A1',
  dailyCount: 10,
  reminderTime: null,
  onboardingDone: false,
};

export const useSettings = create<Settings>(() => DEFAULT_SETTINGS);

export function currentLearner(): Learner {
  const { level, dailyCount } = useSettings.getState();
  return { level, dailyCount, premium: useEntitlement.getState().premium };
}

export async function loadSettings(): Promise<void> {
  const { progress } = await databases();
  useSettings.setState((await progress((sql) => readOnly(sql, SETTINGS))) ?? DEFAULT_SETTINGS);
}

export async function saveSettings(change: Partial<Settings>): Promise<void> {
  const { progress } = await databases();
  const saved = await progress(async (sql) => {
    const settings = { ...((await readOnly(sql, SETTINGS)) ?? useSettings.getState()), ...change };
    await saveOnly(sql, SETTINGS, settings);
    return settings;
  });
  useSettings.setState(saved);
}
