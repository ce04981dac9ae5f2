import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '../../components/features/ConnectionBanner';
import { FormSubmit } from '../../components/features/form';
import { RewardIdeasLink } from '../../components/features/idea/EditorIdeas';
import { DeleteRewardButton } from '../../components/features/reward/DeleteRewardButton';
import { RewardFields } from '../../components/features/reward/RewardFields';
import { buildRewardInput, useRewardForm } from '../../components/features/reward/rewardForm';
import { FormScreen, ScreenHeader } from '../../components/layout';
import { useCloseWithToast } from '../../hooks/useCloseWithToast';
import { useSaveReward } from '../../hooks/useRewards';
import type { ParentScreenProps } from '../../navigation/types';
import { showServerError } from '../../utils/errors';

export function RewardEditorScreen({ navigation, route }: ParentScreenProps<'RewardEditor'>): ReactElement {
  const { t } = useTranslation();
  const reward = route.params?.reward;
  const form = useRewardForm(reward);
  const closeWithToast = useCloseWithToast(form.formState.isDirty);
  const saveMutation = useSaveReward(reward?.id);

  const submitForm = form.handleSubmit((values) =>
    saveMutation.mutate(buildRewardInput(values, reward), {
      onSuccess: () => closeWithToast(t('rewards.editor.saved')),
      onError: (error) => showServerError(form, error),
    }),
  );

  return (
    <FormScreen
      header={
        <ScreenHeader
          title={t(reward ? 'rewards.editor.editTitle' : 'rewards.editor.newTitle')}
          onClose={navigation.goBack}
          right={
            reward ? (
              <DeleteRewardButton reward={reward} onDeleted={() => closeWithToast(t('rewards.editor.deleted'))} />
            ) : (
              <RewardIdeasLink form={form} />
            )
          }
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
    </FormScreen>
  );
}
