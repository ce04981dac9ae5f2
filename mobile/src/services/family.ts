import type {
  Family,
  FamilyCreation,
  FamilyUpdate,
  FamilyWithMembers,
  Member,
  MemberInput,
  PasswordConfirmation,
  Today,
} from '../types';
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

export function updateFamily(familyId: string, data: FamilyUpdate): Promise<Family> {
  return sendRequest('PUT', `/families/${familyId}`, { data });
}

export function deleteFamily(familyId: string, data: PasswordConfirmation): Promise<void> {
  return sendRequest('POST', `/families/${familyId}/delete`, { data });
}

export function updateMember(memberId: string, data: MemberInput): Promise<Member> {
  return sendRequest('PUT', `/members/${memberId}`, { data });
}

export function deleteMember(memberId: string): Promise<void> {
  return sendRequest('DELETE', `/members/${memberId}`);
}
