import type { AdjustmentInput, AdjustmentResult } from '../types';
import { sendRequest, type RequestOptions } from './client';

export function createAdjustment(data: AdjustmentInput, options: RequestOptions): Promise<AdjustmentResult> {
  return sendRequest('POST', '/adjustments', { ...options, data });
}
