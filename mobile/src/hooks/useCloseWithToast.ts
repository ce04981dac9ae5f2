import { useToast } from '../components/ui';
import { useDiscardGuard } from './useDiscardGuard';

/** Guards unsaved input while `isDirty`. Returns a function that shows `message` and closes the screen. */
export function useCloseWithToast(isDirty: boolean): (message: string) => void {
  const showToast = useToast();
  const goBackAfterSave = useDiscardGuard(isDirty);

  return (message) => {
    showToast(message);
    goBackAfterSave();
  };
}
