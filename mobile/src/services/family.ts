import type { Family, FamilyCreation, FamilyWithMembers, Member, MemberInput, Today } from '../types';
import { sendRequest, type RequestOptions } from './client';

export function createFamily(data: FamilyCreation, options: RequestOptions): Promise<FamilyWithMembers> {
  return sendRequest('POST', '/families', { ...options, data });
}

export function fetchToday(familyId: string, options: RequestOptions): Promise<Today> {
  return sendRequest('GET', `/families/${familyId}/today`, options);
}

export function createChild(data: MemberInput, options: RequestOptions): Promise<Member> {
  return sendRequest('POST', '/members', { ...options, data });
}

export function regenerateInviteCode(familyId: string, options: RequestOptions): Promise<Family> {
  return sendRequest('POST', `/families/${familyId}/invite-code`, options);
}
