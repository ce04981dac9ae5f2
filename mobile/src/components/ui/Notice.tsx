import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { useIsNarrowLayout } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const tones = {
  info: { frame: 'border-info-border bg-info-soft', icon: 'information-circle', color: 'accent' },
  error: { frame: 'border-error-border bg-error-soft', icon: 'alert-circle', color: 'error' },
  success: { frame: 'border-border bg-success-soft', icon: 'checkmark-circle', color: 'success' },
  neutral: { frame: 'border-border bg-card', icon: 'information-circle-outline', color: 'muted' },
} as const;

type NoticeTone = keyof typeof tones;

interface NoticeProps {
  message: string;
  title?: string;
  tone?: NoticeTone;
  icon?: IconName;
  /** A TextButton at the right, or below the message in a narrow layout. */
  action?: ReactNode;
  className?: string;
}

export function Notice({ message, title, tone = 'info', icon, action, className }: NoticeProps): ReactElement {
  const appearance = tones[tone];
  const isError = tone === 'error';
  const isNarrow = useIsNarrowLayout();

  useEffect(() => {
    if (isError) AccessibilityInfo.announceForAccessibility(message);
  }, [isError, message]);

  return (
    <View className={cn('flex-row items-center gap-2 rounded-tile border px-3.5', appearance.frame, className)}>
      <Icon name={icon ?? appearance.icon} color={appearance.color} />
      <View className={cn('flex-1', isNarrow ? 'items-start' : 'flex-row items-center gap-2')}>
        <View
          accessible
          role={isError ? 'alert' : 'status'}
          className={cn('py-[11px]', isNarrow ? 'w-full' : 'flex-1')}
        >
          {title ? <Text variant="label">{title}</Text> : null}
          <Text className={cn('text-[14px] leading-[20px]', tone === 'neutral' && 'text-muted')}>{message}</Text>
        </View>
        {action && <View className={cn(isNarrow && '-mt-3 max-w-full')}>{action}</View>}
      </View>
    </View>
  );
}
