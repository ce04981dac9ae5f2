import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useDevice } from '../../../device/DeviceContext';
import { useHasLargeText, useThemeColors, type ArtKey } from '../../../theme';
import { Button, FittedText, HeroBackground, Text } from '../../ui';
import { ModalLayer } from '../../ui/ModalLayer';
import { MedalDisc } from '../medal/MedalDisc';
import { buildSpokenText } from '../picture/spokenText';
import { useReadAloud } from '../picture/useReadAloud';
import { Confetti } from './Confetti';

const MAX_DISC_SIZE = 220;
const LARGE_TEXT_DISC_SIZE = 150;
const DISC_TO_WINDOW_RATIO = 0.26;
const GLOW_RATIO = 1.7;

function Glow({ size }: { size: number }): ReactElement {
  const { gold } = useThemeColors();

  return (
    <View aria-hidden className="absolute">
      <Svg width={size} height={size}>
        <Defs>
          <RadialGradient id="glow">
            <Stop offset={0.5} stopColor={gold} stopOpacity={0.45} />
            <Stop offset={1} stopColor={gold} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={size} height={size} fill="url(#glow)" />
      </Svg>
    </View>
  );
}

/** With Reduce Motion, Reanimated sets both values to their targets at once, which leaves a still picture. */
function AnimatedDisc({ art }: { art: ArtKey }): ReactElement {
  const maxSize = useHasLargeText() ? LARGE_TEXT_DISC_SIZE : MAX_DISC_SIZE;
  const size = Math.min(useWindowDimensions().height * DISC_TO_WINDOW_RATIO, maxSize);
  const scale = useSharedValue(0.3);
  const burstProgress = useSharedValue(0);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withSpring(1, { duration: 700, dampingRatio: 0.5 }));
    burstProgress.set(withTiming(1, { duration: 2200, easing: Easing.out(Easing.exp) }));
  }, [scale, burstProgress]);

  return (
    <View className="items-center justify-center" style={{ marginBottom: size / 4 }}>
      <Glow size={size * GLOW_RATIO} />
      <Confetti progress={burstProgress} radius={size / 2} />
      <Animated.View style={scaleStyle}>
        <MedalDisc art={art} size={size} />
      </Animated.View>
    </View>
  );
}

interface CelebrationProps {
  art: ArtKey;
  caption: string;
  title: string;
  message: string;
  onDismiss: () => void;
}

/** Covers the screen while mounted. Picture mode reads it aloud. */
export function Celebration({ art, caption, title, message, onDismiss }: CelebrationProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const insets = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  useReadAloud(buildSpokenText([caption, title, message]));

  useEffect(() => {
    haptics.playSuccess();
    AccessibilityInfo.announceForAccessibility(`${caption} ${title}`);
  }, [haptics, caption, title]);

  return (
    <ModalLayer onClose={onDismiss}>
      <View role="dialog" aria-modal aria-label={caption} className="flex-1">
        <StatusBar style="light" />
        <HeroBackground />
        <ScrollView
          alwaysBounceVertical={false}
          tabIndex={0}
          contentContainerStyle={{ flexGrow: 1, paddingTop: insets.top }}
        >
          <View className="grow items-center justify-center gap-1.5 px-4 py-6">
            <AnimatedDisc art={art} />
            <Text variant="label" className="text-center text-on-hero-muted">
              {caption}
            </Text>
            <FittedText
              role="heading"
              variant="display"
              numberOfLines={3}
              className="max-w-content text-center text-on-hero"
            >
              {title}
            </FittedText>
            <Text
              className={cn(
                'text-center text-[16px] leading-[23px] text-on-hero-muted',
                !hasLargeText && 'max-w-[290px]',
              )}
            >
              {message}
            </Text>
          </View>
        </ScrollView>
        <View className="w-full max-w-content self-center px-4 pt-2" style={{ paddingBottom: insets.bottom + 12 }}>
          <Button variant="hero" label={t('medals.celebration.dismiss')} onPress={onDismiss} />
        </View>
      </View>
    </ModalLayer>
  );
}
