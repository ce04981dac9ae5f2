import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../device/DeviceContext';
import { getErrorMessage } from '../../utils/errors';
import { ErrorState, SkeletonList } from '../ui';

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused' | 'isFetching'> & { refetch: () => unknown };
  skeleton?: ReactNode;
  /** "compact" is for a section of a screen that has other content. */
  size?: 'regular' | 'compact';
  children: (data: Data) => ReactNode;
}

/** Renders the loading, offline, error or content state of `query`. Cached data takes precedence over the others. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonList />,
  size,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  const { connectivity } = useDevice();

  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isPaused) {
    return (
      <ErrorState
        size={size}
        title={t('shell.offlineTitle')}
        message={t('shell.offlineMessage')}
        onRetry={connectivity.refresh}
      />
    );
  }
  if (query.error) {
    return (
      <ErrorState
        size={size}
        message={getErrorMessage(query.error)}
        isRetrying={query.isFetching}
        onRetry={() => query.refetch()}
      />
    );
  }
  return skeleton;
}
