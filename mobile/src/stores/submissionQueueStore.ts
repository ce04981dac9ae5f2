import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { ApiErrorCode } from '../services/apiError';
import type { Instance, PhotoSource } from '../types';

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
}

export interface Refusal {
  instance: Instance;
  code: ApiErrorCode;
}

interface SubmissionQueueState {
  /** Oldest first, and at most one per instance. */
  submissions: QueuedSubmission[];
  /** Kept until the child dismisses them. */
  refusals: Refusal[];
  /** The open picker, which can outlive the process on Android. */
  photoRequest: PhotoRequest | null;
}

const EMPTY_QUEUE: SubmissionQueueState = { submissions: [], refusals: [], photoRequest: null };

export const useSubmissionQueueStore = create<SubmissionQueueState>()(
  persist(() => EMPTY_QUEUE, {
    name: 'tidystar.submissionQueue',
    // A change of the stored shape needs a new version and a `migrate` function, or unsent work is discarded.
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** Changes the state synchronously, and resolves when the change is stored. */
async function updateQueue(update: (state: SubmissionQueueState) => Partial<SubmissionQueueState>): Promise<void> {
  await useSubmissionQueueStore.setState(update);
}

function omitInstance<Item extends { instance: Instance }>(items: Item[], instanceId: string): Item[] {
  return items.filter(({ instance }) => instance.id !== instanceId);
}

export function isInstanceQueued(submissions: QueuedSubmission[], instanceId: string): boolean {
  return submissions.some(({ instance }) => instance.id === instanceId);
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

export function markPhotoUploaded(instanceId: string): Promise<void> {
  return updateQueue(({ submissions }) => ({
    submissions: submissions.map((submission) =>
      submission.instance.id === instanceId && submission.photo
        ? { ...submission, photo: { ...submission.photo, isUploaded: true } }
        : submission,
    ),
  }));
}

export function removeSubmission(instanceId: string): Promise<void> {
  return updateQueue(({ submissions }) => ({ submissions: omitInstance(submissions, instanceId) }));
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
  return updateQueue(({ submissions }) => ({
    submissions: submissions.filter((submission) => submission.familyId === familyId),
  }));
}

export function clearSubmissionQueue(): Promise<void> {
  return updateQueue(() => EMPTY_QUEUE);
}
