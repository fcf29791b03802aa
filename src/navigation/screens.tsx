import { createElement, type ComponentType, type ReactElement } from 'react';
import { create } from 'zustand';

import { Waiting } from '@/components/common/EmptyState';
import { restartApp } from '@/services/restart';
import type { ScreenProps } from '@/types/navigation';

type Later = typeof import('./laterScreens');

const useLater = create<{ loaded: Later | null; failed: boolean }>(() => ({ loaded: null, failed: false }));

export async function loadLaterScreens(): Promise<Later | null> {
  const loaded = await import('./laterScreens').catch(() => null);
  useLater.setState({ loaded, failed: loaded === null });
  return loaded;
}

/** Like React.lazy, without the 300 ms for which Suspense holds a fallback. */
function later<Props extends object>(pick: (all: Later) => ComponentType<Props>): ComponentType<Props> {
  return function LaterScreen(props: Props): ReactElement {
    const { loaded, failed } = useLater();
    return loaded ? (
      createElement(pick(loaded), props)
    ) : (
      <Waiting failed={failed} retry={() => void restartApp()} />
    );
  };
}

export const screens = {
  Onboarding: later((all) => all.OnboardingScreen),
  Session: later<ScreenProps<'Session'>>((all) => all.SessionScreen),
  Words: later((all) => all.WordsScreen),
  WordDetail: later<ScreenProps<'WordDetail'>>((all) => all.WordDetailScreen),
  Exercises: later((all) => all.ExercisesScreen),
  Phrasebook: later((all) => all.PhrasebookScreen),
  Category: later<ScreenProps<'Category'>>((all) => all.CategoryScreen),
  SentenceSearch: later((all) => all.SentenceSearchScreen),
  Stats: later((all) => all.StatsScreen),
  Settings: later((all) => all.SettingsScreen),
  Paywall: later((all) => all.PaywallScreen),
  Legal: later<ScreenProps<'Legal'>>((all) => all.LegalScreen),
};
