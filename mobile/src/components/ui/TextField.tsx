import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Leaves `label` to screen readers, for a field that its placeholder explains. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  /** Shows a counter. Longer text is kept, so that a paste loses nothing; the form's validation rejects it. */
  characterLimit?: number;
  inputClassName?: string;
}

function CharacterCounter({ text, limit }: { text: string; limit: number }): ReactElement {
  const { t } = useTranslation();
  // The server counts code points, whereas String.length counts an emoji as two.
  const current = [...text].length;

  return (
    <Text
      variant="caption"
      maxFontSizeMultiplier={1.2}
      className={cn('py-3.5 pr-3 font-bold', current > limit && 'text-error')}
    >
      {t('ui.characterCount', { current, limit })}
    </Text>
  );
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  characterLimit,
  secureTextEntry = false,
  className,
  inputClassName,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const { value, multiline } = inputProps;

  return (
    <View className={cn('gap-1.5', className)}>
      {!isLabelHidden && (
        <Text variant="captionStrong" className="px-1">
          {label}
        </Text>
      )}
      <View
        className={cn(
          'flex-row rounded-field border-2 border-transparent bg-input',
          multiline ? 'items-end' : 'items-center',
          isFocused && 'border-selection',
          error && 'border-error',
        )}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          secureTextEntry={secureTextEntry && !isRevealed}
          textAlignVertical={multiline ? 'top' : 'center'}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={cn(
            'min-h-[46px] min-w-0 flex-1 px-3 py-2',
            multiline && 'max-h-40 min-h-[70px] py-3',
            inputClassName,
          )}
          {...inputProps}
        />
        {characterLimit !== undefined && value !== '' && <CharacterCounter text={value} limit={characterLimit} />}
        {secureTextEntry && (
          <IconButton
            variant="plain"
            color="muted"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'ui.hidePassword' : 'ui.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" className="px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
