import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Easing, useReducedMotion } from 'react-native-reanimated';

import { formatNumber } from '../../utils/format';
import { Text, type TextProps } from './Text';

const DURATION_MS = 700;
const easeOut = Easing.out(Easing.cubic);

function useAnimatedInteger(target: number, isEnabled: boolean): number {
  const [displayed, setDisplayed] = useState(target);
  const displayedRef = useRef(target);

  useEffect(() => {
    const start = displayedRef.current;
    if (!isEnabled || start === target) return undefined;

    const startTime = Date.now();
    let frameId = requestAnimationFrame(function renderFrame() {
      const progress = Math.min((Date.now() - startTime) / DURATION_MS, 1);
      displayedRef.current = Math.round(start + (target - start) * easeOut(progress));
      setDisplayed(displayedRef.current);
      if (progress < 1) frameId = requestAnimationFrame(renderFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [target, isEnabled]);

  return isEnabled ? displayed : target;
}

/** Counts from the previous `value` to the new one. With Reduce Motion it changes at once. */
export function CountUpText({ value, ...props }: Omit<TextProps, 'children'> & { value: number }): ReactElement {
  const displayed = useAnimatedInteger(value, !useReducedMotion());
  return <Text {...props}>{formatNumber(displayed)}</Text>;
}
