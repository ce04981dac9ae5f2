import { create } from 'zustand';

/** The code that a second parent typed before having an account. Null when nobody is joining as a parent. */
export const useParentInviteStore = create<{ inviteCode: string | null }>(() => ({ inviteCode: null }));

export function setParentInviteCode(inviteCode: string | null): void {
  useParentInviteStore.setState({ inviteCode });
}
