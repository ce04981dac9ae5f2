import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useInviteCodeActions } from '../../../hooks/useInviteCodeActions';
import { Button, ButtonRow, HeroCard, Skeleton, SkeletonGroup, Text } from '../../ui';

export function InviteCodeHero({ inviteCode, hint }: { inviteCode: string; hint: string }): ReactElement {
  const { t } = useTranslation();
  const { copyCode, shareCode } = useInviteCodeActions();

  return (
    <>
      <HeroCard hasSpecks={false} className="items-center gap-1 py-6">
        <Text variant="label" className="text-on-hero-muted">
          {t('auth.created.inviteCode')}
        </Text>
        <Text selectable variant="display" maxFontSizeMultiplier={1} className="tracking-[6px] text-on-hero">
          {inviteCode}
        </Text>
        <Text className="max-w-72 text-center text-on-hero-muted">{hint}</Text>
      </HeroCard>
      <ButtonRow>
        <Button
          variant="secondary"
          icon="copy-outline"
          label={t('auth.created.copy')}
          onPress={() => copyCode(inviteCode)}
        />
        <Button
          variant="secondary"
          icon="share-outline"
          label={t('auth.created.share')}
          onPress={() => shareCode(inviteCode)}
        />
      </ButtonRow>
    </>
  );
}

export function InviteCodeSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton className="h-[166px] rounded-3xl" />
      <ButtonRow>
        <Skeleton className="h-[54px]" />
        <Skeleton className="h-[54px]" />
      </ButtonRow>
    </SkeletonGroup>
  );
}
