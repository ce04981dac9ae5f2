import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, FieldError, SectionHeader } from '../../ui';
import { ChildCheckboxes } from '../form';
import type { RewardForm } from './rewardForm';

export function RewardChildrenField({ control }: Pick<RewardForm, 'control'>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'childIds' });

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
        <ChildCheckboxes value={field.value} onChange={field.onChange} />
      </View>
      <FieldError message={fieldState.error && t('rewardChildren.chooseAgain')} />
    </>
  );
}
