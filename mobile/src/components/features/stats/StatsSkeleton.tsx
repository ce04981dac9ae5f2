import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Skeleton, SkeletonGroup } from '../../ui';

const BAR_HEIGHTS = [48, 72, 60, 96, 80, 104, 88];

function ChartSkeleton(): ReactElement {
  return (
    <Card className="gap-2 p-3.5">
      <Skeleton className="h-3.5 w-28" />
      <Skeleton className="h-7 w-16" />
      <View className="mt-3 flex-row items-end gap-3">
        {BAR_HEIGHTS.map((height) => (
          <View key={height} className="flex-1" style={{ height }}>
            <Skeleton className="flex-1 rounded-lg" />
          </View>
        ))}
      </View>
    </Card>
  );
}

export function StatsSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <ChartSkeleton />
      <ChartSkeleton />
    </SkeletonGroup>
  );
}
