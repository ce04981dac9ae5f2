import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormIntro } from '../../components/features/form';
import { Screen } from '../../components/layout';
import { Avatar, Button, Icon, Notice, Pressable, Text, TextButton } from '../../components/ui';
import { useApiMutation } from '../../hooks/useApiMutation';
import { updateCachedMe, useChildren } from '../../hooks/useMe';
import { chooseDeviceChildren } from '../../services/membership';
import type { Member } from '../../types';
import { getErrorMessage } from '../../utils/errors';

interface ChildOptionProps {
  child: Member;
  isSelected: boolean;
  onPress: () => void;
}

function ChildOption({ child, isSelected, onPress }: ChildOptionProps): ReactElement {
  return (
    <View className="w-1/2 p-1.5">
      <Pressable
        role="checkbox"
        aria-label={child.displayName}
        aria-checked={isSelected}
        onPress={onPress}
        className={cn(
          'grow items-center gap-1.5 rounded-hero border-2 px-3 py-5',
          isSelected ? 'border-selection bg-primary-soft' : 'border-border bg-card',
        )}
      >
        <Avatar avatar={child.avatar} size={96} />
        <Text variant="heading" numberOfLines={2} className="text-center text-[20px]">
          {child.displayName}
        </Text>
        <View className="absolute right-2.5 top-2.5">
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={26}
            color={isSelected ? 'accent' : 'locked'}
          />
        </View>
      </Pressable>
    </View>
  );
}

/** Asked once, after a device has joined by code. */
export function DeviceChildrenScreen(): ReactElement {
  const { t } = useTranslation();
  const children = useChildren();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const choice = useApiMutation({
    mutationFn: chooseDeviceChildren,
    topics: ['family'],
    onSuccess: (device) => updateCachedMe({ device }),
  });
  const allowedChildIds = children.map(({ id }) => id).filter((id) => selectedIds.includes(id));

  function toggleChild(childId: string): void {
    setSelectedIds((ids) => (ids.includes(childId) ? ids.filter((id) => id !== childId) : [...ids, childId]));
  }

  return (
    <Screen
      contentClassName="pt-[10%]"
      footer={
        <>
          {choice.isError && <Notice tone="error" message={getErrorMessage(choice.error)} />}
          <Button
            label={t('common.continue')}
            disabled={allowedChildIds.length === 0}
            busy={choice.isPending}
            onPress={() => choice.mutate({ allowedChildIds })}
          />
          <TextButton
            label={t('join.children.everyone')}
            disabled={choice.isPending}
            onPress={() => choice.mutate({ allowedChildIds: null })}
          />
        </>
      }
    >
      <FormIntro title={t('join.children.title')} message={t('join.children.message')} />
      <View className="-m-1.5 flex-row flex-wrap justify-center">
        {children.map((child) => (
          <ChildOption
            key={child.id}
            child={child}
            isSelected={selectedIds.includes(child.id)}
            onPress={() => toggleChild(child.id)}
          />
        ))}
      </View>
    </Screen>
  );
}
