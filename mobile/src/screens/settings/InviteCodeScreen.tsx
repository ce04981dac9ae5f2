import { millisecondsInDay } from 'date-fns/constants';
import { isBefore } from 'date-fns/isBefore';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '../../components/features/ConnectionBanner';
import { InviteCodeHero, InviteCodeSkeleton } from '../../components/features/join/InviteCodeHero';
import { QueryView } from '../../components/features/QueryView';
import { SettingsRow } from '../../components/features/settings/SettingsRow';
import { Screen, ScreenHeader } from '../../components/layout';
import { EmptyState, ListGroup, SectionHeader, TextButton, useConfirm } from '../../components/ui';
import { useRegenerateInviteCode } from '../../hooks/useInviteCode';
import { useParentFamily } from '../../hooks/useMe';
import { useServerMinute } from '../../hooks/useServerMinute';
import type { ParentScreenProps } from '../../navigation/types';

function InviteCodeDetails({ inviteCode, expiresAt }: { inviteCode: string; expiresAt: string }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const regeneration = useRegenerateInviteCode();
  const now = useServerMinute();
  const remainingDayCount = Math.round((Date.parse(expiresAt) - Number(now)) / millisecondsInDay);

  async function confirmRegeneration(): Promise<void> {
    const isConfirmed = await confirm({
      art: 'envelope',
      title: t('settings.invite.regenerateTitle'),
      message: t('settings.invite.regenerateMessage'),
      confirmLabel: t('settings.invite.regenerateConfirm'),
    });
    if (isConfirmed) regeneration.mutate();
  }

  if (isBefore(expiresAt, now)) {
    return (
      <EmptyState
        art="hourglass"
        title={t('settings.invite.expiredTitle')}
        message={t('settings.invite.expiredMessage')}
        action={{ label: t('settings.invite.regenerate'), busy: regeneration.isPending, onPress: regeneration.mutate }}
      />
    );
  }
  return (
    <>
      <InviteCodeHero inviteCode={inviteCode} hint={t('settings.invite.validity', { count: remainingDayCount })} />
      <SectionHeader size="small" title={t('settings.invite.howTo')} />
      <ListGroup>
        <SettingsRow art="phone" label={t('join.asChild')} description={t('settings.invite.childSteps')} />
        <SettingsRow art="wave" label={t('join.asParent')} description={t('settings.invite.parentSteps')} />
      </ListGroup>
      <TextButton
        icon="refresh"
        label={t('settings.invite.regenerate')}
        busy={regeneration.isPending}
        onPress={confirmRegeneration}
      />
    </>
  );
}

export function InviteCodeScreen({ navigation }: ParentScreenProps<'InviteCode'>): ReactElement {
  const { t } = useTranslation();
  const familyQuery = useParentFamily();

  return (
    <Screen header={<ScreenHeader title={t('join.code')} onBack={navigation.goBack} />} onRefresh={familyQuery.refetch}>
      <ConnectionBanner message={t('settings.offline')} />
      <QueryView query={familyQuery} skeleton={<InviteCodeSkeleton />}>
        {(family) =>
          family?.inviteCode &&
          family.inviteCodeExpiresAt && (
            <InviteCodeDetails inviteCode={family.inviteCode} expiresAt={family.inviteCodeExpiresAt} />
          )
        }
      </QueryView>
    </Screen>
  );
}
