import { useEffect, useId } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

/** IDs of the open layers, bottom first. Only the last one is exposed to screen readers and the back button. */
export const useModalLayerIds = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Registers the caller as a layer above those that are open. Returns whether it is still the topmost. */
export function useModalLayer(): boolean {
  const id = useId();
  const isTopmost = useModalLayerIds(({ ids }) => ids.at(-1) === id);

  useEffect(() => {
    Keyboard.dismiss();
    useModalLayerIds.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useModalLayerIds.setState(({ ids }) => ({ ids: ids.filter((openId) => openId !== id) }));
  }, [id]);

  return isTopmost;
}
