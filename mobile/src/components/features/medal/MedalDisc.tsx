import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ArtKey } from '../../../theme';
import { Art, ArtTile } from '../../ui';

const ART_RATIO = 0.62;
const RIM_RATIO = 0.05;

interface MedalDiscProps {
  art: ArtKey;
  size: number;
  isLocked?: boolean;
}

export function MedalDisc({ art, size, isLocked = false }: MedalDiscProps): ReactElement {
  if (isLocked) return <ArtTile name={art} size={size} shape="circle" muted />;

  return (
    <View
      className="items-center justify-center rounded-full border-gold bg-gold-soft"
      style={{ width: size, height: size, borderWidth: Math.round(size * RIM_RATIO) }}
    >
      <Art name={art} size={Math.round(size * ART_RATIO)} />
    </View>
  );
}
