import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../ui';

export function NoTasksState({ size }: { size?: 'regular' | 'compact' }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      size={size}
      art="clipboard"
      title={t('tasks.emptyTitle')}
      message={t('tasks.emptyMessage')}
      action={{ label: t('tasks.addFirst'), icon: 'add', onPress: () => navigation.navigate('TaskEditor') }}
    />
  );
}
