import type { ReactElement } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { strings } from '@/constants/strings';
import { color, space } from '@/constants/theme';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Heading, Label } from './Label';
import { layout } from './layout';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: Props): ReactElement {
  return (
    <ScrollView contentContainerStyle={[layout.center, styles.empty]} keyboardShouldPersistTaps="handled">
      <Icon name={icon} size={80} color={color.blue200} />
      <Heading centered>{title}</Heading>
      <Label color={color.textSoft} centered>
        {message}
      </Label>
      {action && <Button {...action} style={styles.action} />}
    </ScrollView>
  );
}

/** Stands in for stored data that is on its way or could not be read. */
export function Waiting({ failed, retry }: { failed?: boolean; retry?: () => void }): ReactElement {
  if (failed && retry) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        {...strings.loadFailed}
        action={{ label: strings.tryAgain, onPress: retry }}
      />
    );
  }
  return (
    <View style={[layout.fill, layout.center]}>
      <ActivityIndicator color={color.blue200} aria-label={strings.loading} />
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, gap: space.s, padding: space.l },
  action: { marginTop: space.s, minWidth: 200 },
});
