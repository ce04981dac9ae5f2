import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { useState, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_BAR_FONT_SCALE } from '../../theme';
import { FontScaleLimitContext } from '../ui';
import { contentColumnClasses, type ScreenProps } from './Screen';

// Leaves room for the error message below the focused field.
const FOCUSED_FIELD_MARGIN = 48;

interface FormScreenProps extends Pick<ScreenProps, 'header' | 'footer' | 'contentClassName' | 'children'> {
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** A stack screen that keeps the focused field and the `footer` above the keyboard. */
export function FormScreen({ header, footer, contentClassName, scrollRef, children }: FormScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {header && <View className={contentColumnClasses}>{header}</View>}
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View className={cn(contentColumnClasses, 'grow gap-3 pb-4', contentClassName)}>{children}</View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            className={cn(contentColumnClasses, 'gap-2 bg-background pb-3 pt-2')}
          >
            <FontScaleLimitContext value={MAX_BAR_FONT_SCALE}>{footer}</FontScaleLimitContext>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}
