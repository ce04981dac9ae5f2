import type {
  Account,
  NotificationSettings,
  PasswordChangeRequest,
  PasswordConfirmation,
  PasswordResetConfirmation,
  PasswordResetRequest,
  Tokens,
} from '../types';
import { sendRequest, type RequestOptions } from './client';

export function fetchAccount(options: RequestOptions): Promise<Account> {
  return sendRequest('GET', '/account', options);
}

export function updateNotificationSettings(data: NotificationSettings): Promise<Account> {
  return sendRequest('PUT', '/account/notifications', { data });
}

export function changePassword(data: PasswordChangeRequest): Promise<void> {
  return sendRequest('PUT', '/account/password', { data });
}

export function deleteAccount(data: PasswordConfirmation): Promise<void> {
  return sendRequest('POST', '/account/delete', { data });
}

export function requestPasswordReset(data: PasswordResetRequest): Promise<void> {
  return sendRequest('POST', '/auth/password-reset', { data });
}

export function confirmPasswordReset(data: PasswordResetConfirmation): Promise<Tokens> {
  return sendRequest('POST', '/auth/password-reset/confirm', { data });
}
