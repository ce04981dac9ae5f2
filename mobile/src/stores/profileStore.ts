import { create } from 'zustand';

import type { Role } from '../types';

export interface Profile {
  role: Role;
  memberId: string;
  /** Opens the parent's side on the invite code instead of on Parent Home. */
  isNewFamily?: boolean;
}

interface ProfileState {
  profile: Profile | null;
}

/** Changed only by services/session.ts. Not persisted, so the app starts on the Profile Picker. */
export const useProfileStore = create<ProfileState>(() => ({ profile: null }));
