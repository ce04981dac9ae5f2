import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsCompactWindow, type ArtKey } from '../../theme';
import { ArtTile } from './Art';
import { Button, type ButtonProps } from './Button';
import { FittedText } from './FittedText';
import { Text } from './Text';

interface EmptyStateProps {
  art: ArtKey;
  title: string;
  message?: string;
  action?: ButtonProps;
  /** Shown below `action`. */
  children?: ReactNode;
  /** "compact" is for an empty section of a screen that has other content. */
  size?: 'regular' | 'compact';
  className?: string;
}

export function EmptyState({
  art,
  title,
  message,
  action,
  children,
  size = 'regular',
  className,
}: EmptyStateProps): ReactElement {
  const isCompact = size === 'compact';
  const isSmall = useIsCompactWindow() || isCompact;

  return (
    <View
      className={cn(
        'items-center justify-center gap-1 px-4',
        isSmall ? 'py-5' : 'py-10',
        !isCompact && 'grow',
        className,
      )}
    >
      <ArtTile name={art} size={isSmall ? 84 : 132} shape="circle" />
      <FittedText role="heading" variant={isCompact ? 'rowTitle' : 'heading'} className="mt-2.5 text-center">
        {title}
      </FittedText>
      {message ? <Text className="w-full max-w-80 text-center text-muted">{message}</Text> : null}
      {action && (
        <View className="mt-4 min-w-52 max-w-full gap-1">
          <Button {...action} />
          {children}
        </View>
      )}
    </View>
  );
}

interface ErrorStateProps extends Partial<Pick<EmptyStateProps, 'title' | 'message' | 'size' | 'className'>> {
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({ title, message, onRetry, isRetrying, ...props }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  // A screen with other content has its own primary action.
  const variant = props.size === 'compact' ? 'secondary' : 'primary';

  return (
    <EmptyState
      art="rain"
      title={title ?? t('ui.errorTitle')}
      message={message ?? t('ui.errorMessage')}
      action={{ label: t('common.retry'), icon: 'refresh', variant, onPress: onRetry, busy: isRetrying }}
      {...props}
    />
  );
}
