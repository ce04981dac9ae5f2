import { OverlayProvider } from '@gluestack-ui/core/overlay/creator';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ConfirmDialog } from './ConfirmDialog';
import { ToastProvider } from './Toast';
import { resolveConfirmRequest, useConfirmStore } from './useConfirm';
import { useModalLayerIds } from './useModalLayer';

/** Sheets and dialogs stack above `children` in the order that they open. Toasts render above them all. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useModalLayerIds(({ ids }) => ids.length > 0);
  const confirmRequest = useConfirmStore(({ request }) => request);

  return (
    <ToastProvider>
      <OverlayProvider>
        <View aria-hidden={isCovered} collapsable={false} className="flex-1">
          {children}
        </View>
        {confirmRequest && <ConfirmDialog {...confirmRequest.options} onResult={resolveConfirmRequest} />}
      </OverlayProvider>
    </ToastProvider>
  );
}
