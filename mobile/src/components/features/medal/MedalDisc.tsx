import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { useThemeColors, type ArtKey } from '../../../theme';
import { Art, ArtTile } from '../../ui';

const ART_RATIO = 0.62;
const RIM_RATIO = 0.05;

function Shine(): ReactElement {
  const gradientId = useId();
  const color = useThemeColors()['on-fill'];

  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={color} stopOpacity={0.75} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx="50%" cy="50%" r="50%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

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
      <Shine />
      <Art name={art} size={Math.round(size * ART_RATIO)} />
    </View>
  );
}
