import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { isBefore } from 'date-fns/isBefore';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRegenerateInviteCode } from '../../../hooks/useInviteCode';
import { useInviteCodeActions } from '../../../hooks/useInviteCodeActions';
import { useParentFamily } from '../../../hooks/useMe';
import { useServerMinute } from '../../../hooks/useServerMinute';
import { MAX_CONTROL_FONT_SCALE, useHasLargeText, useIsNarrowLayout } from '../../../theme';
import { Card, Icon, IconButton, Pressable, Skeleton, Text, TextButton } from '../../ui';

function InviteCode({ inviteCode }: { inviteCode: string }): ReactElement {
  const { t } = useTranslation();
  const { copyCode, shareCode } = useInviteCodeActions();

  return (
    <View className="-mr-2.5 flex-row items-center">
      <Pressable
        accessibilityHint={t('parentHome.invite.copy')}
        onPress={() => copyCode(inviteCode)}
        className="min-h-11 justify-center"
      >
        <Text variant="rowTitle" maxFontSizeMultiplier={1.4} className="font-black tracking-[2.5px]">
          {inviteCode}
        </Text>
      </Pressable>
      <IconButton
        variant="plain"
        icon="share-outline"
        color="accent"
        label={t('parentHome.invite.share')}
        onPress={() => shareCode(inviteCode)}
      />
    </View>
  );
}

/** Shows the invite code, or offers a new one once it has expired. */
export function InviteCodeCard(): ReactElement {
  const { t } = useTranslation();
  const { data: family, isFetching, refetch } = useParentFamily();
  const regeneration = useRegenerateInviteCode();
  const hasLargeText = useHasLargeText();
  const isNarrow = useIsNarrowLayout();
  const now = useServerMinute();
  const isExpired = family?.inviteCodeExpiresAt !== undefined && isBefore(family.inviteCodeExpiresAt, now);

  function renderAction(): ReactElement {
    if (isExpired) {
      const isBusy = regeneration.isPending || isFetching;
      return <TextButton label={t('parentHome.invite.renew')} busy={isBusy} onPress={regeneration.mutate} />;
    }
    if (family?.inviteCode) return <InviteCode inviteCode={family.inviteCode} />;
    if (isFetching) return <Skeleton className="h-5 w-28" />;
    return <TextButton label={t('parentHome.invite.reload')} onPress={refetch} />;
  }

  return (
    <Card className={cn('min-h-12 flex-row items-center justify-end gap-x-2 px-3.5 py-0', hasLargeText && 'flex-wrap')}>
      <View className={cn('grow flex-row items-center gap-3', hasLargeText ? 'max-w-full' : 'shrink')}>
        {!isNarrow && <Icon name="person-add-outline" color="muted" />}
        <Text maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} className="shrink py-2 text-[14px] text-muted">
          {t(isExpired ? 'parentHome.invite.expired' : 'parentHome.invite.label')}
        </Text>
      </View>
      {renderAction()}
    </Card>
  );
}
