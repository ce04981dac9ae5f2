import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { defaultArtKeys } from '../../../theme';
import type { Reward, RewardInput } from '../../../types';
import { nameRule } from '../../../utils/validation';

const DEFAULT_COST = 20;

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
