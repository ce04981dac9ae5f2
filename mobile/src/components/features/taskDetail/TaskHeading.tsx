import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Instance } from '../../../types';
import { FittedText, Text } from '../../ui';

const LONG_TITLE_LENGTH = 36;

export function TaskHeading({ instance, isCompact }: { instance: Instance; isCompact: boolean }): ReactElement {
  return (
    <View className="gap-1">
      <FittedText
        role="heading"
        variant={isCompact || instance.title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}
        className="text-center"
      >
        {instance.title}
      </FittedText>
      {instance.description ? <Text className="px-6 text-center text-muted">{instance.description}</Text> : null}
    </View>
  );
}
