import type { Page, Purchase, PurchaseInput, PurchaseState } from '../types';
import { sendRequest, type RequestOptions } from './client';

export interface PurchaseFilter {
  childId?: string;
  state?: PurchaseState;
}

export function fetchPurchasePage(
  params: PurchaseFilter & { cursor?: string },
  options: RequestOptions,
): Promise<Page<Purchase>> {
  return sendRequest('GET', '/purchases', { ...options, params });
}

export function createPurchase(data: PurchaseInput, options: RequestOptions): Promise<Purchase> {
  return sendRequest('POST', '/purchases', { ...options, data });
}

export function deliverPurchase(purchaseId: string, options: RequestOptions): Promise<Purchase> {
  return sendRequest('POST', `/purchases/${purchaseId}/deliver`, options);
}

export function refundPurchase(purchaseId: string, options: RequestOptions): Promise<Purchase> {
  return sendRequest('POST', `/purchases/${purchaseId}/refund`, options);
}
