import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useActiveProfile } from '../../../hooks/useActiveProfile';
import type { Instance } from '../../../types';
import { isCounted, type ChildDay, type DayEntry } from '../../../utils/childDay';
import { EmptyState, SectionHeader } from '../../ui';
import { InstanceRow } from '../instance/InstanceRow';
import { DayPeriodSections } from '../picture/DayPeriodSections';
import { PictureTiles } from '../picture/PictureTiles';
import { getDayOutcome } from './dayOutcome';

interface DaySectionsProps {
  day: ChildDay;
  onOpenInstance: (instance: Instance) => void;
}

export function DaySections({ day, onOpenInstance }: DaySectionsProps): ReactElement {
  const { t } = useTranslation();
  const { pictureMode } = useActiveProfile();
  const { today, earlier, comingUp } = day;
  const hasOtherDates = earlier.length + comingUp.length > 0;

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

  function renderToday(): ReactElement | null {
    if (today.length === 0) {
      return (
        <EmptyState
          art="sun"
          size={hasOtherDates ? 'compact' : 'regular'}
          title={t('child.home.freeDay.title')}
          message={t('child.home.freeDay.message')}
        />
      );
    }
    if (pictureMode) return <DayPeriodSections entries={today} onOpenInstance={onOpenInstance} />;

    const totalCount = today.filter(isCounted).length;
    const doneCount = today.filter(({ status }) => status === 'approved').length;
    // The count is of approvals, so it would contradict the notice that everything is done.
    const showsProgress = totalCount > 0 && (doneCount === totalCount || getDayOutcome(day) === undefined);
    const progress = showsProgress ? t('child.home.doneCount', { doneCount, totalCount }) : undefined;
    return renderSection(t('common.today'), today, progress);
  }

  return (
    <>
      {renderSection(t('child.home.earlier'), earlier)}
      {renderToday()}
      {renderSection(t('child.home.comingUp'), comingUp)}
    </>
  );
}
