import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ParentStackParams } from '../../../navigation/types';
import { Button } from '../../ui';

/** Opens the Ideas screen from an empty state or from the end of a list. */
export function IdeasButton({
  className,
  ...params
}: ParentStackParams['Ideas'] & { className?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Button
      variant="secondary"
      icon="bulb-outline"
      label={t('ideas.browse')}
      className={cn('mt-1 min-w-52 self-center', className)}
      onPress={() => navigation.navigate('Ideas', params)}
    />
  );
}
