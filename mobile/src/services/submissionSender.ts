import { focusManager, onlineManager } from '@tanstack/react-query';

import type { PhotoFiles } from '../device/types';
import { useSessionStore } from '../stores/sessionStore';
import {
  discardOtherFamilies,
  hasSubmission,
  isInstanceQueued,
  markSubmitStarted,
  recordRefusal,
  removeQueuedItem,
  useSubmissionQueueStore,
  type QueuedSubmission,
  type QueuedWithdrawal,
} from '../stores/submissionQueueStore';
import type { Instance } from '../types';
import { ApiError } from './apiError';
import type { RequestOptions } from './client';
import { invalidateTopics } from './queryClient';
import { submitInstance, uploadPhoto, withdrawSubmission } from './submissions';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

type QueuedItem = QueuedSubmission | QueuedWithdrawal;

interface SenderOptions {
  familyId: string;
  photoFiles: PhotoFiles;
  /** Called with the changed instance, before its submission or withdrawal leaves the queue. */
  onDelivered: (instance: Instance) => void;
}

/** A 401 ends the session but not the submission, and `service_unavailable` also covers a proxy's own 4xx. */
function isFinalRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError && !error.isTransient && error.status !== 401 && error.code !== 'service_unavailable'
  );
}

function calculateRetryDelayMs(failureCount: number, error: unknown): number {
  const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  const retryAfterMs = error instanceof ApiError ? (error.retryAfterSeconds ?? 0) * 1000 : 0;
  return Math.max(backoffMs, retryAfterMs);
}

/** Sends the queue one item at a time. Each item has its own backoff, so none blocks another. */
export function startSubmissionSender({ familyId, photoFiles, onDelivered }: SenderOptions): () => void {
  const abortController = new AbortController();
  const { signal } = abortController;
  const failureCountsByKey = new Map<string, number>();
  const retryTimersByKey = new Map<string, ReturnType<typeof setTimeout>>();
  let isSending = false;

  /** A photo is readable by the session that uploaded it, so a parent token is never used. */
  function getRequestOptions(): RequestOptions {
    return { token: useSessionStore.getState().sessionToken ?? undefined, signal };
  }

  async function deliverSubmission({ instance, photo, completedAt, idempotencyKey }: QueuedSubmission): Promise<void> {
    if (photo && !photo.isUploaded) {
      const file = await photoFiles.readPhoto(photo.fileName);
      if (!file) throw new ApiError('photo_required', { status: 400, detail: `File ${photo.fileName} is missing` });
      await uploadPhoto(instance.id, file, photo.source, getRequestOptions());
    }
    // The server refuses an upload after the submit, so the upload must not be repeated.
    await markSubmitStarted(idempotencyKey);
    if (!hasSubmission(idempotencyKey)) return;
    onDelivered(await submitInstance(instance.id, { completedAt }, { ...getRequestOptions(), idempotencyKey }));
    void invalidateTopics(['instances']);
    await removeQueuedItem(idempotencyKey);
  }

  async function deliverWithdrawal({ instance, expectedSubmittedAt, idempotencyKey }: QueuedWithdrawal): Promise<void> {
    await withdrawSubmission(instance.id, { expectedSubmittedAt }, { ...getRequestOptions(), idempotencyKey });
    onDelivered(instance);
    void invalidateTopics(['instances']);
    await removeQueuedItem(idempotencyKey);
  }

  function handleFailure({ instance, idempotencyKey }: QueuedItem, error: unknown): void {
    if (signal.aborted) return;
    if (isFinalRefusal(error)) {
      // A refused withdrawal needs no notice: the task then shows the parent's decision.
      void (hasSubmission(idempotencyKey)
        ? recordRefusal({ instance, code: error.code })
        : removeQueuedItem(idempotencyKey));
      void invalidateTopics(['instances', 'tasks']);
      return;
    }
    const failureCount = (failureCountsByKey.get(idempotencyKey) ?? 0) + 1;
    failureCountsByKey.set(idempotencyKey, failureCount);
    const timer = setTimeout(
      () => {
        retryTimersByKey.delete(idempotencyKey);
        void sendQueue();
      },
      calculateRetryDelayMs(failureCount, error),
    );
    retryTimersByKey.set(idempotencyKey, timer);
  }

  function findNextItem(): QueuedItem | undefined {
    if (signal.aborted || !onlineManager.isOnline() || !useSessionStore.getState().sessionToken) return undefined;
    const { submissions, withdrawals } = useSubmissionQueueStore.getState();
    const unblocked = submissions.filter(({ instance }) => !isInstanceQueued(withdrawals, instance.id));
    return [...withdrawals, ...unblocked].find(({ idempotencyKey }) => !retryTimersByKey.has(idempotencyKey));
  }

  async function sendQueue(): Promise<void> {
    if (isSending) return;
    isSending = true;
    for (let item = findNextItem(); item; item = findNextItem()) {
      try {
        await ('completedAt' in item ? deliverSubmission(item) : deliverWithdrawal(item));
      } catch (error) {
        handleFailure(item, error);
      }
    }
    isSending = false;
  }

  function cancelRetryTimers(): void {
    retryTimersByKey.forEach((timer) => clearTimeout(timer));
    retryTimersByKey.clear();
  }

  function retryNow(): void {
    cancelRetryTimers();
    void sendQueue();
  }

  void discardOtherFamilies(familyId);
  const subscriptions = [
    useSubmissionQueueStore.subscribe(sendQueue),
    onlineManager.subscribe(retryNow),
    focusManager.subscribe(retryNow),
  ];
  void sendQueue();

  return () => {
    abortController.abort();
    cancelRetryTimers();
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
