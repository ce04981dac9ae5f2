import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useActiveProfile } from '../../../hooks/useActiveProfile';
import type { Instance } from '../../../types';
import { isCounted, type ChildDay, type DayEntry } from '../../../utils/childDay';
import { isSubmitted } from '../../../utils/instanceStatus';
import { Art, Card, EmptyState, SectionHeader, Text } from '../../ui';
import { DayOffCard } from '../dayOff/DayOffCard';
import { InstanceRow } from '../instance/InstanceRow';
import { DayPeriodSections, PictureTiles } from '../picture/PictureTiles';

function AllDoneCard({ isApproved }: { isApproved: boolean }): ReactElement {
  const { t } = useTranslation();

  return (
    <Card className="flex-row items-center gap-3 bg-success-soft">
      <Art name="party" size={52} />
      <View className="flex-1">
        <Text variant="rowTitle">{t('child.home.allDone.title')}</Text>
        <Text variant="caption" className="text-foreground">
          {t(isApproved ? 'child.home.allDone.approved' : 'child.home.allDone.waiting')}
        </Text>
      </View>
    </Card>
  );
}

interface DaySectionsProps {
  day: ChildDay;
  onOpenInstance: (instance: Instance) => void;
}

export function DaySections({ day, onOpenInstance }: DaySectionsProps): ReactElement {
  const { t } = useTranslation();
  const { pictureMode } = useActiveProfile();
  const { today, earlier, comingUp } = day;
  const hasOtherDates = earlier.length + comingUp.length > 0;
  const totalCount = today.filter(isCounted).length;
  const doneCount = today.filter(({ status }) => status === 'approved').length;
  const isAllDone =
    totalCount > 0 && [...earlier, ...today].filter(isCounted).every(({ status }) => isSubmitted(status));

  if (!day.child.hasTasks && today.length === 0 && !hasOtherDates) {
    return (
      <EmptyState art="seedling" title={t('child.home.noTasks.title')} message={t('child.home.noTasks.message')} />
    );
  }

  function renderSection(title: string, entries: DayEntry[], detail?: string): ReactElement | null {
    if (entries.length === 0) return null;
    return (
      <>
        <SectionHeader title={title} detail={detail} />
        {pictureMode ? (
          <PictureTiles entries={entries} onOpenInstance={onOpenInstance} />
        ) : (
          <View className="gap-2">
            {entries.map((entry) => (
              <InstanceRow key={entry.instance.id} {...entry} today={day.date} onPress={onOpenInstance} />
            ))}
          </View>
        )}
      </>
    );
  }

  return (
    <>
      <DayOffCard entries={today} />
      {isAllDone && <AllDoneCard isApproved={doneCount === totalCount} />}
      {renderSection(t('child.home.earlier'), earlier)}
      {pictureMode ? (
        <DayPeriodSections entries={today} onOpenInstance={onOpenInstance} />
      ) : (
        renderSection(
          t('common.today'),
          today,
          totalCount > 0 ? t('child.home.doneCount', { doneCount, totalCount }) : undefined,
        )
      )}
      {today.length === 0 && (
        <EmptyState
          art="sun"
          size={hasOtherDates ? 'compact' : 'regular'}
          title={t('child.home.freeDay.title')}
          message={t('child.home.freeDay.message')}
        />
      )}
      {renderSection(t('child.home.comingUp'), comingUp)}
    </>
  );
}
