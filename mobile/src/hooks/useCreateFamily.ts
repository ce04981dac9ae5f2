import type { UseMutationResult } from '@tanstack/react-query';

import { createFamily } from '../services/family';
import { openOwnerProfile } from '../services/session';
import type { FamilyCreation, FamilyWithMembers } from '../types';
import { useApiMutation } from './useApiMutation';
import { updateCachedMe } from './useMe';

function enterFamily({ family, members }: FamilyWithMembers): void {
  // The session scope is persisted and read by children, so it must not hold the invite code.
  const { inviteCode, inviteCodeExpiresAt, ...publicFamily } = family;
  updateCachedMe({ family: publicFamily, members });
  const owner = members.find((member) => member.isOwner);
  if (owner) {
    openOwnerProfile(owner.id);
  }
}

export function useCreateFamily(): UseMutationResult<FamilyWithMembers, Error, FamilyCreation> {
  return useApiMutation({ mutationFn: createFamily, topics: ['family'], onSuccess: enterFamily });
}
