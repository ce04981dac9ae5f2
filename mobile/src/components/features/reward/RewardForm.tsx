import { zodResolver } from '@hookform/resolvers/zod';
import type { ComponentProps, ReactElement } from 'react';
import { useController, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { defaultArtKeys } from '../../../theme';
import type { Reward, RewardInput } from '../../../types';
import { LIMITS } from '../../../utils/limits';
import { nameRule } from '../../../utils/validation';
import { ArtPicker, Card, Icon, ListGroup, ListRow, Stepper, Switch, Text, type IconName } from '../../ui';
import { FormTextField } from '../form';
import { RewardChildrenField } from './RewardChildrenField';

const DEFAULT_COST = 20;
const DEFAULT_STOCK = 1;

// The steppers keep cost and stock within their limits.
const rewardSchema = z.object({
  title: nameRule,
  icon: z.string(),
  cost: z.number(),
  stock: z.number().nullable(),
  handover: z.boolean(),
  /** Empty for every child. */
  childIds: z.array(z.string()),
});

type RewardValues = z.infer<typeof rewardSchema>;
export type RewardForm = UseFormReturn<RewardValues>;

export function useRewardForm(reward: Reward | undefined): RewardForm {
  return useForm({
    resolver: zodResolver(rewardSchema),
    defaultValues: {
      title: reward?.title ?? '',
      icon: reward?.icon || defaultArtKeys.reward,
      cost: reward?.cost ?? DEFAULT_COST,
      stock: reward?.stock ?? null,
      handover: reward?.handover ?? true,
      childIds: reward?.childIds ?? [],
    },
  });
}

/**
 * Leaves out an unchanged stock and unchanged children, so that saving cannot undo a purchase or another parent's
 * restriction made while the editor was open.
 */
export function buildRewardInput(
  { stock, childIds, ...values }: RewardValues,
  reward: Reward | undefined,
): RewardInput {
  const areChildrenChanged = childIds.join() !== (reward?.childIds ?? []).join();
  return {
    ...values,
    ...(stock === reward?.stock ? { keepStock: true } : { stock }),
    ...(areChildrenChanged && { childIds }),
  };
}

/** Unlike a ListRow, it moves a five-digit stepper to its own line when the label would break. */
function StepperRow({ icon, ...props }: ComponentProps<typeof Stepper> & { icon: IconName }): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-3 py-1">
      <View className="min-h-11 grow flex-row items-center gap-3">
        <Icon name={icon} color="muted" />
        <Text variant="label">{props.label}</Text>
      </View>
      <Stepper {...props} />
    </View>
  );
}

export function RewardFields({ form: { control, formState } }: { form: RewardForm }): ReactElement {
  const { t } = useTranslation();
  const icon = useController({ control, name: 'icon' }).field;
  const cost = useController({ control, name: 'cost' }).field;
  const stock = useController({ control, name: 'stock' }).field;
  const handover = useController({ control, name: 'handover' }).field;
  const initialStock = formState.defaultValues?.stock ?? DEFAULT_STOCK;

  return (
    <>
      <Card className="flex-row items-start gap-2.5">
        <ArtPicker kind="reward" value={icon.value} onChange={icon.onChange} />
        <View className="flex-1">
          <FormTextField
            control={control}
            name="title"
            label={t('rewards.editor.titleLabel')}
            placeholder={t('rewards.editor.titlePlaceholder')}
            isLabelHidden
            characterLimit={LIMITS.name.max}
            returnKeyType="done"
          />
        </View>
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
        <ListRow
          icon="hand-left-outline"
          label={t('rewards.editor.handover')}
          description={t('rewards.editor.handoverHint')}
          trailing={<Switch label={t('rewards.editor.handover')} value={handover.value} onChange={handover.onChange} />}
        />
      </ListGroup>
    </>
  );
}
