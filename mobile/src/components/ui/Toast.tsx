import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { createContext, useCallback, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTROL_FONT_SCALE } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const DURATION_MS = 4000;

const tones = {
  success: { background: 'bg-success-fill', icon: 'checkmark-circle' },
  error: { background: 'bg-error-fill', icon: 'alert-circle' },
  info: { background: 'bg-hero-middle', icon: 'information-circle' },
} as const;

interface ToastProps {
  message: string;
  tone: keyof typeof tones;
}

type ShowToast = (message: string, tone?: ToastProps['tone']) => void;

const ToastContext = createContext<ShowToast>(() => {});

function Toast({ message, tone }: ToastProps): ReactElement {
  const { background, icon } = tones[tone];

  return (
    <Animated.View entering={FadeInUp.duration(180)} exiting={FadeOutUp.duration(180)}>
      <View
        accessible
        role="alert"
        className={cn(
          'min-h-[62px] w-full max-w-content flex-row items-center gap-2.5 self-center rounded-button px-4 py-2.5',
          background,
        )}
      >
        <Icon name={icon} size={22} color="on-fill" />
        <Text variant="label" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} className="flex-1 text-on-fill">
          {message}
        </Text>
      </View>
    </Animated.View>
  );
}

/** Draws the current toast above `children`. Touches pass through it, because it covers the header's buttons. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<ToastProps | null>(null);
  const showToast = useCallback<ShowToast>((message, tone = 'success') => setToast({ message, tone }), []);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => setToast(null), DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      <View className="flex-1">{children}</View>
      <View pointerEvents="none" collapsable={false} className="absolute inset-x-2.5" style={{ top: insets.top }}>
        {toast && <Toast {...toast} />}
      </View>
    </ToastContext>
  );
}

/** Returns a function that shows `message` at the top of the screen, replacing the previous toast. */
export function useToast(): ShowToast {
  return useContext(ToastContext);
}
