import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';

import type { ColorToken } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'outlined' | 'plain';
  color?: ColorToken;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color,
  disabled = false,
  className,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={cn(
        'h-11 w-11 items-center justify-center rounded-full',
        variant === 'outlined' && 'border border-border bg-card',
        disabled && 'opacity-40',
        className,
      )}
    >
      <Icon name={icon} size={22} color={color} />
    </Pressable>
  );
}
