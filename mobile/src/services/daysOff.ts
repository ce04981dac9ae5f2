import type { DayOff, DayOffInput, Instance, Page } from '../types';
import { sendRequest, type RequestOptions } from './client';

interface DayOffDeletion {
  dayOffId: string;
  /** Also takes back the excuses of the last 7 days. */
  includePast: boolean;
}

export async function fetchDaysOff(options: RequestOptions): Promise<DayOff[]> {
  return (await sendRequest<Page<DayOff>>('GET', '/days-off', options)).items;
}

export function createDayOff(data: DayOffInput, options: RequestOptions): Promise<DayOff> {
  return sendRequest('POST', '/days-off', { ...options, data });
}

export function deleteDayOff({ dayOffId, includePast }: DayOffDeletion, options: RequestOptions): Promise<void> {
  return sendRequest('DELETE', `/days-off/${dayOffId}`, { ...options, params: { includePast } });
}

export function excuseInstance(instanceId: string, options: RequestOptions): Promise<Instance> {
  return sendRequest('PUT', `/instances/${instanceId}/excuse`, options);
}

export function revokeExcuse(instanceId: string, options: RequestOptions): Promise<Instance> {
  return sendRequest('DELETE', `/instances/${instanceId}/excuse`, options);
}
