import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormIntro } from '../../components/features/form';
import { InviteCodeHero, InviteCodeSkeleton } from '../../components/features/join/InviteCodeHero';
import { QueryView } from '../../components/features/QueryView';
import { Screen } from '../../components/layout';
import { Button } from '../../components/ui';
import { useFamily } from '../../hooks/useActiveProfile';
import { useParentFamily } from '../../hooks/useMe';
import type { ParentScreenProps } from '../../navigation/types';

export function FamilyCreatedScreen({ navigation }: ParentScreenProps<'FamilyCreated'>): ReactElement {
  const { t } = useTranslation();
  const familyName = useFamily().name;
  const familyQuery = useParentFamily();

  return (
    <Screen
      contentClassName="justify-center pt-4"
      footer={<Button label={t('auth.created.continue')} onPress={() => navigation.replace('ParentTabs')} />}
    >
      <FormIntro art="party" title={t('auth.created.title')} message={t('auth.created.message', { familyName })} />
      <QueryView query={familyQuery} skeleton={<InviteCodeSkeleton />} size="compact">
        {(family) =>
          family?.inviteCode && <InviteCodeHero inviteCode={family.inviteCode} hint={t('auth.created.hint')} />
        }
      </QueryView>
    </Screen>
  );
}
