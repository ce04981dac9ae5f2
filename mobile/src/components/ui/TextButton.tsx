import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { MAX_CONTROL_FONT_SCALE, useThemeColors, type ColorToken } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorToken;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  'aria-label'?: string;
  className?: string;
}

export function TextButton({
  label,
  onPress,
  color = 'accent',
  icon,
  disabled = false,
  busy = false,
  'aria-label': accessibleLabel = label,
  className,
}: TextButtonProps): ReactElement {
  const contentToken = disabled ? 'muted' : color;
  const contentColor = useThemeColors()[contentToken];

  return (
    <Pressable
      aria-label={accessibleLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={cn('min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5', className)}
    >
      {busy && <ActivityIndicator aria-hidden color={contentColor} />}
      {!busy && icon && <Icon name={icon} size={18} color={contentToken} />}
      <Text
        variant="label"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        className="shrink text-center"
        style={{ color: contentColor }}
      >
        {label}
      </Text>
    </Pressable>
  );
}
