import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { startTransition, useOptimistic, type ComponentRef, type ReactElement, type Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';

import { MAX_CONTROL_FONT_SCALE, useThemeColors } from '../../theme';

type TextInputHandle = ComponentRef<typeof NativeTextInput>;

export interface TextInputProps extends NativeTextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  className?: string;
  ref?: Ref<TextInputHandle>;
}

/** A themed input with no frame or label. Screens use TextField. */
export function TextInput({ value, onChangeText, className, ...props }: TextInputProps): ReactElement {
  const colors = useThemeColors();
  // Inside a sheet, the portal delivers `value` one commit late. Without the optimistic text, React Native
  // would restore the previous text for that commit and move the cursor.
  const [text, setOptimisticText] = useOptimistic(value);

  function handleChangeText(nextText: string): void {
    startTransition(() => setOptimisticText(nextText));
    onChangeText(nextText);
  }

  return (
    <NativeTextInput
      value={text}
      onChangeText={handleChangeText}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      className={cn('p-0 font-bold text-[16px] text-foreground outline-none', className)}
      {...props}
    />
  );
}
