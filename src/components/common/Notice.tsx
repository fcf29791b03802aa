import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { radius, space, tone } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Label } from './Label';
import { layout } from './layout';

/** Speaks to a phone's screen reader. In a browser, role="alert" does that. */
export function useAnnouncement(text: string): void {
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
}

interface Props {
  text: string;
  look?: keyof typeof tone;
  icon?: IconName;
}

export function Notice({ text, look = 'info', icon = 'information-circle' }: Props): ReactElement {
  useAnnouncement(text);
  return (
    <View role="alert" style={[layout.row, styles.notice, { backgroundColor: tone[look].tint }]}>
      <Icon name={icon} size={20} color={tone[look].text} />
      <Label size={14} weight="semibold" color={tone[look].text}>
        {text}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.xs, borderRadius: radius.row, paddingHorizontal: space.s, paddingVertical: space.xs },
});
