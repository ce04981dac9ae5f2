import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useThemeColors, type ColorToken } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Hidden from screen readers: the enclosing control carries the label. */
export function Icon({ name, size = 20, color = 'foreground' }: IconProps): ReactElement {
  const colors = useThemeColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
