import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../ui';

export function PromptHeading({ title, message }: { title: string; message?: string }): ReactElement {
  return (
    <View className="gap-1">
      <Text role="heading" variant="heading" className="px-8 text-center">
        {title}
      </Text>
      {message ? <Text className="text-center text-muted">{message}</Text> : null}
    </View>
  );
}
