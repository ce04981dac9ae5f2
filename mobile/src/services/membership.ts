import type { Device, DeviceChildren, JoinedFamily, JoinInput, JoinRequest, Member, OwnJoinRequest } from '../types';
import { fetchAllPages, sendRequest, type RequestOptions } from './client';

export function joinAsDevice(data: Omit<JoinInput, 'parent'>): Promise<JoinedFamily> {
  return sendRequest('POST', '/families/join', { data });
}

export function chooseDeviceChildren(data: DeviceChildren, options: RequestOptions): Promise<Device> {
  return sendRequest('PUT', '/me/children', { ...options, data });
}

export function requestToJoin(data: JoinInput, options: RequestOptions): Promise<OwnJoinRequest> {
  return sendRequest('POST', '/families/join', { ...options, data });
}

export function fetchJoinRequests(options: RequestOptions): Promise<JoinRequest[]> {
  return fetchAllPages('/join-requests', options);
}

export function approveJoinRequest(requestId: string, options: RequestOptions): Promise<Member> {
  return sendRequest('POST', `/join-requests/${requestId}/approve`, options);
}

/** Declines another account's request, or withdraws the caller's own. */
export function deleteJoinRequest(requestId: string, options: RequestOptions): Promise<void> {
  return sendRequest('DELETE', `/join-requests/${requestId}`, options);
}
