import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColumnCount } from '../../hooks/useColumnCount';

interface GridProps {
  minCellWidth: number;
  maxColumnCount: number;
  /** Keyed elements. One with the `grow` class is as tall as its row. */
  children: ReactElement[];
}

/** Equal columns, as many as the window and the text size allow. It is not virtualized. */
export function Grid({ minCellWidth, maxColumnCount, children }: GridProps): ReactElement {
  // Rounded down, because thirds that add up to more than 100% would wrap the last cell.
  const cellPercent = Math.floor(10_000 / useColumnCount(minCellWidth, maxColumnCount)) / 100;

  return (
    <View className="-m-[5px] flex-row flex-wrap">
      {children.map((child) => (
        <View key={child.key} className="p-[5px]" style={{ width: `${cellPercent}%` }}>
          {child}
        </View>
      ))}
    </View>
  );
}
