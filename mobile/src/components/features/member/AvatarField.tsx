import type { ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ArtGrid, Text } from '../../ui';

interface AvatarFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

export function AvatarField<Values extends FieldValues, Output>({
  control,
  name,
}: AvatarFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name }).field;

  return (
    <View className="gap-1.5">
      <Text variant="captionStrong" className="px-1">
        {t('auth.member.avatar')}
      </Text>
      <ArtGrid kind="avatar" label={t('auth.member.avatar')} value={value} onChange={onChange} />
    </View>
  );
}
