import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Pressable } from './Pressable';

const THUMB_TRAVEL = 20;

interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Switch({ label, value, onChange, disabled = false }: SwitchProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={cn('min-h-11 justify-center', disabled && 'opacity-40')}
    >
      <View className={cn('w-[51px] items-start rounded-full p-0.5', value ? 'bg-switch-on' : 'bg-locked')}>
        <Animated.View style={thumbStyle}>
          <View className="h-[27px] w-[27px] rounded-full bg-on-fill" />
        </Animated.View>
      </View>
    </Pressable>
  );
}
