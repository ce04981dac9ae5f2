import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { i18n } from '../../../i18n';
import { Card } from '../../ui';
import { FormTextField } from '../form';

const INVITE_CODE_LENGTH = 6;

/** A shared invitation ends with the code, so pasting the whole message also works. */
function normalizeInviteCode(text: string): string {
  const pastedCode = /\s([A-Z0-9]{6})\s*$/.exec(text)?.[1];
  return (pastedCode ?? text).toUpperCase().replace(/[^A-Z0-9]/g, '');
}

const inviteCodeSchema = z.object({
  code: z
    .string()
    .overwrite(normalizeInviteCode)
    .length(INVITE_CODE_LENGTH, { error: () => i18n.t('join.codeLength', { length: INVITE_CODE_LENGTH }) }),
});

export type InviteCodeForm = UseFormReturn<z.infer<typeof inviteCodeSchema>>;

export function useInviteCodeForm(code = ''): InviteCodeForm {
  return useForm({ resolver: zodResolver(inviteCodeSchema), defaultValues: { code } });
}

export function InviteCodeField({ form, onSubmit }: { form: InviteCodeForm; onSubmit: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <Card className="p-4">
      <FormTextField
        control={form.control}
        name="code"
        label={t('join.code')}
        hint={t('join.codeHint')}
        placeholder={t('join.codePlaceholder')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="go"
        maxFontSizeMultiplier={1.2}
        inputClassName="min-h-[64px] text-center font-black text-[28px] tracking-[6px]"
        onSubmitEditing={() => onSubmit()}
      />
    </Card>
  );
}
