import { createToastHook } from '@gluestack-ui/core/toast/creator';
import { useCallback, type ReactElement } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';

import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

const DURATION_MS = 4000;
const MAX_WIDTH = 480;
const SCREEN_MARGIN = 16;

const tones = {
  success: { background: 'bg-success-fill', icon: 'checkmark-circle' },
  error: { background: 'bg-error-fill', icon: 'alert-circle' },
  info: { background: 'bg-hero-middle', icon: 'information-circle' },
} as const;

export type ToastTone = keyof typeof tones;

interface ToastProps {
  message: string;
  tone: ToastTone;
  onDismiss: () => void;
}

function Toast({ message, tone, onDismiss }: ToastProps): ReactElement {
  const { width } = useWindowDimensions();

  return (
    <Pressable
      onPress={onDismiss}
      role="alert"
      className={`pointer-events-auto mt-2 flex-row items-center gap-2.5 rounded-button px-4 py-3.5 ${tones[tone].background}`}
      style={{ width: Math.min(width - 2 * SCREEN_MARGIN, MAX_WIDTH) }}
    >
      <Icon name={tones[tone].icon} size={22} color="on-fill" />
      <Text variant="label" className="flex-1 text-on-fill">
        {message}
      </Text>
    </Pressable>
  );
}

const useToastQueue = createToastHook(View);

/** Returns a function that shows `message` at the top of the screen, replacing the previous toast. */
export function useToast(): (message: string, tone?: ToastTone) => void {
  const { show, closeAll } = useToastQueue();

  return useCallback(
    (message, tone = 'success') => {
      closeAll();
      show({
        placement: 'top',
        duration: DURATION_MS,
        render: () => <Toast message={message} tone={tone} onDismiss={closeAll} />,
      });
      AccessibilityInfo.announceForAccessibility(message);
    },
    [show, closeAll],
  );
}
