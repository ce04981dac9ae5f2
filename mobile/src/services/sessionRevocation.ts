import { focusManager, onlineManager } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import { create } from 'zustand';

import type { SecureStorage } from '../device/types';
import { convertAxiosError } from './apiError';
import { httpClient } from './client';

/** Tokens of sessions that have ended on this device and may still exist on the server, with their push tokens. */
export const useRevocationStore = create<{ tokens: string[] }>(() => ({ tokens: [] }));

async function sendRevocation(token: string): Promise<void> {
  try {
    // sendRequest would take a 401 for the end of the current session.
    await httpClient.post('/auth/logout', undefined, { headers: { Authorization: `Bearer ${token}` } });
  } catch (error) {
    if (isAxiosError(error) && convertAxiosError(error).isTransient) return;
  }
  useRevocationStore.setState(({ tokens }) => ({ tokens: tokens.filter((other) => other !== token) }));
}

function sendPendingRevocations(): void {
  useRevocationStore.getState().tokens.forEach(sendRevocation);
}

/** Ends the session of `token` on the server, now or when the server is next reachable. */
export function revokeSession(token: string): void {
  useRevocationStore.setState(({ tokens }) => ({ tokens: [...tokens, token] }));
  void sendRevocation(token);
}

/** Stores the pending revocations and retries them until the returned function is called. */
export function startRevocationSender(secureStorage: SecureStorage): () => void {
  const subscriptions = [
    useRevocationStore.subscribe(({ tokens }) => void secureStorage.writeTokensToRevoke(tokens)),
    onlineManager.subscribe((isOnline) => isOnline && sendPendingRevocations()),
    focusManager.subscribe((isFocused) => isFocused && sendPendingRevocations()),
  ];
  sendPendingRevocations();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
