import type { UseQueryResult } from '@tanstack/react-query';

import { fetchMe, type SessionInfo } from '../services/auth';
import { queryClient } from '../services/queryClient';
import type { Family, Member } from '../types';
import { useApiQuery, useQueryScope } from './useApiQuery';

export const ME_QUERY_KEY = ['me'];

/** The family, its members and this device, always read with the session token and available offline. */
export function useMe(options: { refetchInterval?: number } = {}): UseQueryResult<SessionInfo> {
  return useApiQuery({
    ...options,
    queryKey: ME_QUERY_KEY,
    topics: ['family', 'stars'],
    scope: 'session',
    isPersisted: true,
    // The error state reads this query too. A retry on its mount would replace it with the loading state, endlessly.
    retryOnMount: false,
    queryFn: fetchMe,
  });
}

/** Applies a mutation's result before the refetch does, for changes that select another flow. */
export function updateCachedMe(changes: Partial<SessionInfo>): void {
  queryClient.setQueryData<SessionInfo>(['session', ...ME_QUERY_KEY], (me) => me && { ...me, ...changes });
}

/** The family with its invite code, which only the parent token can read. */
export function useParentFamily(): UseQueryResult<Family | null> {
  return useApiQuery({
    queryKey: ME_QUERY_KEY,
    topics: ['family'],
    scope: 'parent',
    queryFn: fetchMe,
    select: (me) => me.family,
  });
}

export function useMembers(): Member[] {
  return useMe().data?.members ?? [];
}

export function useParents(): Member[] {
  return useMembers().filter((member) => member.role === 'parent');
}

export function isChildAllowed(me: SessionInfo, childId: string): boolean {
  return me.device.allowedChildIds?.includes(childId) ?? true;
}

/** Every child in a parent's profile; otherwise the children who may use this device. */
export function useChildren(): Member[] {
  const { data: me } = useMe();
  const isParent = useQueryScope() === 'parent';
  return me?.members.filter(({ id, role }) => role === 'child' && (isParent || isChildAllowed(me, id))) ?? [];
}
