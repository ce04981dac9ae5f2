import { i18n } from '../i18n';
import { useSessionStore } from '../stores/sessionStore';
import type { LogInRequest, Me, ParentToken, PasswordCheckRequest, SignUpRequest, Tokens } from '../types';
import { sendRequest, type RequestOptions } from './client';
import { endSession, renewSession, startSession } from './session';
import { revokeSession } from './sessionRevocation';

/** `GET /me` without the session token, which must stay out of the query cache. */
export type SessionInfo = Omit<Me, 'sessionToken'>;

export function signUp(data: SignUpRequest): Promise<Tokens> {
  return sendRequest('POST', '/auth/signup', { data });
}

export function logIn(data: LogInRequest): Promise<Tokens> {
  return sendRequest('POST', '/auth/login', { data });
}

/** Also works offline: the session ends on the phone at once, and on the server when it is reachable. */
export function signOut(): void {
  const { sessionToken } = useSessionStore.getState();
  if (sessionToken) revokeSession(sessionToken);
  endSession();
}

/** Only a 401 counts. Any other failure leaves the decision to the next refetch. */
async function isSessionRevoked(): Promise<boolean> {
  await fetchMe({ token: useSessionStore.getState().sessionToken ?? undefined }).catch(() => {});
  return useSessionStore.getState().hasExpired;
}

/** After a deletion that may have included this session, leaves without Welcome's notice of an expired one. */
export async function endSessionIfRevoked(): Promise<void> {
  if (await isSessionRevoked()) endSession();
}

/**
 * A password reset ends the account's sessions and returns the `tokens` of a new one. A device that belongs to a child
 * or to another account keeps its session, so that resetting any account's password cannot sign it out.
 */
export async function replaceSessionIfRevoked(tokens: Tokens): Promise<void> {
  if (await isSessionRevoked()) startSession(tokens);
  else revokeSession(tokens.sessionToken);
}

/** The server writes e-mails and pushes in this request's language, which Android would not send by itself. */
export async function fetchMe(options: RequestOptions): Promise<SessionInfo> {
  const headers = { 'Accept-Language': i18n.language };
  const { sessionToken, ...sessionInfo } = await sendRequest<Me>('GET', '/me', { ...options, headers });
  renewSession(sessionToken);
  return sessionInfo;
}

export function checkPin(memberId: string, pin: string): Promise<ParentToken> {
  return sendRequest('POST', `/members/${memberId}/pin-check`, { data: { pin } });
}

export function checkPassword(data: PasswordCheckRequest): Promise<ParentToken> {
  return sendRequest('POST', '/auth/password-check', { data });
}

export function changePin(pin: string, options: RequestOptions): Promise<void> {
  return sendRequest('PUT', '/account/pin', { ...options, data: { pin } });
}
