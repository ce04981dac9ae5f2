import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, ScrollView, View, type RefreshControlProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useThemeColors } from '../../theme';

/** The screen margin, and the width limit that centers content on a tablet. */
export const contentColumnClasses = 'w-full max-w-content self-center px-4';

/** Returns the `refreshControl` of a ScrollView or FlashList. It spins for a pull only, not for background refetches. */
export function useRefreshControl(onRefresh?: () => Promise<unknown>): ReactElement<RefreshControlProps> | undefined {
  const colors = useThemeColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  // An offline refetch does not settle until the connection returns.
  const isOnline = useIsOnline();
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.muted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raised}
    />
  );
}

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
            {footer}
          </View>
        )}
      </View>
    </View>
  );
}
