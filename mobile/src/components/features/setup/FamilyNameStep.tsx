import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { formatTimezone } from '../../../utils/timezones';
import { nameRule } from '../../../utils/validation';
import { Button, Card, Notice, TextButton } from '../../ui';
import { FormIntro, FormTextField } from '../form';
import { SetupStep, type StepProgress } from './SetupStep';

const familySchema = z.object({ name: nameRule });

interface FamilyNameStepProps extends StepProgress {
  timezone: string;
  onSubmit: (name: string) => void;
  onJoinInstead: () => void;
}

export function FamilyNameStep({ timezone, onSubmit, onJoinInstead, ...progress }: FamilyNameStepProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(familySchema), defaultValues: { name: '' } });
  const submitForm = form.handleSubmit(({ name }) => onSubmit(name));

  return (
    <SetupStep {...progress} footer={<Button label={t('common.continue')} onPress={submitForm} />}>
      <FormIntro art="house" title={t('auth.setup.familyTitle')} message={t('auth.setup.familyMessage')} />
      <Card className="p-4">
        <FormTextField
          control={form.control}
          name="name"
          label={t('auth.setup.familyName')}
          placeholder={t('auth.setup.familyNamePlaceholder')}
          autoCapitalize="words"
          returnKeyType="next"
          onSubmitEditing={() => submitForm()}
        />
      </Card>
      <Notice
        tone="neutral"
        icon="globe-outline"
        message={t('auth.setup.timezone', { timezone: formatTimezone(timezone) })}
      />
      <TextButton label={t('join.parent.link')} onPress={onJoinInstead} />
    </SetupStep>
  );
}
