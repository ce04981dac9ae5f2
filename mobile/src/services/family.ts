import type { FamilyCreation, FamilyWithMembers, Today } from '../types';
import { sendRequest, type RequestOptions } from './client';

export function createFamily(data: FamilyCreation, options: RequestOptions): Promise<FamilyWithMembers> {
  return sendRequest('POST', '/families', { ...options, data });
}

export function fetchToday(familyId: string, options: RequestOptions): Promise<Today> {
  return sendRequest('GET', `/families/${familyId}/today`, options);
}
