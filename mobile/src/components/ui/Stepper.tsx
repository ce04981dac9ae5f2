import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFontScale } from '../../theme';
import { Art } from './Art';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

const MAX_FONT_SCALE = 1.3;

const sizes = {
  regular: { row: 'gap-2', text: 'text-[17px]', digitWidth: 11, star: 20 },
  large: { row: 'gap-6', text: 'text-[44px]', digitWidth: 27, star: 42 },
};

interface StepperProps {
  /** Names the number for screen readers. */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** Receives only integers from `min` to `max`. */
  onChange: (value: number) => void;
  size?: keyof typeof sizes;
  hasStar?: boolean;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  onChange,
  size = 'regular',
  hasStar = false,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const fontScale = useFontScale(MAX_FONT_SCALE);
  // Holds text that is empty or below `min`, which the next digit can still make valid.
  const [incompleteText, setIncompleteText] = useState<string | null>(null);
  const text = incompleteText ?? String(value);
  const metrics = sizes[size];

  function changeValue(nextValue: number): void {
    setIncompleteText(null);
    onChange(Math.min(Math.max(nextValue, min), max));
  }

  function handleChangeText(nextText: string): void {
    if (!/^\d*$/.test(nextText)) return;
    changeValue(Number(nextText));
    if (nextText === '' || Number(nextText) < min) setIncompleteText(nextText);
  }

  return (
    <View className={cn('flex-row items-center justify-center', metrics.row)}>
      <IconButton
        icon="remove"
        label={t('ui.decrease', { label })}
        disabled={value <= min}
        onPress={() => changeValue(value - step)}
      />
      {/* The negative margin offsets the input's blank right side, which centers the star and the number. */}
      <View className={cn('flex-row items-center', hasStar && '-mr-2')}>
        {hasStar && <Art name="star" size={metrics.star} />}
        <TextInput
          aria-label={label}
          value={text}
          onChangeText={handleChangeText}
          onBlur={() => setIncompleteText(null)}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className={cn(
            'min-h-11 min-w-11 text-center font-black',
            metrics.text,
            hasStar && size === 'regular' && '-ml-1.5 text-star',
          )}
          style={{ width: text.length * metrics.digitWidth * fontScale + 16 }}
        />
      </View>
      <IconButton
        icon="add"
        label={t('ui.increase', { label })}
        disabled={value >= max}
        onPress={() => changeValue(value + step)}
      />
    </View>
  );
}
