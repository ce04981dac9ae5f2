import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsNarrowLayout, type ArtKey } from '../../../theme';
import { ArtTile, Badge, FittedText, Icon, Pressable, StarCount } from '../../ui';

export type IdeaState = 'unselected' | 'selected' | 'added';

export interface IdeaRowControl {
  /** With a state the row is a checkbox; without one it is a button. */
  state?: IdeaState;
  onPress: () => void;
}

interface IdeaRowProps extends IdeaRowControl {
  icon: ArtKey;
  title: string;
  stars: number;
  /** Shown below the title. */
  children?: ReactNode;
}

const marks = {
  unselected: { name: 'add-circle-outline', color: 'muted' },
  selected: { name: 'checkmark-circle', color: 'accent' },
  added: { name: 'checkmark', color: 'success' },
} as const;

export function IdeaRow({ icon, title, stars, state, onPress, children }: IdeaRowProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();

  return (
    <Pressable
      role={state ? 'checkbox' : 'button'}
      aria-checked={state && state !== 'unselected'}
      disabled={state === 'added'}
      onPress={() => onPress()}
      className={cn(
        'flex-row items-center gap-2.5 rounded-card',
        // The padding offsets the thicker border, so that selection moves nothing.
        state === 'selected'
          ? 'border-2 border-selection bg-primary-soft p-[9px]'
          : 'border border-border bg-card p-2.5',
      )}
    >
      <ArtTile name={icon} size={isNarrow ? 40 : 48} />
      <View className="flex-1 gap-0.5">
        <FittedText variant="label">{title}</FittedText>
        {state === 'added' ? <Badge tone="success" label={t('ideas.alreadyAdded')} /> : children}
      </View>
      <View className={cn('items-center', isNarrow ? 'flex-col-reverse gap-1' : 'flex-row gap-2.5')}>
        <StarCount count={stars} size="small" />
        {state && <Icon size={26} {...marks[state]} />}
      </View>
    </Pressable>
  );
}
