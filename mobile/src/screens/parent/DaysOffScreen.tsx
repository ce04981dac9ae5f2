import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '../../components/features/ConnectionBanner';
import { DayOffRow } from '../../components/features/dayOff/DayOffRow';
import { QueryView } from '../../components/features/QueryView';
import { Screen, ScreenHeader } from '../../components/layout';
import { Button, EmptyState, Text } from '../../components/ui';
import { useDaysOff } from '../../hooks/useDaysOff';
import { useFamilyDate } from '../../hooks/useFamilyDate';
import type { ParentScreenProps } from '../../navigation/types';
import type { DayOff } from '../../types';

export function DaysOffScreen({ navigation, route }: ParentScreenProps<'DaysOff'>): ReactElement {
  const { t } = useTranslation();
  const query = useDaysOff();
  const today = useFamilyDate();

  function renderDaysOff(daysOff: DayOff[]): ReactElement {
    return (
      <>
        <ConnectionBanner message={t('tasks.offline')} />
        {daysOff.length === 0 ? (
          <EmptyState art="beach" title={t('daysOff.emptyTitle')} message={t('daysOff.emptyMessage')} />
        ) : (
          <Text className="px-1 text-muted">{t('daysOff.intro')}</Text>
        )}
        {daysOff.map((dayOff) => (
          <DayOffRow key={dayOff.id} dayOff={dayOff} today={today} />
        ))}
      </>
    );
  }

  return (
    <Screen
      onRefresh={query.refetch}
      header={<ScreenHeader title={t('daysOff.title')} onBack={navigation.goBack} />}
      footer={
        <Button icon="add" label={t('daysOff.add')} onPress={() => navigation.navigate('DayOffEditor', route.params)} />
      }
    >
      <QueryView query={query}>{renderDaysOff}</QueryView>
    </Screen>
  );
}
