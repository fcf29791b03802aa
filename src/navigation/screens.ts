import type { ComponentType } from 'react';

import type { ScreenProps } from '@/types/navigation';

import { lazyScreen, type LazyScreen } from './lazyScreen';

type Later = typeof import('./laterScreens');

function later<Props extends object>(pick: (screens: Later) => ComponentType<Props>): LazyScreen<Props> {
  return lazyScreen(() => import('./laterScreens').then(pick));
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
