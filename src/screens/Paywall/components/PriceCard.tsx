import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Label } from '@/components/common/Label';
import { strings } from '@/constants/strings';
import { color, radius, space } from '@/constants/theme';
import type { Offering } from '@/types/billing';

export function PriceCard({ title, price, period }: Offering): ReactElement {
  return (
    <LinearGradient colors={[color.blue700, color.blue900]} style={styles.card}>
      <Label size={14} weight="semibold" color={color.card}>
        {title}
      </Label>
      <Label size={28} weight="bold" color={color.card}>
        {price}
        <Label color={color.card}>{` ${strings.premium.perPeriod(period)}`}</Label>
      </Label>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', borderRadius: radius.card, padding: space.s },
});
