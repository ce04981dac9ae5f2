import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../components/ui';
import { live } from '../i18n/en/live';
import { subscribeToLiveEvents } from '../services/liveUpdates';
import type { LiveEventType } from '../types';

function hasBannerText(type: LiveEventType): type is keyof typeof live {
  return type in live;
}

/** Shows a banner for each event that reaches parents only. */
export function useParentBanners(): void {
  const { t } = useTranslation();
  const showToast = useToast();
  const navigationContainer = use(NavigationContainerRefContext);

  useEffect(
    () =>
      subscribeToLiveEvents((type) => {
        // The Review tab shows the submission itself.
        if (type === 'review_pending' && navigationContainer?.getCurrentRoute()?.name === 'Review') return;
        if (hasBannerText(type)) showToast(t(`live.${type}`), 'info');
      }),
    [navigationContainer, showToast, t],
  );
}
