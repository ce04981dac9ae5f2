import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDevice } from '../../../device/DeviceContext';
import { useChecklist } from '../../../hooks/useChecklist';
import { useCompleteInstance } from '../../../hooks/useCompleteInstance';
import type { Instance, PhotoSource } from '../../../types';
import { BottomSheet, Button, EmptyState, Text } from '../../ui';

/** Done, and the way forward when the camera or the gallery is refused. */
export function TaskActions({ instance }: { instance: Instance }): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const { completeInstance, busySource, denial, dismissDenial } = useCompleteInstance();
  const { remainingCount } = useChecklist(instance);

  function renderSourceButton(source: PhotoSource, label: string, variant: 'primary' | 'secondary'): ReactElement {
    return (
      <Button
        label={label}
        icon={source === 'camera' ? 'camera' : 'images-outline'}
        variant={variant}
        busy={busySource === source}
        onPress={() => completeInstance(instance, source)}
      />
    );
  }

  function openSettings(): void {
    dismissDenial();
    device.openSettings();
  }

  if (remainingCount > 0) {
    return (
      <>
        <Text variant="captionStrong" className="text-center">
          {t('checklist.remaining', { count: remainingCount })}
        </Text>
        <Button label={t('common.done')} icon="lock-closed" disabled onPress={() => completeInstance(instance)} />
      </>
    );
  }
  if (!instance.photoRequired) {
    return <Button label={t('common.done')} icon="checkmark-circle" onPress={() => completeInstance(instance)} />;
  }
  return (
    <>
      {renderSourceButton('camera', t('common.done'), 'primary')}
      {renderSourceButton('gallery', t('child.task.pickFromGallery'), 'secondary')}
      <BottomSheet
        isOpen={denial.isShown}
        onClose={dismissDenial}
        title={t(`child.photo.${denial.kind}.title`)}
        isTitleHidden
        footer={
          <View className="gap-2">
            {denial.kind === 'cameraDenied' &&
              renderSourceButton('gallery', t('child.task.pickFromGallery'), 'primary')}
            {denial.kind === 'galleryDenied' && renderSourceButton('camera', t('child.photo.takePhoto'), 'primary')}
            <Button
              label={t('child.openSettings')}
              icon="settings-outline"
              variant={denial.kind === 'bothDenied' ? 'primary' : 'secondary'}
              onPress={openSettings}
            />
          </View>
        }
      >
        <EmptyState
          art="camera"
          size="compact"
          title={t(`child.photo.${denial.kind}.title`)}
          message={t(`child.photo.${denial.kind}.message`)}
        />
      </BottomSheet>
    </>
  );
}
