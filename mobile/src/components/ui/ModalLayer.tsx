import { Overlay } from '@gluestack-ui/core/overlay/creator';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { useModalLayer } from './useModalLayer';

interface ModalLayerProps {
  onClose: () => void;
  children: ReactNode;
}

/**
 * The scrim and portal shared by sheets and dialogs; it is open while mounted.
 *
 * It is not a native Modal, because iOS cannot present a second one, or the camera, while the first is visible or
 * closing. In return, screens must not use the native stack's modal presentations, which would cover the portal.
 */
export function ModalLayer({ onClose, children }: ModalLayerProps): ReactElement {
  const isTopmost = useModalLayer();

  return (
    <Overlay isOpen isKeyboardDismissable={isTopmost} onRequestClose={isTopmost ? onClose : undefined}>
      <View
        aria-hidden={!isTopmost}
        collapsable={false}
        onAccessibilityEscape={onClose}
        className="flex-1 overflow-hidden"
      >
        <Animated.View entering={FadeIn.duration(180)} exiting={FadeOut.duration(180)} style={StyleSheet.absoluteFill}>
          <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} className="flex-1 bg-scrim" />
        </Animated.View>
        {children}
      </View>
    </Overlay>
  );
}
