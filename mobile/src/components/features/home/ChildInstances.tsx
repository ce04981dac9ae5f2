import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEarlierInstances } from '../../../hooks/useEarlierInstances';
import type { ChildToday, Instance, Today } from '../../../types';
import { isCounted, type DayEntry } from '../../../utils/childDay';
import { formatRelativeDate } from '../../../utils/format';
import { getInstanceStatus } from '../../../utils/instanceStatus';
import { listRecentDates } from '../../../utils/recentDates';
import { EmptyState, SectionHeader, SkeletonList, Text } from '../../ui';
import { InstanceRow } from '../instance/InstanceRow';
import { QueryView } from '../QueryView';
import { RejectSheet } from '../review/RejectSheet';
import { NoTasksState } from '../task/NoTasksState';
import { DayPicker } from './DayPicker';
import { InstanceActionsSheet } from './InstanceActionsSheet';

/** A child's instances of today or of one of the last seven days, as a parent sees them. Each opens its actions. */
export function ChildInstances({ child, today }: { child: ChildToday; today: Today }): ReactElement {
  const { t } = useTranslation();
  const earlierQuery = useEarlierInstances(child.id, today.date);
  const [pickedDate, setPickedDate] = useState<string>();
  // A copy, so that a refetch cannot change which submission or review the open sheet acts on.
  const [openEntry, setOpenEntry] = useState<DayEntry>();
  const [instanceToReject, setInstanceToReject] = useState<Instance>();

  const dates = listRecentDates(today.date);
  const date = pickedDate && dates.includes(pickedDate) ? pickedDate : today.date;
  const recentEntries = [...(earlierQuery.data ?? []), ...child.instances].map(buildEntry);
  const entries = recentEntries.filter(({ instance }) => instance.date === date);
  const count = entries.filter(isCounted).length;
  const approvedCount = entries.filter(({ status }) => status === 'approved').length;

  function buildEntry(instance: Instance): DayEntry {
    return { instance, status: getInstanceStatus(instance, { date: today.date, nowMs: Date.parse(today.now) }) };
  }

  function openRejection(instance: Instance): void {
    setOpenEntry(undefined);
    setInstanceToReject(instance);
  }

  function renderEntry(entry: DayEntry): ReactElement {
    const { id, state, reviewNote } = entry.instance;
    return (
      <InstanceRow
        key={id}
        {...entry}
        today={date === today.date ? date : undefined}
        onPress={() => setOpenEntry(entry)}
      >
        {state === 'rejected' && reviewNote ? (
          <Text className="rounded-field bg-input px-3 py-2">{t('parentHome.day.note', { note: reviewNote })}</Text>
        ) : null}
      </InstanceRow>
    );
  }

  function renderList(listedEntries: DayEntry[], emptyTitle: string): ReactElement {
    if (listedEntries.length === 0) return <EmptyState size="compact" art="sun" title={emptyTitle} />;
    return (
      <>
        {listedEntries.map(renderEntry)}
        <Text variant="caption" className="px-1 text-center">
          {t('parentHome.day.hint')}
        </Text>
      </>
    );
  }

  function renderToday(): ReactElement {
    const listedEntries = [...child.resubmittable.map(buildEntry), ...entries];
    const hasNoTasks = listedEntries.length === 0 && !child.hasTasks;
    return (
      <>
        {hasNoTasks ? (
          <NoTasksState size="compact" childId={child.id} />
        ) : (
          renderList(listedEntries, t('parentHome.day.free'))
        )}
        {child.comingUp.length > 0 && <SectionHeader title={t('parentHome.day.comingUp')} />}
        {child.comingUp.map(buildEntry).map(renderEntry)}
      </>
    );
  }

  return (
    <>
      <DayPicker dates={dates} entries={recentEntries} value={date} onChange={setPickedDate} />
      <SectionHeader
        title={formatRelativeDate(date, today.date)}
        detail={count > 0 ? t('stats.approvedOf', { approvedCount, count }) : undefined}
      />
      {date === today.date ? (
        renderToday()
      ) : (
        <QueryView query={earlierQuery} size="compact" skeleton={<SkeletonList rowCount={2} />}>
          {() => renderList(entries, t('parentHome.day.freeEarlier'))}
        </QueryView>
      )}
      {openEntry && (
        <InstanceActionsSheet
          {...openEntry}
          childName={child.displayName}
          today={today.date}
          onReject={() => openRejection(openEntry.instance)}
          onClose={() => setOpenEntry(undefined)}
        />
      )}
      {instanceToReject && (
        <RejectSheet
          instance={instanceToReject}
          childName={child.displayName}
          onClose={() => setInstanceToReject(undefined)}
        />
      )}
    </>
  );
}
