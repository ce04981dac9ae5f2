import { focusManager, onlineManager } from '@tanstack/react-query';

import type { PhotoFiles } from '../device/types';
import { useSessionStore } from '../stores/sessionStore';
import {
  discardOtherFamilies,
  markPhotoUploaded,
  recordRefusal,
  removeSubmission,
  useSubmissionQueueStore,
  type QueuedSubmission,
} from '../stores/submissionQueueStore';
import type { Instance } from '../types';
import { ApiError } from './apiError';
import type { RequestOptions } from './client';
import { invalidateTopics } from './queryClient';
import { submitInstance, uploadPhoto } from './submissions';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

interface SenderOptions {
  familyId: string;
  photoFiles: PhotoFiles;
  /** Called with the server's instance, before the submission leaves the queue. */
  onSubmitted: (instance: Instance) => void;
}

/** A 401 ends the session but not the submission, and `service_unavailable` also covers a proxy's own 4xx. */
function isFinalRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError && !error.isTransient && error.status !== 401 && error.code !== 'service_unavailable'
  );
}

function calculateRetryDelay(failureCount: number, error: unknown): number {
  const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  const retryAfterMs = error instanceof ApiError ? (error.retryAfterSeconds ?? 0) * 1000 : 0;
  return Math.max(backoffMs, retryAfterMs);
}

/** Sends the queue one submission at a time. Each submission has its own backoff, so none blocks another. */
export function startSubmissionSender({ familyId, photoFiles, onSubmitted }: SenderOptions): () => void {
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
      // The server refuses an upload after the submit, so this step must not be repeated.
      await markPhotoUploaded(instance.id);
    }
    onSubmitted(await submitInstance(instance.id, { completedAt }, { ...getRequestOptions(), idempotencyKey }));
    void invalidateTopics(['instances']);
    await removeSubmission(instance.id);
  }

  function handleFailure({ instance, idempotencyKey }: QueuedSubmission, error: unknown): void {
    if (signal.aborted) return;
    if (isFinalRefusal(error)) {
      void recordRefusal({ instance, code: error.code });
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
      calculateRetryDelay(failureCount, error),
    );
    retryTimersByKey.set(idempotencyKey, timer);
  }

  function findNextSubmission(): QueuedSubmission | undefined {
    if (signal.aborted || !onlineManager.isOnline() || !useSessionStore.getState().sessionToken) return undefined;
    return useSubmissionQueueStore
      .getState()
      .submissions.find(({ idempotencyKey }) => !retryTimersByKey.has(idempotencyKey));
  }

  async function sendQueue(): Promise<void> {
    if (isSending) return;
    isSending = true;
    for (let submission = findNextSubmission(); submission; submission = findNextSubmission()) {
      try {
        await deliverSubmission(submission);
      } catch (error) {
        handleFailure(submission, error);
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
