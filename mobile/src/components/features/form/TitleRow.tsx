import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '../../../theme';

interface TitleRowProps {
  artPicker: ReactElement;
  /** The title's text field. */
  children: ReactElement;
}

/** Puts the picture beside the title field, or above it when large text needs the whole width. */
export function TitleRow({ artPicker, children }: TitleRowProps): ReactElement {
  const hasLargeText = useHasLargeText();

  return (
    <View className={hasLargeText ? 'items-center gap-2' : 'flex-row items-start gap-2'}>
      {artPicker}
      <View className={hasLargeText ? 'w-full' : 'flex-1'}>{children}</View>
    </View>
  );
}
