import type { InfiniteData, UseInfiniteQueryResult, UseMutationResult } from '@tanstack/react-query';

import { queryClient } from '../services/queryClient';
import { approveSubmissions, fetchPendingInstances, reviewInstance } from '../services/reviews';
import type { BatchApprovalResult, Instance, Page, Review } from '../types';
import { useApiMutation } from './useApiMutation';
import { usePagedApiQuery } from './useApiQuery';
import { useToday } from './useToday';

const REVIEW_QUEUE_QUERY_KEY = ['reviewQueue'];

type ReviewInput = Pick<Review, 'decision' | 'note'>;

export function useReviewQueue(): UseInfiniteQueryResult<Instance[]> {
  return usePagedApiQuery({
    queryKey: REVIEW_QUEUE_QUERY_KEY,
    topics: ['instances', 'family'],
    queryFn: fetchPendingInstances,
  });
}

/** The length of the whole Review Queue, including the pages that are not loaded. */
export function usePendingCount(): number {
  return useToday().data?.children.reduce((sum, child) => sum + child.pendingCount, 0) ?? 0;
}

function removeFromReviewQueue(instanceId: string): void {
  queryClient.setQueryData<InfiniteData<Page<Instance>>>(
    ['parent', ...REVIEW_QUEUE_QUERY_KEY],
    (queue) =>
      queue && {
        ...queue,
        pages: queue.pages.map((page) => ({ ...page, items: page.items.filter(({ id }) => id !== instanceId) })),
      },
  );
}

/** Reviews the submission that `instance` describes. The server refuses if the child has resubmitted since. */
export function useReviewInstance(
  instance: Instance,
  callbacks: { onSuccess: (reviewed: Instance) => void; onError: (error: Error) => void },
): UseMutationResult<Instance, Error, ReviewInput> {
  return useApiMutation({
    mutationFn: (input: ReviewInput, options) =>
      reviewInstance(instance.id, { ...input, expectedSubmittedAt: instance.submittedAt }, options),
    getIdentity: (input) => [instance.id, instance.submittedAt, input],
    topics: ['instances', 'stars'],
    onSuccess: (reviewed) => {
      removeFromReviewQueue(instance.id);
      callbacks.onSuccess(reviewed);
    },
    onError: callbacks.onError,
  });
}

/** Approves exactly the submissions that the given instances describe, and skips one that has changed since. */
export function useApproveSubmissions(callbacks: {
  onSuccess: (approvedCount: number, totalCount: number) => void;
  onError: (error: Error) => void;
}): UseMutationResult<BatchApprovalResult, Error, Instance[]> {
  return useApiMutation({
    mutationFn: (instances: Instance[], options) => {
      const submissions = instances.flatMap(({ id, submittedAt }) =>
        submittedAt ? { instanceId: id, submittedAt } : [],
      );
      return approveSubmissions({ submissions }, options);
    },
    topics: ['instances', 'stars'],
    onSuccess: ({ approvedIds }, instances) => {
      approvedIds.forEach(removeFromReviewQueue);
      callbacks.onSuccess(approvedIds.length, instances.length);
    },
    onError: callbacks.onError,
  });
}
