import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LegalPage } from '@/constants/legal';

import type { Drill } from './session';

export type TabName = 'Words' | 'Phrasebook' | 'Home' | 'Stats' | 'Settings';

export type Routes = {
  Onboarding: undefined;
  Tabs: { screen: TabName } | undefined;
  /** Without a drill, today's plan. */
  Session: { drill?: Drill };
  WordDetail: { wordId: string };
  Exercises: undefined;
  Category: { categoryId: string; name: string };
  SentenceSearch: undefined;
  Paywall: undefined;
  Legal: { page: LegalPage };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation takes the app's routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
