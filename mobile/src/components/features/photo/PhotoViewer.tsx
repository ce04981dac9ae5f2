import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePinchGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Text } from '../../ui';
import { ModalLayer } from '../../ui/ModalLayer';

const MAX_SCALE = 4;

interface PhotoViewerProps {
  title: string;
  onClose: () => void;
  /** An image that fills its parent. */
  children: ReactNode;
}

/** Magnifies `children` around the focal point of a pinch, until the fingers lift. */
function PinchZoom({ children }: { children: ReactNode }): ReactElement {
  const { width, height } = useSafeAreaFrame();
  const scale = useSharedValue(1);
  const focalOffset = useSharedValue({ x: 0, y: 0 });

  const pinchGesture = usePinchGesture({
    onActivate: (event) => focalOffset.set({ x: width / 2 - event.focalX, y: height / 2 - event.focalY }),
    onUpdate: (event) => scale.set(Math.min(Math.max(event.scale, 1), MAX_SCALE)),
    onDeactivate: () => scale.set(withTiming(1)),
  });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: focalOffset.get().x * (scale.get() - 1) },
      { translateY: focalOffset.get().y * (scale.get() - 1) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={pinchGesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

/** Covers the screen while it is mounted. */
export function PhotoViewer({ title, onClose, children }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <ModalLayer onClose={onClose}>
      <View role="dialog" aria-modal aria-label={title} className="flex-1 bg-photo-backdrop">
        <StatusBar style="light" />
        <PinchZoom>{children}</PinchZoom>
        <View className="flex-row items-center gap-2 bg-photo-caption px-2 pb-1" style={{ paddingTop: insets.top + 4 }}>
          <IconButton variant="plain" icon="close" color="on-fill" label={t('common.close')} onPress={onClose} />
          <Text role="heading" variant="rowTitle" numberOfLines={1} className="flex-1 text-on-fill">
            {title}
          </Text>
        </View>
      </View>
    </ModalLayer>
  );
}
