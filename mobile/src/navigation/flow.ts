import type { ActiveProfile } from '../hooks/useActiveProfile';
import { isChildAllowed, useMe } from '../hooks/useMe';
import type { SessionInfo } from '../services/auth';
import { useProfileStore, type Profile } from '../stores/profileStore';
import { useSessionStore } from '../stores/sessionStore';

/** The group of screens that is mounted. It follows from the state; no screen navigates between flows. */
export type Flow =
  | { name: 'auth' | 'loading' | 'setup' | 'deviceChildren' | 'picker'; activeProfile?: undefined }
  | { name: 'child' | 'parent'; activeProfile: ActiveProfile };

function selectSignedInFlow(me: SessionInfo | undefined, profile: Profile | null): Flow {
  if (!me) {
    return { name: 'loading' };
  }
  if (!me.family) {
    return { name: 'setup' };
  }
  if (me.device.needsChildChoice) {
    return { name: 'deviceChildren' };
  }
  const member = me.members.find(({ id }) => id === profile?.memberId);
  if (!member || (member.role === 'child' && !isChildAllowed(me, member.id))) {
    return { name: 'picker' };
  }
  return { name: member.role, activeProfile: { family: me.family, member } };
}

export function useFlow(): Flow {
  const isSignedIn = useSessionStore((session) => session.sessionToken !== null);
  const profile = useProfileStore((state) => state.profile);
  const { data: me } = useMe();
  return isSignedIn ? selectSignedInFlow(me, profile) : { name: 'auth' };
}
