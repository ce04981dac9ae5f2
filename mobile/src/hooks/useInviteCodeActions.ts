import { useTranslation } from 'react-i18next';

import { useToast } from '../components/ui';
import { useDevice } from '../device/DeviceContext';
import { useFamily } from './useActiveProfile';

interface InviteCodeActions {
  copyCode: (inviteCode: string) => Promise<void>;
  shareCode: (inviteCode: string) => Promise<void>;
}

export function useInviteCodeActions(): InviteCodeActions {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const showToast = useToast();
  const familyName = useFamily().name;

  function showFailure(): void {
    showToast(t('errors.unknown'), 'error');
  }

  return {
    copyCode: (inviteCode) => sharing.copyText(inviteCode).then(() => showToast(t('auth.created.copied')), showFailure),
    shareCode: (inviteCode) =>
      sharing.shareText(t('auth.created.shareText', { familyName, inviteCode })).catch(showFailure),
  };
}
