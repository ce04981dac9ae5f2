import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../ui';

export function NoChildrenState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      art="seedling"
      title={t('parentHome.noChildrenTitle')}
      message={t('parentHome.noChildrenMessage')}
      action={{ label: t('parentHome.addChild'), icon: 'add', onPress: () => navigation.navigate('AddChild') }}
    />
  );
}
