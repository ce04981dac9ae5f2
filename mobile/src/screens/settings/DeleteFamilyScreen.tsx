import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletionForm } from '../../components/features/settings/DeletionForm';
import { useFamily } from '../../hooks/useActiveProfile';
import { deleteFamily } from '../../services/family';

export function DeleteFamilyScreen(): ReactElement {
  const { t } = useTranslation();
  const family = useFamily();

  return (
    <DeletionForm
      title={t('settings.deleteFamily.title')}
      headline={t('settings.deleteFamily.headline', { familyName: family.name })}
      message={t('settings.deleteFamily.message')}
      requestDeletion={(confirmation) => deleteFamily(family.id, confirmation)}
    />
  );
}
