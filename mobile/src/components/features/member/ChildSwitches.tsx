import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SettingsSwitchRow } from '../settings/SettingsSwitchRow';
import type { ChildForm } from './ChildForm';

export function ChildSwitches({ form: { control } }: { form: ChildForm }): ReactElement {
  const { t } = useTranslation();
  const pictureMode = useController({ control, name: 'pictureMode' }).field;
  const purchasePin = useController({ control, name: 'purchasePinRequired' }).field;

  return (
    <View className="border-y border-border py-1">
      <SettingsSwitchRow
        art="painting"
        label={t('pictureMode.title')}
        description={t('pictureMode.hint')}
        value={pictureMode.value ?? false}
        onChange={pictureMode.onChange}
      />
      <SettingsSwitchRow
        art="lock"
        label={t('settings.members.purchasePin')}
        description={t('settings.members.purchasePinHint')}
        value={purchasePin.value ?? false}
        onChange={purchasePin.onChange}
      />
    </View>
  );
}
