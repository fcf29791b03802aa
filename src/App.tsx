import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/common/EmptyState';
import { strings } from '@/constants/strings';
import { WIDEST_COLUMN, color } from '@/constants/theme';
import { RootStack } from '@/navigation/RootStack';
import { restartApp } from '@/services/restart';
import { useLaunch } from '@/stores/launch';

function Launched(): ReactElement | null {
  const { phase } = useLaunch();
  if (phase === 'starting') return null;
  if (phase === 'opening' || phase === 'ready') return <RootStack ready={phase === 'ready'} />;
  const action = { label: strings.tryAgain, onPress: (): void => void restartApp() };
  return <EmptyState icon="alert-circle-outline" {...strings.launchFailed[phase]} action={action} />;
}

export function App(): ReactElement {
  return (
    <SafeAreaProvider style={styles.window}>
      <StatusBar style="dark" />
      <View role="main" style={styles.column}>
        <Launched />
      </View>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  window: { backgroundColor: color.border },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: WIDEST_COLUMN,
    alignSelf: 'center',
    overflow: 'hidden',
    backgroundColor: color.page,
  },
});
