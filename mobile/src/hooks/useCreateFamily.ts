import type { UseMutationResult } from '@tanstack/react-query';

import type { SessionInfo } from '../services/auth';
import { createFamily } from '../services/family';
import { queryClient } from '../services/queryClient';
import { openOwnerProfile } from '../services/session';
import type { FamilyCreation, FamilyWithMembers } from '../types';
import { useApiMutation } from './useApiMutation';
import { ME_QUERY_KEY } from './useMe';

function enterFamily({ family, members }: FamilyWithMembers): void {
  // The session scope is persisted and read by children, so it must not hold the invite code.
  const { inviteCode, inviteCodeExpiresAt, ...publicFamily } = family;
  queryClient.setQueryData<SessionInfo>(
    ['session', ...ME_QUERY_KEY],
    (me) => me && { ...me, family: publicFamily, members },
  );
  const owner = members.find((member) => member.isOwner);
  if (owner) {
    openOwnerProfile(owner.id);
  }
}

export function useCreateFamily(): UseMutationResult<FamilyWithMembers, Error, FamilyCreation> {
  return useApiMutation({ mutationFn: createFamily, topics: ['family'], onSuccess: enterFamily });
}
