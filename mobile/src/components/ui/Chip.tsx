import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';

import { MAX_CONTROL_FONT_SCALE, resolveArtKey, useFontScale } from '../../theme';
import { Art } from './Art';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

// A long name would otherwise take a whole row.
const MAX_MEMBER_CHIP_WIDTH = 172;

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** "checkbox" is for multiple selection and adds a check mark when selected. */
  role?: 'radio' | 'checkbox';
  /** A member's `avatar` field. */
  avatar?: string;
  disabled?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  selected,
  onPress,
  role = 'radio',
  avatar,
  disabled = false,
  'aria-label': accessibleLabel = label,
}: ChipProps): ReactElement {
  const fontScale = useFontScale(MAX_CONTROL_FONT_SCALE);

  return (
    <Pressable
      role={role}
      aria-label={accessibleLabel}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      className={cn(
        'min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full',
        selected ? 'border-2 border-selection bg-primary-soft' : 'border border-border bg-card',
        // The padding offsets the thicker border, so that selection does not change the width.
        selected ? 'px-[13px]' : 'px-3.5',
        disabled && 'opacity-40',
      )}
      style={avatar === undefined ? undefined : { maxWidth: MAX_MEMBER_CHIP_WIDTH * fontScale }}
    >
      {avatar !== undefined && <Art name={resolveArtKey(avatar, 'avatar')} size={24} />}
      <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} className="shrink">
        {label}
      </Text>
      {selected && role === 'checkbox' && <Icon name="checkmark-circle" size={18} color="accent" />}
    </Pressable>
  );
}
