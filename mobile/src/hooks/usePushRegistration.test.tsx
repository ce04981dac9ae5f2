import { waitFor } from '@testing-library/react-native';

import {
  apiStub,
  buildDevice,
  buildMe,
  createFakeDevice,
  PARENT_TOKEN,
  renderHookWithProviders,
  SESSION_TOKEN,
} from '../testing';
import { usePushRegistration } from './usePushRegistration';

it.each([
  { profile: 'child', memberId: 'mia', token: SESSION_TOKEN },
  { profile: 'parent', memberId: 'mom', token: PARENT_TOKEN },
])('registers the push token for the open $profile profile', async ({ profile, memberId, token }) => {
  apiStub.respond('PUT /device-tokens');

  await renderHookWithProviders(usePushRegistration, { profile });

  const expected = [{ token, body: { memberId, token: 'push-token', platform: 'ios' } }];
  await waitFor(() => expect(apiStub.getRequests('PUT /device-tokens')).toMatchObject(expected));
});

it('registers nothing on a device without a push token', async () => {
  const device = createFakeDevice();
  device.notifications.getPushToken.mockRejectedValue(new Error('Firebase is not configured'));

  await renderHookWithProviders(usePushRegistration, { device });

  expect(device.notifications.getPushToken).toHaveBeenCalled();
  expect(apiStub.getRequests('PUT /device-tokens')).toEqual([]);
});

it("does not register a parent on a child's own device", async () => {
  const me = buildMe({ device: buildDevice({ joinedByCode: true }) });
  const device = createFakeDevice();

  await renderHookWithProviders(usePushRegistration, { profile: 'parent', me, device });

  expect(device.notifications.getPushToken).not.toHaveBeenCalled();
});
