import type { Instance, Page, Review } from '../types';
import { sendRequest, type RequestOptions } from './client';

const REVIEW_PAGE_SIZE = 20;

export function fetchPendingInstances(cursor: string | undefined, options: RequestOptions): Promise<Page<Instance>> {
  return sendRequest('GET', '/instances', {
    ...options,
    params: { state: 'pending', cursor, limit: REVIEW_PAGE_SIZE },
  });
}

export function reviewInstance(instanceId: string, data: Review, options: RequestOptions): Promise<Instance> {
  return sendRequest('POST', `/instances/${instanceId}/review`, { ...options, data });
}
