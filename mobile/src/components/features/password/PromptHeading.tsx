import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FittedText, Text } from '../../ui';

export function PromptHeading({ title, message }: { title: string; message?: string }): ReactElement {
  return (
    <View className="gap-1">
      <View className="px-6">
        <FittedText role="heading" variant="heading" numberOfLines={3} className="text-center">
          {title}
        </FittedText>
      </View>
      {message ? <Text className="text-center text-muted">{message}</Text> : null}
    </View>
  );
}
