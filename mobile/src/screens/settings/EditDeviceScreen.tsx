import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSubmit, FormTextField } from '../../components/features/form';
import { AllowedChildrenField } from '../../components/features/settings/AllowedChildrenField';
import { SettingsForm } from '../../components/features/settings/SettingsForm';
import { Card, TextButton, useConfirm } from '../../components/ui';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useCloseWithToast } from '../../hooks/useCloseWithToast';
import type { ParentScreenProps } from '../../navigation/types';
import { revokeDevice, updateDevice } from '../../services/devices';
import type { DeviceUpdate } from '../../types';
import { showServerError } from '../../utils/errors';
import { nameRule } from '../../utils/validation';

const deviceSchema = z.object({ name: nameRule, allowedChildIds: z.array(z.string()).nullable() });

export function EditDeviceScreen({ route }: ParentScreenProps<'EditDevice'>): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { device } = route.params;
  const name = device.name || t('settings.devices.unnamed');
  const form = useForm({
    resolver: zodResolver(deviceSchema),
    defaultValues: { name, allowedChildIds: device.allowedChildIds },
  });
  const allowedChildren = useController({ control: form.control, name: 'allowedChildIds' }).field;
  const closeWithToast = useCloseWithToast(form.formState.isDirty);
  const showError = (error: Error): void => showServerError(form, error);
  const update = useApiMutation({
    mutationFn: (input: DeviceUpdate) => updateDevice(device.id, input),
    topics: ['family'],
    onError: showError,
  });
  const revocation = useApiMutation({ mutationFn: revokeDevice, topics: ['family'], onError: showError });
  const submitForm = form.handleSubmit((input) =>
    update.mutate(input, { onSuccess: () => closeWithToast(t('settings.saved')) }),
  );

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await confirm({
      art: 'phone',
      title: t('settings.devices.revokeTitle', { name }),
      message: t(device.joinedByCode ? 'settings.devices.revokeCodeMessage' : 'settings.devices.revokeAccountMessage'),
      confirmLabel: t('settings.devices.revokeConfirm'),
      destructive: true,
    });
    if (isConfirmed) {
      revocation.mutate(device.id, { onSuccess: () => closeWithToast(t('settings.devices.revoked', { name })) });
    }
  }

  return (
    <SettingsForm
      title={name}
      footer={
        <FormSubmit control={form.control} label={t('common.save')} busy={update.isPending} onPress={submitForm} />
      }
    >
      <Card className="p-4">
        <FormTextField control={form.control} name="name" label={t('settings.devices.name')} returnKeyType="done" />
      </Card>
      <AllowedChildrenField value={allowedChildren.value} onChange={allowedChildren.onChange} />
      {!device.isCurrent && (
        <TextButton
          color="error"
          icon="log-out-outline"
          label={t('settings.devices.revoke')}
          busy={revocation.isPending}
          onPress={confirmRevocation}
        />
      )}
    </SettingsForm>
  );
}
