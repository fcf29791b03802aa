import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { color, radius, space } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Caption, Label } from './Label';
import { layout } from './layout';
import { Tappable } from './Tappable';

export function Group({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      {title && (
        <Caption role="heading" size={12} weight="bold" style={styles.title}>
          {title}
        </Caption>
      )}
      <View style={styles.group}>
        {Children.toArray(children).map((child, index) => (
          <View key={index} style={index > 0 && layout.topHairline}>
            {child}
          </View>
        ))}
      </View>
    </View>
  );
}

interface RowProps {
  icon: IconName;
  label: string;
  detail?: string;
  tint?: string;
  /** At the row's end. A row that can be tapped has a chevron by default. */
  accessory?: ReactNode;
  onPress?: () => void;
  /** Below the row. */
  children?: ReactNode;
}

export function Row({ icon, label, detail, tint, accessory, onPress, children }: RowProps): ReactElement {
  const line = (
    <View style={layout.row}>
      <Icon name={icon} color={tint} />
      <View style={layout.fill}>
        <Label weight="semibold" color={tint}>
          {label}
        </Label>
        {detail && <Caption>{detail}</Caption>}
      </View>
      {accessory ?? (onPress && <Icon name="chevron-forward" size={20} color={color.textSoft} />)}
    </View>
  );
  return onPress ? (
    <Tappable onPress={onPress} style={styles.row}>
      {line}
    </Tappable>
  ) : (
    <View style={styles.row}>
      {line}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.xs },
  title: { textTransform: 'uppercase', letterSpacing: 0.6, marginLeft: space.xxs, marginTop: space.xxs },
  group: { backgroundColor: color.card, borderRadius: radius.row, borderWidth: 1, borderColor: color.border },
  row: { paddingHorizontal: space.m, paddingVertical: 14, gap: space.s },
});
