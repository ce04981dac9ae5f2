import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useChildren } from '../../../hooks/useMe';
import { toggleItem } from '../../../utils/lists';
import { Chip, FieldError, SectionHeader } from '../../ui';
import type { RewardForm } from './RewardForm';

export function RewardChildrenField({ control }: Pick<RewardForm, 'control'>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'childIds' });
  const children = useChildren();
  // The ID of a child that another parent has deleted stays until the next change. Dropping it earlier
  // could leave an empty list, which offers the reward to every child.
  const selectedIds = field.value.filter((childId) => children.some(({ id }) => id === childId));

  return (
    <>
      <SectionHeader size="small" title={t('rewardChildren.title')} />
      <View role="group" aria-label={t('rewardChildren.title')} className="flex-row flex-wrap gap-2">
        <Chip
          role="checkbox"
          label={t('rewardChildren.everyone')}
          selected={field.value.length === 0}
          onPress={() => field.onChange([])}
        />
        {children.map((child) => (
          <Chip
            key={child.id}
            role="checkbox"
            label={child.displayName}
            avatar={child.avatar}
            selected={selectedIds.includes(child.id)}
            onPress={() => field.onChange(toggleItem(selectedIds, child.id))}
          />
        ))}
      </View>
      <FieldError message={fieldState.error && t('rewardChildren.chooseAgain')} />
    </>
  );
}
