import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_BAR_FONT_SCALE } from '../../theme';
import { FontScaleLimitContext } from '../ui';
import { useRefreshControl } from './useRefreshControl';

/** The screen margin, and the width limit that centers content on a tablet. */
export const contentColumnClasses = 'w-full max-w-content self-center px-4';

export interface ScreenProps {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  /** Drawn behind the whole screen, including the status bar. */
  background?: ReactNode;
  /** False for a screen whose content is its own list. */
  scrollable?: boolean;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  contentClassName?: string;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  background,
  scrollable = true,
  onRefresh,
  contentClassName,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  // The tab bar already covers the bottom inset.
  const bottomInset = useContext(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;

  return (
    <View className="flex-1 bg-background">
      {background}
      <View className="flex-1" style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}>
        {header && <View className={contentColumnClasses}>{header}</View>}
        {scrollable ? (
          <ScrollView
            // Lets a hardware keyboard scroll content that has no control.
            tabIndex={0}
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : bottomInset }}
          >
            <View className={cn(contentColumnClasses, 'grow gap-3 pb-4', contentClassName)}>{children}</View>
          </ScrollView>
        ) : (
          <View className="flex-1" style={{ paddingBottom: footer ? 0 : bottomInset }}>
            <View className={cn(contentColumnClasses, 'flex-1 gap-3', contentClassName)}>{children}</View>
          </View>
        )}
        {footer && (
          <View className={cn(contentColumnClasses, 'gap-2 pt-2')} style={{ paddingBottom: bottomInset + 12 }}>
            <FontScaleLimitContext value={MAX_BAR_FONT_SCALE}>{footer}</FontScaleLimitContext>
          </View>
        )}
      </View>
    </View>
  );
}
