import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE, useFontScale } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const tones = {
  neutral: { background: 'bg-input', text: 'text-muted', icon: 'muted' },
  success: { background: 'bg-success-soft', text: 'text-success', icon: 'success' },
  error: { background: 'bg-error-soft', text: 'text-error', icon: 'error' },
  pending: { background: 'bg-pending-soft', text: 'text-pending', icon: 'pending' },
  warning: { background: 'bg-tint-yellow', text: 'text-star', icon: 'star' },
  accent: { background: 'bg-primary-soft', text: 'text-accent', icon: 'accent' },
} as const;

export type BadgeTone = keyof typeof tones;

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  icon?: IconName;
  className?: string;
}

export function Badge({ label, tone = 'neutral', icon, className }: BadgeProps): ReactElement {
  const appearance = tones[tone];
  const fontScale = useFontScale(MAX_CONTROL_FONT_SCALE);

  return (
    <View
      className={cn(
        'max-w-full flex-row items-center gap-1 self-start rounded-xl px-2 py-[3px]',
        appearance.background,
        className,
      )}
    >
      {icon && <Icon name={icon} size={14 * fontScale} color={appearance.icon} />}
      <Text variant="small" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} className={cn('shrink', appearance.text)}>
        {label}
      </Text>
    </View>
  );
}
