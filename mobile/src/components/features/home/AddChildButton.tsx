import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Pressable, Text } from '../../ui';

export function AddChildButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Pressable
      aria-label={t('parentHome.addChild')}
      onPress={() => navigation.navigate('AddChild')}
      className="min-h-12 grow flex-row items-center justify-center gap-1.5 rounded-card border-[1.5px] border-dashed border-locked px-3"
    >
      <Icon name="add" color="accent" />
      <Text variant="label" className="shrink text-accent">
        {t('parentHome.addChild')}
      </Text>
    </Pressable>
  );
}
