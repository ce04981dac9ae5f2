import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { Notice } from '../ui';

interface ConnectionBannerProps {
  message?: string;
  className?: string;
}

/** The offline banner, shown only while the server is unreachable. */
export function ConnectionBanner({ message, className }: ConnectionBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (isOnline) return null;
  return (
    <Notice tone="neutral" icon="cloud-offline-outline" message={message ?? t('ui.offline')} className={className} />
  );
}
