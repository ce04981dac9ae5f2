import { useEffect, useRef, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';

// Leaves the label above the focused field in view.
const LABEL_MARGIN = 32;

/** Scrolls to the focused field after the keyboard has shortened the sheet, which iOS does not do by itself. */
export function SheetScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(y - LABEL_MARGIN, 0) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      className="shrink grow-0"
    >
      <View ref={contentRef} collapsable={false} className="gap-3 px-5">
        {children}
      </View>
    </ScrollView>
  );
}
