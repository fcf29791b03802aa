import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/common/layout';
import { useReducedMotion } from '@/components/common/useReducedMotion';
import { useSecondPass } from '@/components/common/useSecondPass';
import { color } from '@/constants/theme';
import { useSettings } from '@/stores/settings';
import type { Routes } from '@/types/navigation';

import { loadLaterScreens, screens } from './screens';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();
const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: color.page } };
// Long enough for Home to be drawn, and far shorter than reading it.
const AFTER_FIRST_PAINT_MS = 50;

function useUpkeep(ready: boolean): void {
  useEffect(() => {
    if (!ready) return;
    let running: Promise<(() => void) | undefined> | undefined;
    const timer = setTimeout(() => {
      running = loadLaterScreens().then((later) => later?.startUpkeep());
    }, AFTER_FIRST_PAINT_MS);
    return () => {
      clearTimeout(timer);
      void running?.then((stop) => stop?.());
    };
  }, [ready]);
}

const Navigation = memo(function Navigation({ onboarding }: { onboarding: boolean }): ReactElement {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        {onboarding ? (
          <Stack.Screen name="Onboarding" component={screens.Onboarding} options={{ animation: 'none' }} />
        ) : (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            {/* The swipe back would compete with swiping a card. */}
            <Stack.Screen name="Session" component={screens.Session} options={{ gestureEnabled: false }} />
            <Stack.Screen name="WordDetail" component={screens.WordDetail} />
            <Stack.Screen name="Exercises" component={screens.Exercises} />
            <Stack.Screen name="Category" component={screens.Category} />
            <Stack.Screen name="SentenceSearch" component={screens.SentenceSearch} />
            <Stack.Screen name="Paywall" component={screens.Paywall} />
            <Stack.Screen name="Legal" component={screens.Legal} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
});

/** Until the databases are `ready`, the tabs are built unseen and in slices, so that the two waits overlap. */
export function RootStack({ ready }: { ready: boolean }): ReactElement {
  const onboarding = useSettings((settings) => ready && !settings.onboardingDone);
  const isSecondPass = useSecondPass();
  useUpkeep(ready);
  return (
    <View aria-hidden={!ready} style={[layout.fill, !ready && styles.unseen]}>
      {(isSecondPass || ready) && <Navigation onboarding={onboarding} />}
    </View>
  );
}

const styles = StyleSheet.create({ unseen: { opacity: 0, pointerEvents: 'none' } });
