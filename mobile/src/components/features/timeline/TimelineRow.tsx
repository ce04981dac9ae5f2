import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ArtKey } from '../../../theme';
import { ArtTile, Text } from '../../ui';

interface TimelineRowProps {
  art: ArtKey;
  title: ReactNode;
  /** Joined into one caption; missing values are left out. */
  details: (string | undefined)[];
  trailing?: ReactNode;
  /** Shown below the caption. */
  children?: ReactNode;
}

export function joinDetails(details: (string | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function TimelineRow({ art, title, details, trailing, children }: TimelineRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3 py-3">
      <ArtTile name={art} size={44} />
      {/* A large amount or large text wraps to its own line instead of squeezing the title. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View className="shrink grow basis-[120px]">
          {title}
          <Text variant="caption">{joinDetails(details)}</Text>
          {children}
        </View>
        {trailing && <View className="ml-auto items-end">{trailing}</View>}
      </View>
    </View>
  );
}
