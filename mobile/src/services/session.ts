import { clearChecklists } from '../stores/checklistStore';
import { usePreferencesStore } from '../stores/preferencesStore';
import { useProfileStore } from '../stores/profileStore';
import { recordOpenedChild, resetReminders } from '../stores/reminderStore';
import { useSessionStore } from '../stores/sessionStore';
import { clearSubmissionQueue } from '../stores/submissionQueueStore';
import { queryClient } from './queryClient';
import { queryPersister } from './queryPersistence';

function clearSessionData(): void {
  useProfileStore.setState({ profile: null });
  usePreferencesStore.getState().setIsPersonalDevice(false);
  resetReminders();
  queryClient.clear();
  void queryPersister.removeClient();
}

/** A device that joins by invite code has no parent token. */
export function startSession(tokens: { sessionToken: string; parentToken?: string }): void {
  clearSessionData();
  useSessionStore.setState({
    sessionToken: tokens.sessionToken,
    parentToken: tokens.parentToken ?? null,
    hasExpired: false,
  });
}

export function renewSession(sessionToken: string): void {
  if (useSessionStore.getState().sessionToken) {
    useSessionStore.setState({ sessionToken });
  }
}

/** Also discards the unsent submissions and the ticked steps. */
export function endSession(): void {
  useSessionStore.setState({ sessionToken: null, parentToken: null, hasExpired: false });
  clearSessionData();
  void clearSubmissionQueue();
  clearChecklists();
}

/** Ends a session that the server no longer accepts. Welcome explains why, and unsent submissions are kept. */
export function expireSession(): void {
  if (useSessionStore.getState().sessionToken) {
    useSessionStore.setState({ sessionToken: null, parentToken: null, hasExpired: true });
    clearSessionData();
  }
}

/** Keeps the parent token, with which an account without a family creates or joins one. */
export function clearProfile(): void {
  useProfileStore.setState({ profile: null });
  queryClient.removeQueries({ queryKey: ['parent'] });
}

export function leaveProfile(): void {
  useSessionStore.setState({ parentToken: null });
  clearProfile();
}

export function openChildProfile(memberId: string): void {
  leaveProfile();
  recordOpenedChild(memberId);
  useProfileStore.setState({ profile: { role: 'child', memberId } });
}

export function openParentProfile(memberId: string, parentToken: string): void {
  useSessionStore.setState({ parentToken });
  useProfileStore.setState({ profile: { role: 'parent', memberId } });
}

/** Keeps the parent token that created the family. */
export function openOwnerProfile(memberId: string): void {
  useProfileStore.setState({ profile: { role: 'parent', memberId, isNewFamily: true } });
}

/** The parent's screens stay mounted and return to their loading state, so a form must not be inside a QueryView. */
export function lockParentAccess(): void {
  useSessionStore.setState({ parentToken: null });
  // Removing a query would leave its data with the mounted screens, and resetQueries would refetch without a token.
  for (const query of queryClient.getQueryCache().findAll({ queryKey: ['parent'] })) query.reset();
}

export function unlockParentAccess(parentToken: string): void {
  useSessionStore.setState({ parentToken });
  void queryClient.invalidateQueries({ queryKey: ['parent'] });
}
