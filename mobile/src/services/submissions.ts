import type { Instance, PhotoSource, Submission, UploadedPhoto, Withdrawal } from '../types';
import { sendRequest, type RequestOptions } from './client';

// Nobody waits for an upload, and a slow connection needs longer than the default timeout.
const UPLOAD_TIMEOUT_MS = 60_000;

export function uploadPhoto(
  instanceId: string,
  photo: Blob,
  source: PhotoSource,
  options: RequestOptions,
): Promise<UploadedPhoto> {
  const data = new FormData();
  data.append('photo', photo);
  return sendRequest('POST', `/instances/${instanceId}/photo`, {
    ...options,
    data,
    params: { source },
    // axios otherwise sends a URL-encoded content type from React Native, which Android rejects.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
  });
}

export function submitInstance(instanceId: string, data: Submission, options: RequestOptions): Promise<Instance> {
  return sendRequest('POST', `/instances/${instanceId}/submit`, { ...options, data });
}

export function withdrawSubmission(instanceId: string, data: Withdrawal, options: RequestOptions): Promise<void> {
  return sendRequest('POST', `/instances/${instanceId}/withdraw`, { ...options, data });
}
