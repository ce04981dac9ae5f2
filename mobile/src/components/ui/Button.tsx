import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE, useThemeColors, type ColorToken } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

const appearances = {
  primary: { face: 'bg-primary', edge: 'bg-primary-edge', content: 'on-primary' },
  secondary: { face: 'border border-border bg-card', edge: 'bg-secondary-edge', content: 'foreground' },
  success: { face: 'bg-success-fill', edge: 'bg-success-edge', content: 'on-fill' },
  danger: { face: 'bg-error-fill', edge: 'bg-error-edge', content: 'on-fill' },
  /** Gold in both themes, because the dark theme's primary color disappears on the hero gradient. */
  hero: { face: 'bg-gold', edge: 'bg-gold-edge', content: 'on-gold' },
  disabled: { face: 'bg-input', edge: 'bg-transparent', content: 'muted' },
} satisfies Record<string, { face: string; edge: string; content: ColorToken }>;

const sizes = {
  regular: { face: 'min-h-[50px] px-4', radius: 'rounded-button', text: 'text-[17px] leading-[23px]', icon: 22 },
  compact: { face: 'min-h-[40px] px-3', radius: 'rounded-field', text: 'text-[15px] leading-[21px]', icon: 18 },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof appearances, 'disabled'>;
  size?: keyof typeof sizes;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  'aria-label'?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  disabled = false,
  busy = false,
  'aria-label': accessibleLabel = label,
  className,
}: ButtonProps): ReactElement {
  const appearance = appearances[disabled ? 'disabled' : variant];
  const metrics = sizes[size];
  const contentColor = useThemeColors()[appearance.content];

  return (
    <Pressable
      aria-label={accessibleLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={cn('max-w-full active:opacity-100', className)}
    >
      {({ pressed }) => (
        <>
          <View className={cn('absolute inset-x-0 bottom-0 top-1', metrics.radius, appearance.edge)} />
          <View
            className={cn(
              'grow flex-row items-center justify-center gap-2 py-1.5',
              metrics.face,
              metrics.radius,
              appearance.face,
              pressed ? 'mt-1' : 'mb-1',
            )}
          >
            {busy && <ActivityIndicator aria-hidden color={contentColor} />}
            {!busy && icon && <Icon name={icon} size={metrics.icon} color={appearance.content} />}
            <Text
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              className={cn('shrink text-center font-black', metrics.text)}
              style={{ color: contentColor }}
            >
              {label}
            </Text>
          </View>
        </>
      )}
    </Pressable>
  );
}
