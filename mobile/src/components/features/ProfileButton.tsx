import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveProfile } from '../../hooks/useActiveProfile';
import { leaveProfile } from '../../services/session';
import { Avatar, Pressable } from '../ui';

/** The header's avatar, which opens the Profile Picker. */
export function ProfileButton(): ReactElement {
  const { t } = useTranslation();
  const { avatar } = useActiveProfile();

  return (
    <Pressable aria-label={t('shell.switchProfile')} onPress={leaveProfile}>
      <Avatar avatar={avatar} />
    </Pressable>
  );
}
