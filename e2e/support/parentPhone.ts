import type { Phone } from './phone';
import { openParentProfile, openTab, signIn } from './steps';

/** Opens a new phone on a tab of the parent's profile. */
export async function openParentPhone(openPhone: () => Promise<Phone>, tabTitle?: string): Promise<Phone> {
  const phone = await openPhone();
  await signIn(phone.page);
  await openParentProfile(phone.page);
  if (tabTitle) await openTab(phone.page, tabTitle);
  return phone;
}
