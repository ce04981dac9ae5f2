import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { FlashList } from '@shopify/flash-list';
import type { RawTimeZone } from '@vvo/tzdb';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { ConnectionBanner } from '../../components/features/ConnectionBanner';
import { Screen, ScreenHeader } from '../../components/layout';
import { EmptyState, Icon, Pressable, Text, TextField, useConfirm, useToast } from '../../components/ui';
import { useDevice } from '../../device/DeviceContext';
import { useFamily } from '../../hooks/useActiveProfile';
import { useUpdateFamily } from '../../hooks/useUpdateFamily';
import type { ParentScreenProps } from '../../navigation/types';
import { getErrorMessage } from '../../utils/errors';
import { formatTimezone, searchTimezones } from '../../utils/timezones';

interface TimezoneOptionProps {
  zone: RawTimeZone;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function TimezoneOption({ zone, isSelected, isDisabled, onPress }: TimezoneOptionProps): ReactElement {
  return (
    <View className="pb-1.5">
      <Pressable
        role="radio"
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={onPress}
        className={cn(
          'flex-row items-center gap-3 rounded-tile border-2 px-3.5 py-2.5',
          isSelected ? 'border-selection bg-primary-soft' : 'border-transparent bg-card',
          isDisabled && 'opacity-40',
        )}
      >
        <View className="flex-1">
          <Text variant="label">{formatTimezone(zone.name)}</Text>
          <Text variant="caption">
            {zone.countryName} · {zone.alternativeName}
          </Text>
        </View>
        {isSelected && <Icon name="checkmark-circle" color="accent" />}
      </Pressable>
    </View>
  );
}

export function TimezoneScreen({ navigation }: ParentScreenProps<'Timezone'>): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const familyTimezone = useFamily().timezone;
  const deviceTimezone = useDevice().getTimezone();
  const [query, setQuery] = useState('');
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
      <TextField
        isLabelHidden
        label={t('settings.timezone.search')}
        placeholder={t('settings.timezone.search')}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        returnKeyType="search"
      />
      <FlashList
        data={searchTimezones(query, [familyTimezone, deviceTimezone])}
        keyExtractor={(zone) => zone.name}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        renderItem={({ item: zone }) => {
          const isSelected = zone.group.includes(familyTimezone);
          return (
            <TimezoneOption
              zone={zone}
              isSelected={isSelected}
              isDisabled={update.isPending}
              onPress={isSelected ? navigation.goBack : () => confirmTimezone(zone.name)}
            />
          );
        }}
        ListEmptyComponent={
          <EmptyState
            size="compact"
            art="globe"
            title={t('settings.timezone.emptyTitle')}
            message={t('settings.timezone.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
