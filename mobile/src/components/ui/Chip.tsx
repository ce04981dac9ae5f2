import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';

import { MAX_CONTROL_FONT_SCALE, resolveArtKey, useFontScale } from '../../theme';
import { Art } from './Art';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

// A long name would otherwise take a whole row.
const MAX_MEMBER_CHIP_WIDTH = 176;

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** "checkbox" is for multiple selection and adds a check mark to a selected pill. */
  role?: 'radio' | 'checkbox';
  /** "circle" fits a single letter, such as a weekday. Seven need a wrapping row at 320 points. */
  shape?: 'pill' | 'circle';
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
  shape = 'pill',
  avatar,
  disabled = false,
  'aria-label': accessibleLabel = label,
}: ChipProps): ReactElement {
  const isPill = shape === 'pill';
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
        isPill && (selected ? 'px-[13px]' : 'px-3.5'),
        disabled && 'opacity-40',
      )}
      style={avatar === undefined ? undefined : { maxWidth: MAX_MEMBER_CHIP_WIDTH * fontScale }}
    >
      {avatar !== undefined && <Art name={resolveArtKey(avatar, 'avatar')} size={24} />}
      <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} className="shrink">
        {label}
      </Text>
      {isPill && selected && role === 'checkbox' && <Icon name="checkmark-circle" size={18} color="accent" />}
    </Pressable>
  );
}
