import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '../../components/features/ConnectionBanner';
import { FormSubmit } from '../../components/features/form';
import { RewardIdeasLink } from '../../components/features/idea/EditorIdeas';
import { RewardFields } from '../../components/features/reward/RewardFields';
import { buildRewardInput, useRewardForm } from '../../components/features/reward/rewardForm';
import { FormScreen, ScreenHeader } from '../../components/layout';
import { TextButton, useConfirm } from '../../components/ui';
import { useCloseWithToast } from '../../hooks/useCloseWithToast';
import { useDeleteReward, useSaveReward } from '../../hooks/useRewards';
import type { ParentScreenProps } from '../../navigation/types';
import type { Reward } from '../../types';
import { showServerError } from '../../utils/errors';

export function RewardEditorScreen({ navigation, route }: ParentScreenProps<'RewardEditor'>): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const reward = route.params?.reward;
  const form = useRewardForm(reward);
  const closeWithToast = useCloseWithToast(form.formState.isDirty);
  const saveMutation = useSaveReward(reward?.id);
  const deleteMutation = useDeleteReward();

  const submitForm = form.handleSubmit((values) =>
    saveMutation.mutate(buildRewardInput(values, reward), {
      onSuccess: () => closeWithToast(t('rewards.editor.saved')),
      onError: (error) => showServerError(form, error),
    }),
  );

  async function confirmDelete({ id, title }: Reward): Promise<void> {
    const isConfirmed = await confirm({
      title: t('rewards.editor.deleteTitle', { title }),
      message: t('rewards.editor.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    deleteMutation.mutate(id, {
      onSuccess: () => closeWithToast(t('rewards.editor.deleted')),
      onError: (error) => showServerError(form, error),
    });
  }

  return (
    <FormScreen
      header={
        <ScreenHeader
          title={t(reward ? 'rewards.editor.editTitle' : 'rewards.editor.newTitle')}
          onClose={navigation.goBack}
          right={!reward && <RewardIdeasLink form={form} />}
        />
      }
      footer={
        <FormSubmit
          control={form.control}
          label={t('rewards.editor.save')}
          busy={saveMutation.isPending}
          onPress={submitForm}
        />
      }
    >
      <ConnectionBanner message={t('parentHome.offlineForm')} />
      <RewardFields form={form} />
      {reward && (
        <TextButton
          color="error"
          icon="trash-outline"
          label={t('rewards.editor.delete')}
          busy={deleteMutation.isPending}
          onPress={() => confirmDelete(reward)}
        />
      )}
    </FormScreen>
  );
}
