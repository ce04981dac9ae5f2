import type { BatchApproval, BatchApprovalResult, Instance, Page, Review, ReviewUndo } from '../types';
import { fetchAllPages, sendRequest, type RequestOptions } from './client';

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

export function approveSubmissions(data: BatchApproval, options: RequestOptions): Promise<BatchApprovalResult> {
  return sendRequest('POST', '/approvals', { ...options, data });
}

export function markInstanceDone(instanceId: string, options: RequestOptions): Promise<Instance> {
  return sendRequest('POST', `/instances/${instanceId}/mark-done`, options);
}

export function undoReview(instanceId: string, data: ReviewUndo, options: RequestOptions): Promise<void> {
  return sendRequest('POST', `/instances/${instanceId}/undo-review`, { ...options, data });
}

export function fetchChildInstances(
  params: { childId: string; from: string; to: string },
  options: RequestOptions,
): Promise<Instance[]> {
  return fetchAllPages('/instances', { ...options, params });
}
