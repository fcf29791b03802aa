import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { strings } from '@/constants/strings';
import { space, tone, type FontSize } from '@/constants/theme';

import { Icon } from '../common/Icon';
import { Label } from '../common/Label';
import { layout } from '../common/layout';
import { Tappable, type TappableProps } from '../common/Tappable';

interface Props extends TappableProps {
  text: string;
  size: FontSize;
  state?: 'correct' | 'wrong' | 'info';
}

export function Option({ text, size, state, style, ...rest }: Props): ReactElement {
  const judged = state === 'correct' || state === 'wrong' ? state : undefined;
  return (
    <Tappable
      testID="option"
      aria-label={judged ? `${text}, ${strings.items.optionState[judged]}` : text}
      {...rest}
      style={[
        layout.listRow,
        styles.option,
        state && { borderColor: tone[state].border, backgroundColor: tone[state].tint },
        style,
      ]}
    >
      <Label size={size} weight="semibold" style={layout.fill}>
        {text}
      </Label>
      {judged && (
        <Icon
          name={judged === 'correct' ? 'checkmark-circle' : 'close-circle'}
          size={22}
          color={tone[judged].text}
        />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: 54, paddingVertical: space.xs, gap: space.xxs, borderWidth: 1.5 },
});
