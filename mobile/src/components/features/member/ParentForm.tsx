import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Member } from '../../../types';
import { nameRule } from '../../../utils/validation';
import { Card } from '../../ui';
import { FormTextField } from '../form';
import { AvatarField } from './AvatarField';
import { nameInputProps } from './nameInputProps';

const parentSchema = z.object({ displayName: nameRule, avatar: z.string() });

export type ParentForm = UseFormReturn<z.infer<typeof parentSchema>>;

/** Pass `parent` to edit one. */
export function useParentForm(parent?: Pick<Member, 'displayName' | 'avatar'>): ParentForm {
  return useForm({
    resolver: zodResolver(parentSchema),
    defaultValues: { displayName: parent?.displayName ?? '', avatar: parent?.avatar ?? 'owl' },
  });
}

export function ParentFields({ form }: { form: ParentForm }): ReactElement {
  const { t } = useTranslation();

  return (
    <Card className="gap-4 p-4">
      <FormTextField
        {...nameInputProps}
        control={form.control}
        name="displayName"
        label={t('auth.member.parentName')}
        placeholder={t('auth.member.parentNamePlaceholder')}
      />
      <AvatarField control={form.control} name="avatar" />
    </Card>
  );
}
