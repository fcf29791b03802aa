import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';

import { color as palette } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Always decoration: the control around it carries the label. */
export const Icon = memo(function Icon({ name, size = 24, color = palette.blue700 }: Props): ReactElement {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
});
