import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../../utils/limits';
import { ArtPicker, Card, ListGroup, ListRow, Switch } from '../../ui';
import { FormSwitchRow, FormTextField, StepperRow, TitleRow } from '../form';
import { RewardChildrenField } from './RewardChildrenField';
import type { RewardForm } from './rewardForm';

const DEFAULT_STOCK = 1;

export function RewardFields({ form: { control, formState } }: { form: RewardForm }): ReactElement {
  const { t } = useTranslation();
  const icon = useController({ control, name: 'icon' }).field;
  const cost = useController({ control, name: 'cost' }).field;
  const stock = useController({ control, name: 'stock' }).field;
  const initialStock = formState.defaultValues?.stock ?? DEFAULT_STOCK;

  return (
    <>
      <Card>
        <TitleRow artPicker={<ArtPicker kind="reward" value={icon.value} onChange={icon.onChange} />}>
          <FormTextField
            control={control}
            name="title"
            label={t('rewards.editor.titleLabel')}
            placeholder={t('rewards.editor.titlePlaceholder')}
            isLabelHidden
            characterLimit={LIMITS.name.max}
            returnKeyType="done"
          />
        </TitleRow>
      </Card>
      <RewardChildrenField control={control} />
      <ListGroup>
        <StepperRow
          hasStar
          icon="star-outline"
          label={t('rewards.editor.cost')}
          {...LIMITS.rewardCost}
          value={cost.value}
          onChange={cost.onChange}
        />
        <ListRow
          icon="layers-outline"
          label={t('rewards.editor.limitStock')}
          description={t('rewards.editor.limitStockHint')}
          trailing={
            <Switch
              label={t('rewards.editor.limitStock')}
              value={stock.value !== null}
              onChange={(isLimited) => stock.onChange(isLimited ? initialStock : null)}
            />
          }
        />
        {stock.value !== null && (
          <StepperRow
            icon="cube-outline"
            label={t('rewards.editor.stock')}
            {...LIMITS.rewardStock}
            value={stock.value}
            onChange={stock.onChange}
          />
        )}
        <FormSwitchRow
          control={control}
          name="handover"
          icon="hand-left-outline"
          label={t('rewards.editor.handover')}
          description={t('rewards.editor.handoverHint')}
        />
      </ListGroup>
    </>
  );
}
