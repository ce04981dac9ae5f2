import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletionForm } from '../../components/features/settings/DeletionForm';
import { useFamily } from '../../hooks/useActiveProfile';
import { useParents } from '../../hooks/useMe';
import { deleteAccount } from '../../services/account';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const familyName = useFamily().name;
  const scope = useParents().length === 1 ? 'withFamily' : 'accountOnly';

  return (
    <DeletionForm
      title={t('settings.deleteAccount.title')}
      headline={t(`settings.deleteAccount.${scope}.headline`)}
      message={t(`settings.deleteAccount.${scope}.message`, { familyName })}
      requestDeletion={deleteAccount}
    />
  );
}
