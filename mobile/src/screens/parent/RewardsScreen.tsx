import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '../../components/features/ConnectionBanner';
import { CatalogSection } from '../../components/features/reward/CatalogSection';
import { HandoverSection } from '../../components/features/reward/HandoverSection';
import { PurchaseHistorySection } from '../../components/features/reward/PurchaseHistorySection';
import { Screen, ScreenHeader } from '../../components/layout';
import { Button, SegmentedControl } from '../../components/ui';
import type { ParentTabProps } from '../../navigation/types';

const SECTIONS = ['prizes', 'handover', 'history'] as const;

export function RewardsScreen({ navigation, route }: ParentTabProps<'Rewards'>): ReactElement {
  const { t } = useTranslation();
  const section = route.params?.section ?? 'prizes';
  const addButton = (
    <Button
      size="compact"
      icon="add"
      label={t('rewards.add')}
      aria-label={t('rewards.addLabel')}
      onPress={() => navigation.navigate('RewardEditor')}
    />
  );

  return (
    <Screen scrollable={false} header={<ScreenHeader title={t('rewards.title')} right={addButton} />}>
      <SegmentedControl
        label={t('rewards.sectionsLabel')}
        options={SECTIONS.map((value) => ({ value, label: t(`rewards.sections.${value}`) }))}
        value={section}
        onChange={(value) => navigation.setParams({ section: value })}
      />
      <ConnectionBanner message={t('tasks.offline')} />
      {section === 'prizes' && <CatalogSection />}
      {section === 'handover' && <HandoverSection />}
      {section === 'history' && <PurchaseHistorySection />}
    </Screen>
  );
}
