import { hashKey, onlineManager, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { ApiError } from '../services/apiError';
import type { RequestOptions } from '../services/client';
import { invalidateTopics, type Topic } from '../services/queryClient';

interface ApiMutationOptions<Result, Input> {
  mutationFn: (input: Input, options: RequestOptions) => Promise<Result>;
  /** Invalidated after a failure too: a timed-out request may have been applied, and a conflict implies stale data. */
  topics?: readonly Topic[];
  onSuccess?: (result: Result, input: Input) => unknown;
  onError?: (error: Error, input: Input) => unknown;
  /** Selects the part of the input that identifies a retry, when the input also holds a token. */
  getIdentity?: (input: Input) => unknown;
}

/**
 * `useMutation` with an idempotency key that an input keeps until it succeeds,
 * so that a retry after a lost response is not applied twice.
 */
export function useApiMutation<Result, Input = void>({
  mutationFn,
  topics = [],
  onSuccess,
  onError,
  getIdentity = (input) => input,
}: ApiMutationOptions<Result, Input>): UseMutationResult<Result, Error, Input> {
  const keysByInputHash = useRef(new Map<string, string>());

  async function sendMutation(input: Input): Promise<Result> {
    if (!onlineManager.isOnline()) {
      throw new ApiError('network');
    }
    const inputHash = hashKey([getIdentity(input)]);
    const idempotencyKey = keysByInputHash.current.get(inputHash) ?? randomUUID();
    keysByInputHash.current.set(inputHash, idempotencyKey);
    const result = await mutationFn(input, { idempotencyKey });
    keysByInputHash.current.delete(inputHash);
    return result;
  }

  return useMutation({ mutationFn: sendMutation, onSuccess, onError, onSettled: () => void invalidateTopics(topics) });
}
