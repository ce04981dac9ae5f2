import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../components/ui';

/** Returns a function that resolves to true if the user agrees to lose unsaved input. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('shell.discard.title'),
      message: t('shell.discard.message'),
      confirmLabel: t('shell.discard.confirm'),
      cancelLabel: t('shell.discard.cancel'),
      destructive: true,
    });
}

/** Asks before the screen is left while `isDirty`. Returns a function that goes back without asking, for after a save. */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isSavedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isSavedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isSavedRef.current = true;
    navigation.goBack();
  };
}
