import { OverlayProvider } from '@gluestack-ui/core/overlay/creator';
import { ToastProvider } from '@gluestack-ui/core/toast/creator';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ConfirmProvider } from './ConfirmDialog';
import { useModalLayerIds } from './ModalLayer';

/**
 * Sheets render in the inner OverlayProvider, so their content can call useToast and useConfirm.
 * Toasts and dialogs render in the outer one, above any sheet.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useModalLayerIds(({ ids }) => ids.length > 0);

  return (
    <OverlayProvider>
      <ToastProvider>
        <ConfirmProvider>
          <OverlayProvider>
            <View aria-hidden={isCovered} collapsable={false} className="flex-1">
              {children}
            </View>
          </OverlayProvider>
        </ConfirmProvider>
      </ToastProvider>
    </OverlayProvider>
  );
}
