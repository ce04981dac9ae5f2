import { create } from 'zustand';

interface SessionState {
  /** Mirrored to secure storage. Every `GET /me` renews it. */
  sessionToken: string | null;
  /** Held in memory only. */
  parentToken: string | null;
  /** Whether the server, rather than the user, ended the last session. */
  hasExpired: boolean;
}

/** Changed only by services/session.ts, which keeps it consistent with the profile and the query cache. */
export const useSessionStore = create<SessionState>(() => ({
  sessionToken: null,
  parentToken: null,
  hasExpired: false,
}));
