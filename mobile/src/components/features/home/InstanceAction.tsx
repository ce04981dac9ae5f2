import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDevice } from '../../../device/DeviceContext';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { hasErrorCode } from '../../../services/apiError';
import type { RequestOptions } from '../../../services/client';
import { getErrorMessage } from '../../../utils/errors';
import { Button, Notice, Text, useToast, type ButtonProps } from '../../ui';
import { isInstanceOutdated } from '../review/reviewError';

interface InstanceActionProps extends Pick<ButtonProps, 'label' | 'icon' | 'variant'> {
  /** Says what the action does. */
  hint: string;
  successMessage: string;
  insufficientBalanceMessage?: string;
  sendRequest: (options: RequestOptions) => Promise<unknown>;
  onClose: () => void;
}

/** One action of InstanceActionsSheet. It closes the sheet on success, and otherwise shows the reason. */
export function InstanceAction({
  hint,
  successMessage,
  insufficientBalanceMessage,
  sendRequest,
  onClose,
  ...button
}: InstanceActionProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const showToast = useToast();
  const isOnline = useIsOnline();

  const { mutate, isPending, error } = useApiMutation({
    mutationFn: (_input: void, options) => sendRequest(options),
    topics: ['tasks', 'instances', 'stars'],
    onSuccess: () => {
      haptics.playSuccess();
      onClose();
      showToast(successMessage);
    },
    onError: (refusal) => {
      if (!isInstanceOutdated(refusal)) return;
      onClose();
      showToast(t('undo.changed'), 'info');
    },
  });
  const errorMessage =
    error && ((hasErrorCode(error, 'insufficient_balance') && insufficientBalanceMessage) || getErrorMessage(error));

  return (
    <View className="gap-1.5">
      <Button {...button} disabled={!isOnline} busy={isPending} onPress={mutate} />
      {errorMessage ? (
        <Notice tone="error" message={errorMessage} />
      ) : (
        <Text variant="caption" className="text-center">
          {hint}
        </Text>
      )}
    </View>
  );
}
