import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '../../theme';
import { FittedText, StarCount, Text } from '../ui';

const MAX_SHORT_TITLE_LENGTH = 22;

interface SummaryRowProps {
  /** An ArtTile or an Avatar. */
  leading: ReactElement;
  title: string;
  caption?: string;
  starCount: number;
  badges?: ReactNode;
}

type DetailsProps = Omit<SummaryRowProps, 'leading' | 'title'>;

function BadgeRow({ children }: { children: ReactNode }): ReactNode {
  return children && <View className="flex-row flex-wrap gap-1">{children}</View>;
}

/** Puts the stars beside the caption, or beside the badges if there is no caption. */
function DetailsWithStars({ caption, starCount, badges }: DetailsProps): ReactElement {
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          {caption ? <Text variant="caption">{caption}</Text> : <BadgeRow>{badges}</BadgeRow>}
        </View>
        <StarCount count={starCount} />
      </View>
      {caption && <BadgeRow>{badges}</BadgeRow>}
    </View>
  );
}

/** A task, submission or reward with its stars. A long or enlarged title does not share its lines with them. */
export function SummaryRow({ leading, title, ...details }: SummaryRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const titleText = <FittedText variant="rowTitle">{title}</FittedText>;

  if (hasLargeText) {
    return (
      <View className="gap-2">
        <View className="flex-row items-center gap-3">
          {leading}
          <View className="flex-1">{titleText}</View>
        </View>
        <DetailsWithStars {...details} />
      </View>
    );
  }
  return (
    <View className="flex-row items-center gap-3">
      {leading}
      {title.length > MAX_SHORT_TITLE_LENGTH ? (
        <View className="flex-1 gap-0.5">
          {titleText}
          <DetailsWithStars {...details} />
        </View>
      ) : (
        <View className="flex-1 gap-1.5">
          <View className="flex-row items-center gap-2">
            <View className="flex-1">
              {titleText}
              {details.caption && <Text variant="caption">{details.caption}</Text>}
            </View>
            <StarCount count={details.starCount} />
          </View>
          <BadgeRow>{details.badges}</BadgeRow>
        </View>
      )}
    </View>
  );
}
