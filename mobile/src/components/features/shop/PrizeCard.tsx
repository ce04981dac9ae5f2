import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useActiveProfile } from '../../../hooks/useActiveProfile';
import { getArt, resolveArtKey, useThemeColors } from '../../../theme';
import type { Reward } from '../../../types';
import { Art, Card, FittedText, StarCount, Text } from '../../ui';
import { formatStock } from '../reward/formatStock';
import { BuyButton } from './BuyButton';
import type { PurchaseFlow } from './usePurchaseFlow';

export function PrizeCard({ reward, purchaseFlow }: { reward: Reward; purchaseFlow: PurchaseFlow }): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const missingStarCount = reward.cost - useActiveProfile().starBalance;
  const art = resolveArtKey(reward.icon, 'reward');
  const isSoldOut = reward.stock === 0;

  return (
    <Card className="grow gap-1.5 p-2.5 pb-2">
      <View
        className="h-[92px] items-center justify-center rounded-tile"
        style={{ backgroundColor: colors[isSoldOut ? 'input' : getArt(art).tint] }}
      >
        <Art name={art} size={64} muted={isSoldOut} />
        {reward.stock !== null && (
          <View className="absolute left-1.5 top-1.5 rounded-full bg-card px-2 py-[3px]">
            <Text variant="small" className={cn('text-muted', isSoldOut && 'text-error')}>
              {formatStock(reward.stock)}
            </Text>
          </View>
        )}
      </View>
      <View className="grow">
        <FittedText variant="label">{reward.title}</FittedText>
      </View>
      <View className="-mt-0.5 flex-row flex-wrap items-center justify-between gap-x-2">
        <StarCount count={reward.cost} />
        {missingStarCount > 0 && !isSoldOut && (
          <Text variant="caption">{t('shop.missingStars', { count: missingStarCount })}</Text>
        )}
      </View>
      <BuyButton size="compact" reward={reward} purchaseFlow={purchaseFlow} />
    </Card>
  );
}
