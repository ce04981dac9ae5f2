import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useThemeColors } from '../../theme';
import { Icon, Pressable, Text, type IconName } from '../ui';

const ICON_SIZE = 24;

/** Builds the `tabBarIcon` option: the filled icon `name` for the active tab, and its outline otherwise. */
export function createTabIcon(name: IconName): BottomTabNavigationOptions['tabBarIcon'] {
  return function TabIcon({ focused, size }) {
    return (
      <Icon name={focused ? name : (`${name}-outline` as IconName)} size={size} color={focused ? 'accent' : 'muted'} />
    );
  };
}

interface TabProps {
  label: string;
  options: BottomTabNavigationOptions;
  isActive: boolean;
  onPress: () => void;
}

function Tab({ label, options, isActive, onPress }: TabProps): ReactElement {
  const { t } = useTranslation();
  const color = useThemeColors()[isActive ? 'accent' : 'muted'];
  const badge = options.tabBarBadge;

  return (
    <Pressable
      role="tab"
      aria-selected={isActive}
      aria-label={badge ? t('ui.tabWithBadge', { label, badge }) : label}
      // iOS enlarges the label on a long press, because the bar does not grow with the text size.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      className="flex-1 items-center pt-2"
    >
      {options.tabBarIcon?.({ focused: isActive, color, size: ICON_SIZE })}
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        className={cn(
          'mt-0.5 text-[11px] leading-[15px]',
          isActive ? 'font-extrabold text-accent' : 'font-bold text-muted',
        )}
      >
        {label}
      </Text>
      <View className={cn('mt-0.5 h-1 w-1 rounded-full', isActive && 'bg-accent')} />
      {badge ? (
        <View className="absolute left-1/2 top-1 ml-0.5 h-[18px] min-w-[18px] items-center justify-center rounded-full bg-error-fill px-1">
          <Text variant="small" allowFontScaling={false} className="text-[11px] leading-[15px] text-on-fill">
            {badge}
          </Text>
        </View>
      ) : null}
    </Pressable>
  );
}

/** Reads each screen's `title`, `tabBarIcon` and `tabBarBadge`. Pass it as `tabBar={(props) => <TabBar {...props} />}`. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View className="border-t border-border bg-card" style={{ paddingBottom: Math.max(insets.bottom - 6, 6) }}>
      <View role="tablist" className="w-full max-w-content flex-row self-center px-1">
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options ?? {};
          const isActive = index === state.index;

          function handlePress(): void {
            const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!isActive && !event.defaultPrevented) navigation.navigate(route.name, route.params);
          }

          return (
            <Tab
              key={route.key}
              label={options.title ?? route.name}
              options={options}
              isActive={isActive}
              onPress={handlePress}
            />
          );
        })}
      </View>
    </View>
  );
}
