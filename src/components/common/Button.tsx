import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { color, radius, space, tone, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Label } from './Label';
import { sharedStyle } from './sharedStyle';
import { Tappable, type TappableProps } from './Tappable';

const LOOKS = {
  primary: { text: color.card, border: color.blue700, tint: color.blue700 },
  outline: { text: color.blue800, border: color.blue200, tint: color.card },
  onBlue: { text: color.blue800, border: color.card, tint: color.card },
  plain: { text: color.blue800, border: 'transparent', tint: 'transparent' },
  danger: { text: color.card, border: tone.wrong.text, tint: tone.wrong.text },
  ...tone,
} satisfies Record<string, Tone>;

const surface = sharedStyle((backgroundColor: string, borderColor: string) => ({
  backgroundColor,
  borderColor,
}));

export type ButtonLook = keyof typeof LOOKS;

interface Props extends TappableProps {
  label: string;
  look?: ButtonLook;
  icon?: IconName;
  compact?: boolean;
}

export function Button({ label, look = 'primary', icon, compact, style, ...rest }: Props): ReactElement {
  const { text, border, tint } = rest.disabled && look !== 'plain' ? tone.quiet : LOOKS[look];
  const small = compact || look === 'plain';
  return (
    <Tappable {...rest} style={[styles.button, !small && styles.large, surface(tint, border), style]}>
      {icon && <Icon name={icon} size={20} color={text} />}
      <Label size={small ? 16 : 18} weight="bold" color={text} centered>
        {label}
      </Label>
    </Tappable>
  );
}

export const IconButton = memo(function IconButton({
  icon,
  style,
  ...rest
}: TappableProps & { icon: IconName; 'aria-label': string }): ReactElement {
  return (
    <Tappable {...rest} style={[styles.square, style]}>
      <Icon name={icon} color={color.text} />
    </Tappable>
  );
});

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.xs,
    borderRadius: radius.full,
    borderWidth: 1.5,
  },
  large: { minHeight: 52, paddingHorizontal: space.s },
  square: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.row,
    backgroundColor: color.card,
  },
});
