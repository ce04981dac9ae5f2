import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsNarrowLayout } from '../../theme';
import { FittedText, StarCount, Text } from '../ui';

interface SummaryRowProps {
  /** An ArtTile or an Avatar. */
  leading: ReactElement;
  title: string;
  caption?: string;
  starCount: number;
  badges?: ReactNode;
}

/** A task, submission or reward with its stars. In a narrow layout, only the title stays beside the picture. */
export function SummaryRow({ leading, title, caption, starCount, badges }: SummaryRowProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const captionText = caption && <Text variant="caption">{caption}</Text>;
  const badgeRow = badges && <View className="flex-row flex-wrap gap-1">{badges}</View>;

  if (isNarrow) {
    return (
      <View className="gap-2">
        <View className="flex-row items-center gap-2.5">
          {leading}
          <FittedText variant="rowTitle" className="min-w-0 flex-1">
            {title}
          </FittedText>
        </View>
        <View className="flex-row items-start gap-2">
          <View className="flex-1 self-center">{captionText ?? badgeRow}</View>
          <StarCount count={starCount} size="small" />
        </View>
        {captionText && badgeRow}
      </View>
    );
  }
  return (
    <View className="flex-row items-center gap-3">
      {leading}
      <View className="flex-1 gap-1.5">
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <FittedText variant="rowTitle">{title}</FittedText>
            {captionText}
          </View>
          <StarCount count={starCount} />
        </View>
        {badgeRow}
      </View>
    </View>
  );
}
