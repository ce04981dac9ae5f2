import type { ComponentProps, ReactElement } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { OfflineBanner } from '../ui';

/** The offline banner, shown only while the server is unreachable. */
export function ConnectionBanner(props: ComponentProps<typeof OfflineBanner>): ReactElement | null {
  return useIsOnline() ? null : <OfflineBanner {...props} />;
}
