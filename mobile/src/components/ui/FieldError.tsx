import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

/** Shows and announces a validation error next to its control. Renders nothing without a `message`. */
export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View accessible role="alert" className="flex-row items-center gap-1 px-1">
      <Icon name="alert-circle" size={16} color="error" />
      <Text variant="caption" className="shrink font-bold text-error">
        {message}
      </Text>
    </View>
  );
}
