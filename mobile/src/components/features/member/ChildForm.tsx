import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useMembers } from '../../../hooks/useMe';
import { artKeysByKind, defaultArtKeys, type ArtKey } from '../../../theme';
import type { Member } from '../../../types';
import { birthYearRule, nameRule } from '../../../utils/validation';
import { Card } from '../../ui';
import { FormTextField } from '../form';
import { AvatarField } from './AvatarField';
import { nameInputProps } from './nameInputProps';

const childSchema = z.object({
  displayName: nameRule,
  birthYear: birthYearRule,
  avatar: z.string(),
  pictureMode: z.boolean().optional(),
  purchasePinRequired: z.boolean().optional(),
});

export type ChildForm = UseFormReturn<z.input<typeof childSchema>, unknown, z.output<typeof childSchema>>;

/** A child who cannot read tells the profiles apart by their pictures only. */
function findUnusedAvatar(members: Member[]): ArtKey {
  return artKeysByKind.avatar.find((key) => members.every(({ avatar }) => avatar !== key)) ?? defaultArtKeys.avatar;
}

/** Its submitted values are a `MemberInput`. Pass `child` to edit one. */
export function useChildForm(child?: Member): ChildForm {
  const members = useMembers();

  return useForm({
    resolver: zodResolver(childSchema),
    defaultValues: {
      displayName: child?.displayName ?? '',
      birthYear: child?.birthYear?.toString() ?? '',
      avatar: child?.avatar ?? findUnusedAvatar(members),
      pictureMode: child?.pictureMode,
      purchasePinRequired: child?.purchasePinRequired,
    },
  });
}

/** `children` render between the text fields and the avatars. */
export function ChildFields({ form, children }: { form: ChildForm; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();

  return (
    <Card className="gap-4 p-4">
      <FormTextField
        {...nameInputProps}
        control={form.control}
        name="displayName"
        label={t('auth.member.childName')}
        placeholder={t('auth.member.childNamePlaceholder')}
      />
      <FormTextField
        control={form.control}
        name="birthYear"
        label={t('auth.member.birthYear')}
        placeholder={t('auth.member.birthYearPlaceholder')}
        inputMode="numeric"
        returnKeyType="done"
      />
      {children}
      <AvatarField control={form.control} name="avatar" />
    </Card>
  );
}
