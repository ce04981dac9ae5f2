import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '../components/ui';
import { regenerateInviteCode } from '../services/family';
import type { Family } from '../types';
import { getErrorMessage } from '../utils/errors';
import { useFamily } from './useActiveProfile';
import { useApiMutation } from './useApiMutation';

/** Replaces the invite code and reports the outcome in a toast. */
export function useRegenerateInviteCode(): UseMutationResult<Family, Error, void> {
  const { t } = useTranslation();
  const showToast = useToast();
  const familyId = useFamily().id;

  return useApiMutation({
    mutationFn: (_input: void, options) => regenerateInviteCode(familyId, options),
    topics: ['family'],
    onSuccess: () => showToast(t('parentHome.invite.renewed')),
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });
}
