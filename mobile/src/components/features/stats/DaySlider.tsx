import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { useState, type ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector, useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';

import type { DailyStats } from '../../../types';

// A drag must be horizontal for this many points. A vertical one scrolls the screen.
const DRAG_THRESHOLD = 8;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface DaySliderProps {
  daily: DailyStats[];
  /** The text alternative of the whole chart. */
  summary: string;
  /** The text alternative of one day's bars. */
  describeDay: (day: DailyStats) => string;
  selectedDate: string | undefined;
  onSelectDate: (date: string) => void;
}

/**
 * Covers the bars with one touch target, because a day's column can be 8 points wide. A tap or a horizontal drag selects
 * the day under the finger, and the other days are dimmed.
 */
export function DaySlider({ daily, summary, describeDay, selectedDate, onSelectDate }: DaySliderProps): ReactElement {
  const [width, setWidth] = useState(1);
  const selectedIndex = daily.findIndex(({ date }) => date === selectedDate);
  const selectedDay = daily[selectedIndex];
  const lastIndex = daily.length - 1;

  function selectIndex(index: number): void {
    const day = daily[clamp(index, 0, lastIndex)];
    if (day) onSelectDate(day.date);
  }

  function selectPosition({ x }: { x: number }): void {
    selectIndex(Math.floor((x / width) * daily.length));
  }

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (!selectedDay) selectIndex(lastIndex);
    else selectIndex(selectedIndex + (actionName === 'increment' ? 1 : -1));
  }

  const tapGesture = useTapGesture({ runOnJS: true, maxDistance: DRAG_THRESHOLD, onActivate: selectPosition });
  const dragGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onUpdate: selectPosition,
  });
  const gesture = useCompetingGestures(dragGesture, tapGesture);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        // role="slider" does not give iOS the adjustable trait, without which VoiceOver sends no actions.
        accessibilityRole="adjustable"
        aria-label={summary}
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={selectedDay ? selectedIndex : lastIndex}
        aria-valuetext={selectedDay ? describeDay(selectedDay) : ''}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        collapsable={false}
        className="flex-1 flex-row"
      >
        {daily.map(({ date }) => (
          <View key={date} className={cn('flex-1', selectedDay && date !== selectedDate && 'bg-card opacity-60')} />
        ))}
      </View>
    </GestureDetector>
  );
}
