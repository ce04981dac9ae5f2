import type { FeedEvent, Page, StarTransaction } from '../types';
import { sendRequest, type RequestOptions } from './client';

export function fetchFeedPage(
  params: { childId?: string; cursor?: string },
  options: RequestOptions,
): Promise<Page<FeedEvent>> {
  return sendRequest('GET', '/feed', { ...options, params });
}

export function fetchTransactionPage(
  childId: string,
  cursor: string | undefined,
  options: RequestOptions,
): Promise<Page<StarTransaction>> {
  return sendRequest('GET', `/members/${childId}/transactions`, { ...options, params: { cursor } });
}
