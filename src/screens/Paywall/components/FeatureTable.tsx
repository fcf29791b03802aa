import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Caption, Label } from '@/components/common/Label';
import { layout } from '@/components/common/layout';
import { strings } from '@/constants/strings';
import { color, space, tone } from '@/constants/theme';
import { PREMIUM_FEATURES } from '@/rules/premium';
import { FREE_PHRASES_PER_CATEGORY, PHRASES_PER_CATEGORY } from '@/types/content';

type Amount = boolean | number;
type Line = readonly [name: string, free: Amount, premium: Amount];

const text = strings.premium;
const LINES: readonly Line[] = [
  [text.alwaysFree, true, true],
  ...PREMIUM_FEATURES.map((feature): Line =>
    feature === 'allSentences'
      ? [text.allSentences, FREE_PHRASES_PER_CATEGORY, PHRASES_PER_CATEGORY]
      : [strings.drills[feature].name, false, true],
  ),
];

function spoken(amount: Amount): string {
  return typeof amount === 'number' ? String(amount) : amount ? text.included : text.notIncluded;
}

function Cell({ amount }: { amount: Amount }): ReactElement {
  return (
    <View style={[layout.center, styles.cell]}>
      {typeof amount === 'number' ? (
        <Label weight="bold">{amount}</Label>
      ) : (
        <Icon
          name={amount ? 'checkmark-circle' : 'remove'}
          size={22}
          color={amount ? tone.correct.text : color.disabled}
        />
      )}
    </View>
  );
}

export function FeatureTable(): ReactElement {
  const { free, premium } = text.columns;
  return (
    <View style={[layout.card, styles.table]}>
      <View aria-hidden style={[styles.line, styles.head]}>
        {[free, premium].map((name) => (
          <Caption
            key={name}
            size={12}
            weight="bold"
            centered
            maxFontSizeMultiplier={1.1}
            style={styles.cell}
          >
            {name}
          </Caption>
        ))}
      </View>
      {LINES.map(([name, inFree, inPremium]) => (
        <View
          key={name}
          accessible
          role="group"
          aria-label={`${name}. ${free}: ${spoken(inFree)}. ${premium}: ${spoken(inPremium)}.`}
          style={[styles.line, layout.topHairline]}
        >
          <Label size={14} weight="semibold" style={layout.fill}>
            {name}
          </Label>
          <Cell amount={inFree} />
          <Cell amount={inPremium} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: 0, paddingVertical: space.xxs },
  line: { flexDirection: 'row', alignItems: 'center', paddingVertical: 6 },
  head: { justifyContent: 'flex-end' },
  cell: { width: 58 },
});
