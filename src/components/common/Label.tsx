import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { color as palette, font, type FontSize, type FontWeight } from '@/constants/theme';

export interface LabelProps extends TextProps {
  size?: FontSize;
  weight?: FontWeight;
  color?: string;
  centered?: boolean;
}

export function Label({
  size = 16,
  weight = 'medium',
  color = palette.text,
  centered,
  style,
  ...rest
}: LabelProps): ReactElement {
  const lineHeight = Math.round(size * (size > 22 ? 1.25 : 1.4));
  return (
    <Text
      {...rest}
      style={[
        { fontSize: size, lineHeight, fontFamily: font[weight], color, flexShrink: 1 },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}

export function Caption(props: LabelProps): ReactElement {
  return <Label size={14} color={palette.textSoft} {...props} />;
}

export function Heading(props: LabelProps): ReactElement {
  return <Label role="heading" size={24} weight="bold" {...props} />;
}
