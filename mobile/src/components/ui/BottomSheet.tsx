import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, {
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { MAX_BAR_FONT_SCALE } from '../../theme';
import { FittedText } from './FittedText';
import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';
import { SheetScrollView } from './SheetScrollView';
import { FontScaleLimitContext } from './Text';

const CLOSE_DISTANCE = 100;
const CLOSE_VELOCITY = 900;

export interface BottomSheetProps {
  isOpen: boolean;
  /** Called by the scrim, the close button, a downward drag and Android's back button. */
  onClose: () => void;
  title: string;
  /** Leaves `title` to screen readers, for content that draws its own heading. */
  isTitleHidden?: boolean;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

function SheetPanel({
  onClose,
  title,
  isTitleHidden,
  footer,
  children,
}: Omit<BottomSheetProps, 'isOpen'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const dragOffset = useSharedValue(0);

  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: (event) => {
      dragOffset.set(Math.max(event.translationY, 0));
    },
    onDeactivate: (event) => {
      if (event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY) scheduleOnRN(onClose);
      // onClose may keep the sheet open, for example to confirm discarding edits.
      dragOffset.set(withTiming(0));
    },
  });
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  // keyboardOffset is negative while the keyboard is open.
  const bottomSpacerStyle = useAnimatedStyle(() => ({ height: Math.max(-keyboardOffset.get(), insets.bottom) + 12 }));

  return (
    <View pointerEvents="box-none" className="flex-1 justify-end" style={{ paddingTop: insets.top + 12 }}>
      <Animated.View entering={SlideInDown.duration(260)} exiting={SlideOutDown.duration(200)} style={styles.shrink}>
        <Animated.View style={[styles.shrink, dragStyle]}>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            className="w-full max-w-content shrink self-center rounded-t-sheet border-t border-border bg-card"
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} className="pb-3 pl-5 pr-14 pt-6">
                <View className="absolute inset-x-0 top-2.5 items-center">
                  <View className="h-[5px] w-10 rounded-full bg-border" />
                </View>
                {!isTitleHidden && (
                  <FittedText role="heading" variant="heading" numberOfLines={2}>
                    {title}
                  </FittedText>
                )}
              </View>
            </GestureDetector>
            <SheetScrollView>{children}</SheetScrollView>
            {footer && (
              <View className="gap-2 px-5 pt-3">
                <FontScaleLimitContext value={MAX_BAR_FONT_SCALE}>{footer}</FontScaleLimitContext>
              </View>
            )}
            <IconButton
              variant="plain"
              icon="close"
              color="muted"
              label={t('common.close')}
              onPress={onClose}
              className="absolute right-2.5 top-4"
            />
            <Animated.View style={bottomSpacerStyle} />
          </View>
        </Animated.View>
      </Animated.View>
    </View>
  );
}

/** `children` render in a portal, outside the screen's navigation and form contexts, and unmount on close. */
export function BottomSheet({ isOpen, ...props }: BottomSheetProps): ReactElement | null {
  if (!isOpen) return null;
  return (
    <ModalLayer onClose={props.onClose}>
      <SheetPanel {...props} />
    </ModalLayer>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
