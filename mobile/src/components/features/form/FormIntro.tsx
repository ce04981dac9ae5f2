import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsCompactWindow, type ArtKey } from '../../../theme';
import { ArtTile, FittedText, Text } from '../../ui';

interface FormIntroProps {
  art?: ArtKey;
  title: string;
  message: string;
}

/** The centered picture and heading above a short form. */
export function FormIntro({ art, title, message }: FormIntroProps): ReactElement {
  const isCompact = useIsCompactWindow();

  return (
    <View className="items-center gap-1 pb-2">
      {art && !isCompact && <ArtTile name={art} size={96} shape="circle" />}
      <FittedText role="heading" variant="title" className="mt-2 text-center">
        {title}
      </FittedText>
      <Text className="w-full max-w-80 text-center text-muted">{message}</Text>
    </View>
  );
}
