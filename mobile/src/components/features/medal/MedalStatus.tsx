import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Achievement } from '../../../types';
import { Text } from '../../ui';

export function MedalStatus({ medal }: { medal: Achievement }): ReactElement {
  const { t } = useTranslation();

  return (
    <Text variant="caption" className={cn('text-center text-[12px]', medal.earnedAt && 'text-success')}>
      {medal.earnedAt ? t('medals.earned') : t('medals.progress', { current: medal.progress, total: medal.threshold })}
    </Text>
  );
}
