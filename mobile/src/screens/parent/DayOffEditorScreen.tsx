import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '../../components/features/ConnectionBanner';
import { buildDayOffInput, dayOffSchema, type DayOffValues } from '../../components/features/dayOff/dayOffForm';
import { ChildField, IntervalField, RangeFields, ReasonField } from '../../components/features/dayOff/DayOffFields';
import { FormSubmit } from '../../components/features/form';
import { FormScreen, ScreenHeader } from '../../components/layout';
import { FieldError } from '../../components/ui';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useCloseWithToast } from '../../hooks/useCloseWithToast';
import { useFamilyDate } from '../../hooks/useFamilyDate';
import type { ParentScreenProps } from '../../navigation/types';
import { createDayOff } from '../../services/daysOff';
import { showServerError } from '../../utils/errors';

export function DayOffEditorScreen({ navigation, route }: ParentScreenProps<'DayOffEditor'>): ReactElement {
  const { t } = useTranslation();
  const today = useFamilyDate();
  const childId = route.params?.childId ?? null;
  const form = useForm<DayOffValues>({
    resolver: zodResolver(dayOffSchema),
    defaultValues: {
      childId,
      reason: childId ? 'sick' : 'vacation',
      startDate: today,
      endDate: today,
      intervalWeeks: 0,
    },
  });
  const { isDirty, errors } = form.formState;
  const closeWithToast = useCloseWithToast(isDirty);

  const saving = useApiMutation({
    mutationFn: createDayOff,
    topics: ['tasks', 'instances', 'stars'],
    onSuccess: () => closeWithToast(t('daysOff.saved')),
    onError: (error) => showServerError(form, error),
  });
  const submit = form.handleSubmit((values) => saving.mutate(buildDayOffInput(values)));

  return (
    <FormScreen
      contentClassName="gap-2.5"
      header={<ScreenHeader title={t('daysOff.editor.title')} onClose={navigation.goBack} />}
      footer={
        <>
          <FieldError message={errors.intervalWeeks?.message} />
          <FormSubmit
            control={form.control}
            label={t('daysOff.editor.save')}
            busy={saving.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <ConnectionBanner message={t('parentHome.offlineForm')} />
      <ChildField control={form.control} />
      <ReasonField control={form.control} />
      <RangeFields control={form.control} today={today} />
      <IntervalField control={form.control} />
    </FormScreen>
  );
}
