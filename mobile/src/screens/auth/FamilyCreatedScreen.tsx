import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormIntro } from '../../components/features/form';
import { QueryView } from '../../components/features/QueryView';
import { Screen } from '../../components/layout';
import { Button, HeroCard, Skeleton, SkeletonGroup, Text } from '../../components/ui';
import { useFamily } from '../../hooks/useActiveProfile';
import { useInviteCodeActions } from '../../hooks/useInviteCodeActions';
import { useParentFamily } from '../../hooks/useMe';
import type { ParentScreenProps } from '../../navigation/types';

function InviteCode({ inviteCode }: { inviteCode: string }): ReactElement {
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
        <Text className="max-w-72 text-center text-on-hero-muted">{t('auth.created.hint')}</Text>
      </HeroCard>
      <View className="flex-row gap-3">
        <Button
          variant="secondary"
          icon="copy-outline"
          label={t('auth.created.copy')}
          onPress={() => copyCode(inviteCode)}
          className="flex-1"
        />
        <Button
          variant="secondary"
          icon="share-outline"
          label={t('auth.created.share')}
          onPress={() => shareCode(inviteCode)}
          className="flex-1"
        />
      </View>
    </>
  );
}

export function FamilyCreatedScreen({ navigation }: ParentScreenProps<'FamilyCreated'>): ReactElement {
  const { t } = useTranslation();
  const familyName = useFamily().name;
  const familyQuery = useParentFamily();
  const skeleton = (
    <SkeletonGroup>
      <Skeleton className="h-56 rounded-3xl" />
    </SkeletonGroup>
  );

  return (
    <Screen
      contentClassName="justify-center pt-4"
      footer={<Button label={t('auth.created.continue')} onPress={() => navigation.replace('ParentTabs')} />}
    >
      <FormIntro art="party" title={t('auth.created.title')} message={t('auth.created.message', { familyName })} />
      <QueryView query={familyQuery} skeleton={skeleton} size="compact">
        {(family) => family?.inviteCode && <InviteCode inviteCode={family.inviteCode} />}
      </QueryView>
    </Screen>
  );
}
