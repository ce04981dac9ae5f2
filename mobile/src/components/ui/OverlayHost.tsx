import { OverlayProvider } from '@gluestack-ui/core/overlay/creator';
import { ToastProvider } from '@gluestack-ui/core/toast/creator';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ConfirmDialog } from './ConfirmDialog';
import { useModalLayerIds } from './ModalLayer';
import { resolveConfirmRequest, useConfirmStore } from './useConfirm';

/**
 * Sheets and dialogs stack in the inner OverlayProvider in the order that they open, and can call useToast.
 * Toasts render in the outer one, above them all.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useModalLayerIds(({ ids }) => ids.length > 0);
  const confirmRequest = useConfirmStore(({ request }) => request);

  return (
    <OverlayProvider>
      <ToastProvider>
        <OverlayProvider>
          <View aria-hidden={isCovered} collapsable={false} className="flex-1">
            {children}
          </View>
          {confirmRequest && <ConfirmDialog {...confirmRequest.options} onResult={resolveConfirmRequest} />}
        </OverlayProvider>
      </ToastProvider>
    </OverlayProvider>
  );
}
