import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConnectionBanner } from '../../components/features/ConnectionBanner';
import { FormIntro } from '../../components/features/form';
import { MemberGrid, MemberPortrait } from '../../components/features/MemberGrid';
import { Screen } from '../../components/layout';
import { Button, Icon, Notice, Pressable, TextButton } from '../../components/ui';
import { useApiMutation } from '../../hooks/useApiMutation';
import { updateCachedMe, useChildren } from '../../hooks/useMe';
import { chooseDeviceChildren } from '../../services/membership';
import { useIsCompactWindow } from '../../theme';
import type { Member } from '../../types';
import { getErrorMessage } from '../../utils/errors';

interface ChildOptionProps {
  child: Member;
  isSelected: boolean;
  onPress: () => void;
}

function ChildOption({ child, isSelected, onPress }: ChildOptionProps): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-label={child.displayName}
      aria-checked={isSelected}
      onPress={onPress}
      className={cn(
        'grow items-center gap-1.5 rounded-hero border-2 px-2.5 pb-4 pt-5',
        isSelected ? 'border-selection bg-primary-soft' : 'border-border bg-card',
      )}
    >
      <MemberPortrait member={child} />
      <View className="absolute right-2 top-2">
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isSelected ? 'accent' : 'locked'}
        />
      </View>
    </Pressable>
  );
}

/** Asked once, after a device has joined by code. */
export function DeviceChildrenScreen(): ReactElement {
  const { t } = useTranslation();
  const children = useChildren();
  const isCompact = useIsCompactWindow();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const deviceUpdate = useApiMutation({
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
      contentClassName={isCompact ? 'pt-2' : 'pt-[10%]'}
      footer={
        <>
          {deviceUpdate.isError && <Notice tone="error" message={getErrorMessage(deviceUpdate.error)} />}
          <Button
            label={t('common.continue')}
            disabled={allowedChildIds.length === 0}
            busy={deviceUpdate.isPending}
            onPress={() => deviceUpdate.mutate({ allowedChildIds })}
          />
          <TextButton
            label={t('join.children.everyone')}
            disabled={deviceUpdate.isPending}
            onPress={() => deviceUpdate.mutate({ allowedChildIds: null })}
          />
        </>
      }
    >
      <FormIntro title={t('join.children.title')} message={t('join.children.message')} />
      <ConnectionBanner message={t('auth.needsConnection')} />
      <MemberGrid
        members={children}
        renderCard={(child) => (
          <ChildOption
            child={child}
            isSelected={selectedIds.includes(child.id)}
            onPress={() => toggleChild(child.id)}
          />
        )}
      />
    </Screen>
  );
}
