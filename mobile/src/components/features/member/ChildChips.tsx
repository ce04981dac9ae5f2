import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useChildren } from '../../../hooks/useMe';
import { Chip } from '../../ui';

interface ChildChipsProps {
  /** The selected child's ID. */
  value: string | undefined;
  onChange: (childId: string) => void;
}

export function ChildChips({ value, onChange }: ChildChipsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View role="radiogroup" aria-label={t('parentHome.child')} className="shrink flex-row flex-wrap gap-2">
      {useChildren().map(({ id, displayName, avatar }) => (
        <Chip key={id} label={displayName} avatar={avatar} selected={id === value} onPress={() => onChange(id)} />
      ))}
    </View>
  );
}
