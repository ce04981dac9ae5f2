import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConnectionBanner } from '../../components/features/ConnectionBanner';
import { TimezoneList } from '../../components/features/settings/TimezoneList';
import { Screen, ScreenHeader } from '../../components/layout';
import { useConfirm, useToast } from '../../components/ui';
import { useFamily } from '../../hooks/useActiveProfile';
import { useUpdateFamily } from '../../hooks/useUpdateFamily';
import type { ParentScreenProps } from '../../navigation/types';
import { getErrorMessage } from '../../utils/errors';
import { formatTimezone } from '../../utils/timezones';

export function TimezoneScreen({ navigation }: ParentScreenProps<'Timezone'>): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const familyTimezone = useFamily().timezone;
  const update = useUpdateFamily();

  async function confirmTimezone(timezone: string): Promise<void> {
    Keyboard.dismiss();
    const isConfirmed = await confirm({
      art: 'globe',
      title: t('settings.timezone.confirmTitle', { city: formatTimezone(timezone) }),
      message: t('settings.timezone.confirmMessage'),
      confirmLabel: t('settings.timezone.confirm'),
    });
    if (!isConfirmed) return;
    update.mutate(
      { timezone },
      {
        onSuccess: () => {
          showToast(t('settings.saved'));
          navigation.goBack();
        },
        onError: (error) => showToast(getErrorMessage(error), 'error'),
      },
    );
  }

  return (
    <Screen
      scrollable={false}
      header={<ScreenHeader title={t('settings.timezone.title')} onBack={navigation.goBack} />}
    >
      <ConnectionBanner message={t('settings.offline')} />
      <TimezoneList
        value={familyTimezone}
        isDisabled={update.isPending}
        onSelect={(timezone, isSelected) => (isSelected ? navigation.goBack() : confirmTimezone(timezone))}
      />
    </Screen>
  );
}
