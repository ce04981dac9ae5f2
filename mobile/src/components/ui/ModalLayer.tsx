import { Overlay } from '@gluestack-ui/core/overlay/creator';
import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { create } from 'zustand';

/** IDs of the open layers, bottom first. Only the last one is exposed to screen readers and the back button. */
export const useModalLayerIds = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Registers the caller as a layer above those that are open. Returns whether it is still the topmost. */
export function useModalLayer(): boolean {
  const id = useId();
  const isTopmost = useModalLayerIds(({ ids }) => ids.at(-1) === id);

  useEffect(() => {
    Keyboard.dismiss();
    useModalLayerIds.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useModalLayerIds.setState(({ ids }) => ({ ids: ids.filter((openId) => openId !== id) }));
  }, [id]);

  return isTopmost;
}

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
