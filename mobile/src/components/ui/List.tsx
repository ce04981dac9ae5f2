import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useFontScale } from '../../theme';
import { Card } from './Card';
import { FittedText } from './FittedText';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

// With less width than this, `trailing` wraps below the label.
const MIN_LABEL_WIDTH = 88;

/** A card with a divider between its direct children. */
export function ListGroup({ children, className }: { children: ReactNode; className?: string }): ReactElement {
  return (
    <Card className={cn('px-3.5 py-0', className)}>
      {Children.toArray(children).map((child, index) => (
        <View key={(child as ReactElement).key} className={cn(index > 0 && 'border-t border-border')}>
          {child}
        </View>
      ))}
    </Card>
  );
}

interface ListRowProps {
  label: string;
  description?: string;
  value?: string;
  icon?: IconName;
  /** Shown before the label, such as an Avatar. */
  leading?: ReactNode;
  /** Replaces the chevron. A row whose `trailing` is a control takes no `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  destructive?: boolean;
  disabled?: boolean;
}

export function ListRow({
  label,
  description,
  value,
  icon,
  leading,
  trailing,
  onPress,
  destructive = false,
  disabled = false,
}: ListRowProps): ReactElement {
  const fontScale = useFontScale();
  const classes = cn('min-h-[52px] flex-row items-center gap-3 py-1', disabled && 'opacity-40');
  // FittedText takes the full width, which leaves no room for `value` on the same line.
  const LabelText = value ? Text : FittedText;
  const content = (
    <>
      {icon && <Icon name={icon} color={destructive ? 'error' : 'muted'} />}
      {leading && <View className="py-1.5">{leading}</View>}
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-3">
        <View
          className="max-w-full grow flex-row flex-wrap items-center justify-between gap-x-3 py-1.5"
          style={{ flexBasis: MIN_LABEL_WIDTH * fontScale }}
        >
          <View className={value ? 'max-w-full' : 'w-full'}>
            <LabelText variant="label" className={cn(destructive && 'text-error')}>
              {label}
            </LabelText>
            {description ? <Text variant="caption">{description}</Text> : null}
          </View>
          {value ? <Text className="max-w-full text-muted">{value}</Text> : null}
        </View>
        {trailing}
      </View>
      {onPress && !trailing && (
        <View className="-ml-2">
          <Icon name="chevron-forward" size={16} color="muted" />
        </View>
      )}
    </>
  );

  if (!onPress) return <View className={classes}>{content}</View>;
  return (
    <Pressable
      aria-label={[label, description, value].filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={() => onPress()}
      className={classes}
    >
      {content}
    </Pressable>
  );
}
