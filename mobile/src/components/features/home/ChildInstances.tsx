import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChildToday, Instance, Today } from '../../../types';
import { getInstanceStatus } from '../../../utils/instanceStatus';
import { EmptyState, SectionHeader, Text } from '../../ui';
import { InstanceRow } from '../instance/InstanceRow';
import { ProofPhoto } from '../photo/ProofPhoto';
import { NoTasksState } from '../task/NoTasksState';

/** A child's instances as a parent sees them, with each photo and review note. */
export function ChildInstances({ child, today }: { child: ChildToday; today: Today }): ReactElement {
  const { t } = useTranslation();
  const { displayName: name, doneCount, totalCount, comingUp } = child;
  const instances = [...child.resubmittable, ...child.instances];

  function renderInstance(instance: Instance): ReactElement {
    const status = getInstanceStatus(instance, { date: today.date, nowMs: Date.parse(today.now) });
    return (
      <InstanceRow key={instance.id} instance={instance} status={status} today={today.date}>
        {instance.state === 'rejected' && instance.reviewNote ? (
          <Text className="rounded-field bg-input px-3 py-2">
            {t('parentHome.day.note', { note: instance.reviewNote })}
          </Text>
        ) : null}
        {instance.photoUrl && <ProofPhoto photoUrl={instance.photoUrl} label={t('review.photo', { name })} />}
      </InstanceRow>
    );
  }

  function renderEmptyState(): ReactElement {
    if (!child.hasTasks) return <NoTasksState size="compact" childId={child.id} />;
    return <EmptyState size="compact" art="sun" title={t('parentHome.day.free')} />;
  }

  return (
    <>
      <SectionHeader
        title={t('common.today')}
        detail={totalCount > 0 ? t('stats.approvedOf', { approvedCount: doneCount, count: totalCount }) : undefined}
      />
      {instances.length > 0 ? instances.map(renderInstance) : renderEmptyState()}
      {comingUp.length > 0 && <SectionHeader title={t('parentHome.day.comingUp')} />}
      {comingUp.map(renderInstance)}
    </>
  );
}
