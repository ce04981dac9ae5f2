import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePurchases } from '../../../hooks/usePurchases';
import { Art, Card, Icon, Text } from '../../ui';

/** Shown only while a purchase waits for a parent. */
export function HandoverLink({ className }: { className?: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: purchases = [], hasNextPage } = usePurchases({ state: 'bought' });
  if (purchases.length === 0) return null;

  const label = t(hasNextPage ? 'rewards.handover.linkOverflow' : 'rewards.handover.link', { count: purchases.length });

  return (
    <Card
      aria-label={label}
      onPress={() => navigation.navigate('ParentTabs', { screen: 'Rewards', params: { section: 'handover' } })}
      className={cn('min-h-12 flex-row items-center gap-2.5 border-info-border bg-info-soft px-3.5 py-2', className)}
    >
      <Art name="gift" size={24} />
      <Text variant="label" className="flex-1">
        {label}
      </Text>
      <Icon name="chevron-forward" size={16} color="muted" />
    </Card>
  );
}
