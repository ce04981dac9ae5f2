import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { ApiErrorCode } from '../services/apiError';
import type { Instance, PhotoSource } from '../types';
import { buildPersistOptions } from './persistence';

/** A tap on Done. */
export interface Completion {
  familyId: string;
  /** A copy, so that the task can be shown after its day has left the cache. */
  instance: Instance;
  completedAt: string;
}

export interface PhotoRequest extends Completion {
  source: PhotoSource;
}

export interface QueuedSubmission extends Completion {
  /** Fixed, so that the server applies a retry once. */
  idempotencyKey: string;
  photo?: { fileName: string; source: PhotoSource; isUploaded: boolean };
  /** From then on the server may have the submission, even if no response has arrived. */
  isSubmitStarted?: boolean;
}

export interface QueuedWithdrawal {
  familyId: string;
  /** The instance as it is once it is open again. */
  instance: Instance;
  idempotencyKey: string;
  /** Unknown if the response to the submission has not arrived. */
  expectedSubmittedAt?: string;
}

export interface Refusal {
  instance: Instance;
  code: ApiErrorCode;
}

interface SubmissionQueueState {
  /** Oldest first, and at most one per instance. */
  submissions: QueuedSubmission[];
  /** Oldest first. Each is sent before a queued submission of its instance, which is always the later one. */
  withdrawals: QueuedWithdrawal[];
  /** Kept until the child dismisses them. */
  refusals: Refusal[];
  /** The open picker, which can outlive the process on Android. */
  photoRequest: PhotoRequest | null;
}

const EMPTY_QUEUE: SubmissionQueueState = { submissions: [], withdrawals: [], refusals: [], photoRequest: null };

export const useSubmissionQueueStore = create<SubmissionQueueState>()(
  persist(() => EMPTY_QUEUE, buildPersistOptions('tidystar.submissionQueue', 1)),
);

/** Changes the state synchronously, and resolves when the change is stored. */
async function updateQueue(update: (state: SubmissionQueueState) => Partial<SubmissionQueueState>): Promise<void> {
  await useSubmissionQueueStore.setState(update);
}

function omitInstance<Item extends { instance: Instance }>(items: Item[], instanceId: string): Item[] {
  return items.filter(({ instance }) => instance.id !== instanceId);
}

export function isInstanceQueued(items: { instance: Instance }[], instanceId: string): boolean {
  return items.some(({ instance }) => instance.id === instanceId);
}

/** Ignores an instance that is already queued, as after a double tap. */
export function enqueueSubmission(submission: Omit<QueuedSubmission, 'idempotencyKey'>): Promise<void> {
  return updateQueue(({ submissions, refusals }) =>
    isInstanceQueued(submissions, submission.instance.id)
      ? {}
      : {
          submissions: [...submissions, { ...submission, idempotencyKey: randomUUID() }],
          refusals: omitInstance(refusals, submission.instance.id),
        },
  );
}

/** Drops a queued submission of `instance`, and queues a withdrawal unless the server cannot have a submission. */
export function enqueueWithdrawal(familyId: string, instance: Instance): Promise<void> {
  const { submittedAt, photoUrl, photoSource, reviewedAt, reviewDate, reviewedBy, reviewNote, ...fields } = instance;
  const withdrawal: QueuedWithdrawal = {
    familyId,
    instance: { ...fields, state: 'open' },
    idempotencyKey: randomUUID(),
    expectedSubmittedAt: instance.state === 'pending' ? submittedAt : undefined,
  };
  return updateQueue(({ submissions, withdrawals }) => {
    const isUnsent = submissions.some((queued) => queued.instance.id === instance.id && !queued.isSubmitStarted);
    return {
      submissions: omitInstance(submissions, instance.id),
      withdrawals: isUnsent ? withdrawals : [...withdrawals, withdrawal],
    };
  });
}

// The sender names an item by its key, since a submission can be withdrawn and replaced during its request.

export function hasSubmission(idempotencyKey: string): boolean {
  return useSubmissionQueueStore.getState().submissions.some((item) => item.idempotencyKey === idempotencyKey);
}

/** Records that the photo, if there is one, is uploaded, and that the submit request is about to be sent. */
export function markSubmitStarted(idempotencyKey: string): Promise<void> {
  return updateQueue(({ submissions }) => ({
    submissions: submissions.map((item) =>
      item.idempotencyKey === idempotencyKey
        ? { ...item, isSubmitStarted: true, photo: item.photo && { ...item.photo, isUploaded: true } }
        : item,
    ),
  }));
}

export function removeQueuedItem(idempotencyKey: string): Promise<void> {
  return updateQueue(({ submissions, withdrawals }) => ({
    submissions: submissions.filter((item) => item.idempotencyKey !== idempotencyKey),
    withdrawals: withdrawals.filter((item) => item.idempotencyKey !== idempotencyKey),
  }));
}

export function recordRefusal(refusal: Refusal): Promise<void> {
  return updateQueue(({ submissions, refusals }) => ({
    submissions: omitInstance(submissions, refusal.instance.id),
    refusals: [...refusals, refusal],
  }));
}

export function dismissRefusal(instanceId: string): Promise<void> {
  return updateQueue(({ refusals }) => ({ refusals: omitInstance(refusals, instanceId) }));
}

export function setPhotoRequest(photoRequest: PhotoRequest | null): Promise<void> {
  return updateQueue(() => ({ photoRequest }));
}

export function discardOtherFamilies(familyId: string): Promise<void> {
  return updateQueue(({ submissions, withdrawals }) => ({
    submissions: submissions.filter((submission) => submission.familyId === familyId),
    withdrawals: withdrawals.filter((withdrawal) => withdrawal.familyId === familyId),
  }));
}

export function clearSubmissionQueue(): Promise<void> {
  return updateQueue(() => EMPTY_QUEUE);
}
