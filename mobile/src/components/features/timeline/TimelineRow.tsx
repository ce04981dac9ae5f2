import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsNarrowLayout, type ArtKey } from '../../../theme';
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

/** A no-break space after a digit keeps a time such as "5:00 PM" on one line. */
export function joinDetails(details: (string | undefined)[]): string {
  return details.flatMap((detail) => (detail ? detail.replace(/(\d) /g, '$1\u00a0') : [])).join(' · ');
}

/** In a narrow layout `trailing` moves below the title, so that a long word fits. */
export function TimelineRow({ art, title, details, trailing, children }: TimelineRowProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const trailingColumn = trailing && <View className="ml-auto items-end">{trailing}</View>;

  return (
    <View className="flex-row items-center gap-3 py-3">
      <ArtTile name={art} size={44} />
      <View className="flex-1">
        {title}
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="caption" className="shrink">
            {joinDetails(details)}
          </Text>
          {isNarrow && trailingColumn}
        </View>
        {children}
      </View>
      {!isNarrow && trailingColumn}
    </View>
  );
}
