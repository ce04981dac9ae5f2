import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { FlashList } from '@shopify/flash-list';
import type { RawTimeZone } from '@vvo/tzdb';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDevice } from '../../../device/DeviceContext';
import { describeTimezone, formatTimezone, searchTimezones } from '../../../utils/timezones';
import { EmptyState, Icon, Pressable, Text, TextField } from '../../ui';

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
          <Text variant="caption">{describeTimezone(zone)}</Text>
        </View>
        {isSelected && <Icon name="checkmark-circle" color="accent" />}
      </Pressable>
    </View>
  );
}

interface TimezoneListProps {
  value: string;
  isDisabled?: boolean;
  /** `isSelected` is true if `timezone` is `value` or another name of it. */
  onSelect: (timezone: string, isSelected: boolean) => void;
}

/** A search field and its results, for a screen that does not scroll itself. */
export function TimezoneList({ value, isDisabled = false, onSelect }: TimezoneListProps): ReactElement {
  const { t } = useTranslation();
  const deviceTimezone = useDevice().getTimezone();
  const [query, setQuery] = useState('');

  return (
    <>
      <TextField
        isLabelHidden
        label={t('settings.timezone.search')}
        placeholder={t('settings.timezone.searchPlaceholder')}
        value={query}
        onChangeText={setQuery}
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
      />
      <FlashList
        data={searchTimezones(query, [value, deviceTimezone])}
        keyExtractor={(zone) => zone.name}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        automaticallyAdjustKeyboardInsets
        renderItem={({ item: zone }) => {
          const isSelected = zone.group.includes(value);
          return (
            <TimezoneOption
              zone={zone}
              isSelected={isSelected}
              isDisabled={isDisabled}
              onPress={() => onSelect(zone.name, isSelected)}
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
    </>
  );
}
