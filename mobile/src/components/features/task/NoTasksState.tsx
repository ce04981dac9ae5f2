import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../ui';
import { IdeasButton } from '../idea/IdeasButton';

interface NoTasksStateProps {
  size?: 'regular' | 'compact';
  /** The child for whom the ideas open. */
  childId?: string;
}

export function NoTasksState({ size, childId }: NoTasksStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      size={size}
      art="clipboard"
      title={t('tasks.emptyTitle')}
      message={t('tasks.emptyMessage')}
      action={{ label: t('tasks.addFirst'), icon: 'add', onPress: () => navigation.navigate('TaskEditor') }}
    >
      <IdeasButton section="tasks" childId={childId} className="self-stretch" />
    </EmptyState>
  );
}
