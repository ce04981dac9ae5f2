import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, View } from 'react-native';

import { ParentVerification } from '../../components/features/pin/ParentVerification';
import { PasswordCheck } from '../../components/features/pin/PasswordCheck';
import { FormScreen, ScreenHeader } from '../../components/layout';
import { ArtTile, TextButton } from '../../components/ui';
import { useModalLayer } from '../../components/ui/useModalLayer';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { signOut } from '../../services/auth';
import { leaveProfile, unlockParentAccess } from '../../services/session';
import type { Member } from '../../types';

/** Covers the mounted screens while the parent token is missing. Without a `parent`, no PIN exists yet. */
export function LockScreen({ parent }: { parent?: Member }): ReactElement {
  const { t } = useTranslation();
  const exitButton = parent ? (
    <TextButton label={t('shell.switchProfile')} onPress={leaveProfile} />
  ) : (
    <TextButton label={t('shell.signOut')} onPress={signOut} />
  );

  // Neither typing nor the back button may reach the covered screen or its sheets.
  useModalLayer();
  useHardwareBack(() => BackHandler.exitApp());

  return (
    <View role="dialog" aria-modal aria-label={t('auth.pin.lockedTitle')} className="absolute inset-0">
      <FormScreen header={<ScreenHeader right={exitButton} />} contentClassName="max-w-md justify-center">
        {parent ? (
          <ParentVerification parent={parent} onVerified={unlockParentAccess} />
        ) : (
          <>
            <View className="items-center">
              <ArtTile name="lock" size={96} shape="circle" />
            </View>
            <PasswordCheck message={t('auth.pin.setupLocked')} onVerified={unlockParentAccess} />
          </>
        )}
      </FormScreen>
    </View>
  );
}
