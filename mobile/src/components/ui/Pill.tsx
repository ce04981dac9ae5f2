import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_BAR_FONT_SCALE, type ArtKey } from '../../theme';
import { Art } from './Art';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface PillProps {
  label: string;
  art?: ArtKey;
  isArtMuted?: boolean;
  /** "star" styles `label` as a star balance. */
  tone?: 'neutral' | 'star';
  onPress?: () => void;
  'aria-label'?: string;
}

/** A header accessory such as the streak, the balance or a shortcut. */
export function Pill({ label, art, isArtMuted, tone = 'neutral', onPress, ...props }: PillProps): ReactElement {
  const Container = onPress ? Pressable : View;

  return (
    <Container
      accessible
      onPress={onPress && (() => onPress())}
      className="min-h-11 flex-row items-center gap-1.5 rounded-full border border-border bg-card px-3.5"
      {...props}
    >
      {art && <Art name={art} size={20} muted={isArtMuted} />}
      <Text
        variant={tone === 'star' ? 'rowTitle' : 'label'}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        className={cn(tone === 'star' && 'font-black text-star')}
      >
        {label}
      </Text>
    </Container>
  );
}
