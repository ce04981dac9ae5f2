import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '../../components/features/ConnectionBanner';
import { FormIntro, FormSubmit } from '../../components/features/form';
import { InviteCodeField, useInviteCodeForm } from '../../components/features/join/InviteCodeForm';
import { FormScreen, ScreenHeader } from '../../components/layout';
import { Notice, SegmentedControl, TextButton } from '../../components/ui';
import { useDevice } from '../../device/DeviceContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import type { AuthScreenProps } from '../../navigation/types';
import { joinAsDevice } from '../../services/membership';
import { startSession } from '../../services/session';
import { setParentInviteCode } from '../../stores/parentInviteStore';
import type { Role } from '../../types';
import { showServerError } from '../../utils/errors';

export function JoinFamilyScreen({ navigation }: AuthScreenProps<'JoinFamily'>): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const [role, setRole] = useState<Role>('child');
  const form = useInviteCodeForm();
  const joinMutation = useApiMutation({
    mutationFn: joinAsDevice,
    onSuccess: ({ sessionToken }) => startSession({ sessionToken }),
    onError: (error) => showServerError(form, error, { fieldByCode: { invalid_invite_code: 'code' } }),
  });

  useEffect(() => navigation.addListener('beforeRemove', () => setParentInviteCode(null)), [navigation]);

  function createParentSubmitHandler(screenName: 'SignUp' | 'SignIn'): () => Promise<void> {
    return form.handleSubmit(({ code }) => {
      setParentInviteCode(code);
      navigation.navigate(screenName);
    });
  }

  const submitForm =
    role === 'parent'
      ? createParentSubmitHandler('SignUp')
      : form.handleSubmit(({ code }) => joinMutation.mutate({ code, deviceName: device.getDeviceName() }));

  return (
    <FormScreen
      header={<ScreenHeader onBack={navigation.goBack} />}
      footer={
        <FormSubmit
          control={form.control}
          label={role === 'parent' ? t('common.continue') : t('join.submit')}
          busy={joinMutation.isPending}
          onPress={submitForm}
        />
      }
    >
      <ConnectionBanner message={t('auth.needsConnection')} />
      <FormIntro art="key" title={t('join.title')} message={t('join.message')} />
      <SegmentedControl
        label={t('join.role')}
        options={[
          { value: 'child', label: t('join.asChild') },
          { value: 'parent', label: t('join.asParent') },
        ]}
        value={role}
        onChange={setRole}
      />
      <InviteCodeField form={form} onSubmit={submitForm} />
      {role === 'parent' && (
        <>
          <Notice tone="neutral" icon="shield-checkmark-outline" message={t('join.parentNotice')} />
          <TextButton label={t('join.hasAccount')} onPress={createParentSubmitHandler('SignIn')} />
        </>
      )}
    </FormScreen>
  );
}
