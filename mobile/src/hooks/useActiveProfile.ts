import { createContext, use } from 'react';

import type { Family, Member } from '../types';

export interface ActiveProfile {
  family: Family;
  member: Member;
}

/** Provided around the child's and the parent's screens, which therefore need no loading state for these values. */
export const ActiveProfileContext = createContext<ActiveProfile | null>(null);

function useActiveProfileContext(): ActiveProfile {
  const activeProfile = use(ActiveProfileContext);
  if (!activeProfile) {
    throw new Error('ActiveProfileContext is missing; outside an open profile, read the family with useMe');
  }
  return activeProfile;
}

/** The member whose profile is open. */
export function useActiveProfile(): Member {
  return useActiveProfileContext().member;
}

/** The family, without the invite code. */
export function useFamily(): Family {
  return useActiveProfileContext().family;
}
