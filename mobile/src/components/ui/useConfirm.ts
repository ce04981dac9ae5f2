import { useCallback, useEffect, useId } from 'react';
import { create } from 'zustand';

import type { ConfirmOptions } from './ConfirmDialog';

interface ConfirmRequest {
  callerId: string;
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

export const useConfirmStore = create<{ request: ConfirmRequest | null }>(() => ({ request: null }));

export function resolveConfirmRequest(isConfirmed: boolean): void {
  useConfirmStore.getState().request?.resolve(isConfirmed);
  useConfirmStore.setState({ request: null });
}

/** Returns a function that opens the dialog and resolves to true if the user confirms. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const callerId = useId();

  // A dialog must not outlive its screen, for example when the session ends while it is open.
  useEffect(
    () => () => {
      if (useConfirmStore.getState().request?.callerId === callerId) resolveConfirmRequest(false);
    },
    [callerId],
  );

  return useCallback(
    (options) => {
      // A second request cancels the first, so a double tap cannot confirm an action twice.
      resolveConfirmRequest(false);
      return new Promise((resolve) => useConfirmStore.setState({ request: { callerId, options, resolve } }));
    },
    [callerId],
  );
}
