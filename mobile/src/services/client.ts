import { create, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';

import { useSessionStore } from '../stores/sessionStore';
import type { Page } from '../types';
import { convertAxiosError } from './apiError';
import { expireSession, lockParentAccess } from './session';

const REQUEST_TIMEOUT_MS = 15_000;
const MAX_PAGE_SIZE = 100;

/** What a query or mutation hook passes to a service function, which forwards it to `sendRequest`. */
export interface RequestOptions {
  /** Replaces the default bearer token: the parent token while there is one, otherwise the session token. */
  token?: string;
  idempotencyKey?: string;
  signal?: AbortSignal;
}

type RequestConfig = RequestOptions & Pick<AxiosRequestConfig, 'data' | 'params' | 'headers' | 'timeout'>;
type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';

export const httpClient = create({ timeout: REQUEST_TIMEOUT_MS, transitional: { clarifyTimeoutError: true } });

/** Resolves a path on the API, such as a `photoUrl`. */
export function buildApiUrl(path: string): string {
  return httpClient.getUri({ url: path });
}

export function getBearerToken(): string | null {
  const { parentToken, sessionToken } = useSessionStore.getState();
  return parentToken ?? sessionToken;
}

/** Returns the response body, or throws an `ApiError`. */
export async function sendRequest<Body = void>(method: Method, url: string, config: RequestConfig = {}): Promise<Body> {
  const { token = getBearerToken(), idempotencyKey, headers, ...axiosConfig } = config;
  try {
    const response = await httpClient.request<Body>({
      ...axiosConfig,
      method,
      url,
      headers: { ...headers, Authorization: token ? `Bearer ${token}` : undefined, 'Idempotency-Key': idempotencyKey },
    });
    return response.data;
  } catch (error) {
    if (isCancel(error) || !isAxiosError(error)) {
      throw error;
    }
    const apiError = convertAxiosError(error);
    if (apiError.code === 'session_expired') {
      expireSession();
    }
    // A refusal of any other token, such as one replaced meanwhile, says nothing about the current one.
    if (apiError.code === 'parent_required' && token === useSessionStore.getState().parentToken) {
      lockParentAccess();
    }
    throw apiError;
  }
}

/** Joins consecutive pages until the list ends or `minItemCount` items are read. */
export async function fetchPages<Item>(url: string, config: RequestConfig, minItemCount: number): Promise<Page<Item>> {
  const items: Item[] = [];
  let nextCursor: string | null = null;
  do {
    const params: object = { ...config.params, cursor: nextCursor ?? undefined, limit: MAX_PAGE_SIZE };
    const page: Page<Item> = await sendRequest('GET', url, { ...config, params });
    items.push(...page.items);
    nextCursor = page.nextCursor;
  } while (nextCursor && items.length < minItemCount);
  return { items, nextCursor };
}

/** Reads every page of a list whose length is bounded, such as the active tasks. */
export async function fetchAllPages<Item>(url: string, config: RequestConfig = {}): Promise<Item[]> {
  return (await fetchPages<Item>(url, config, Infinity)).items;
}
