import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsCompactWindow } from '../../../theme';
import { ArtTile } from '../../ui';
import { NewPinEntry } from './NewPinEntry';

/** Fills a screen on which a parent chooses a PIN. */
export function SetupPinEntry(props: Omit<ComponentProps<typeof NewPinEntry>, 'message'>): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactWindow();

  return (
    <View className="grow justify-center gap-3">
      {!isCompact && (
        <View className="items-center">
          <ArtTile name="lock" size={72} shape="circle" />
        </View>
      )}
      <NewPinEntry message={t('auth.setup.pinMessage')} {...props} />
    </View>
  );
}
