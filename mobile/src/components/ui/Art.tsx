import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getArt, resolveArtKey, useThemeColors, type ArtKey } from '../../theme';

interface ArtProps {
  name: ArtKey;
  size: number;
  /** Greys the picture out, as for a locked medal. */
  muted?: boolean;
}

/** Hidden from screen readers: the text next to a picture carries its meaning. */
export function Art({ name, size, muted = false }: ArtProps): ReactElement {
  const colors = useThemeColors();
  const { source } = getArt(name);

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {/* iOS has no grayscale filter, so a muted picture is a grey silhouette over a faint original. */}
      <Image source={source} alt="" style={[StyleSheet.absoluteFill, muted && styles.faint]} />
      {muted && (
        <Image source={source} alt="" tintColor={colors.locked} style={[StyleSheet.absoluteFill, styles.veil]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ faint: { opacity: 0.16 }, veil: { opacity: 0.5 } });

const ART_TO_TILE_RATIO = 0.7;

interface ArtTileProps {
  name: ArtKey;
  size?: number;
  shape?: 'square' | 'circle';
  muted?: boolean;
}

export function ArtTile({ name, size = 52, shape = 'square', muted = false }: ArtTileProps): ReactElement {
  const colors = useThemeColors();

  return (
    <View
      className={cn('items-center justify-center', shape === 'circle' ? 'rounded-full' : 'rounded-tile')}
      style={{ width: size, height: size, backgroundColor: colors[muted ? 'input' : getArt(name).tint] }}
    >
      <Art name={name} size={Math.round(size * ART_TO_TILE_RATIO)} muted={muted} />
    </View>
  );
}

interface AvatarProps {
  /** A member's `avatar` field. */
  avatar: string | null | undefined;
  size?: number;
}

export function Avatar({ avatar, size = 48 }: AvatarProps): ReactElement {
  return <ArtTile name={resolveArtKey(avatar, 'avatar')} size={size} shape="circle" />;
}
