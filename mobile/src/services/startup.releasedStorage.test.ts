import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { useAchievements } from '../hooks/useAchievements';
import { useChecklist } from '../hooks/useChecklist';
import { useMe } from '../hooks/useMe';
import { useGoal, useRewards } from '../hooks/useRewards';
import { useSchedule } from '../hooks/useSchedule';
import { useToday } from '../hooks/useToday';
import { useCelebrationStore } from '../stores/celebrationStore';
import { usePreferencesStore } from '../stores/preferencesStore';
import { useReminderStore } from '../stores/reminderStore';
import { useSubmissionQueueStore } from '../stores/submissionQueueStore';
import {
  apiStub,
  buildInstance,
  createFakeDevice,
  renderHookWithProviders,
  SESSION_TOKEN,
  setOnline,
} from '../testing';
// The AsyncStorage entries that version 1.0.0 wrote. A later format gets a file of its own; this one is never edited.
import releasedStorage from '../testing/storage/1.0.0.json';
import { restoreStoredState } from './startup';
import { startSubmissionSender } from './submissionSender';

let device;

/** "signedOut" arranges no session, so the hook reads only what was restored. */
async function readOffline(useHook) {
  await setOnline(false);
  const { result } = await renderHookWithProviders(useHook, { profile: 'signedOut' });
  return result.current;
}

beforeEach(async () => {
  await AsyncStorage.multiSet(Object.entries(releasedStorage).map(([key, value]) => [key, JSON.stringify(value)]));
  device = createFakeDevice();
  device.secureStorage.readSessionToken.mockResolvedValue(SESSION_TOKEN);
  await restoreStoredState(device.secureStorage);
});

it.each([
  ['tidystar.submissionQueue', useSubmissionQueueStore],
  ['tidystar.preferences', usePreferencesStore],
  ['tidystar.reminders', useReminderStore],
  ['tidystar.celebrations', useCelebrationStore],
])('restores every field of %s', (storageKey, store) => {
  expect(store.getState()).toMatchObject(releasedStorage[storageKey].state);
});

it('restores the ticked steps of a checklist', async () => {
  const { steps } = await readOffline(() => useChecklist(buildInstance({ steps: ['Top row', 'Bottom row'] })));

  expect(steps.map(({ isTicked }) => isTicked)).toEqual([true, false]);
});

it.each([
  ['me', useMe],
  ['today', useToday],
  ['schedule', useSchedule],
  ['rewards', () => useRewards('mia')],
  ['goal', () => useGoal('mia')],
  ['achievements', () => useAchievements('mia')],
])('reads the cached query %s offline', async (queryName, useCachedQuery) => {
  const { queries } = releasedStorage['tidystar.queryCache'].clientState;
  const expected = queries.find(({ queryKey }) => queryKey[1] === queryName).state.data;

  expect((await readOffline(useCachedQuery)).data).toEqual(expected);
});

describe('sending the restored queue', () => {
  const { submissions, withdrawals } = releasedStorage['tidystar.submissionQueue'].state;
  let stopSender;

  beforeEach(async () => {
    device.photoFiles.readPhoto.mockImplementation(async (fileName) => new Blob([fileName]));
    apiStub.respond('POST /instances/withdrawn/withdraw');
    apiStub.respond('POST /instances/uploaded/submit', {});
    apiStub.respond('POST /instances/unsent/photo', {});
    apiStub.respond('POST /instances/unsent/submit', {});
    stopSender = startSubmissionSender({ familyId: 'family-1', photoFiles: device.photoFiles, onDelivered: jest.fn() });
    await waitFor(() => expect(useSubmissionQueueStore.getState().submissions).toEqual([]));
  });

  afterEach(() => stopSender());

  it.each(submissions)('submits "$instance.id" with its key and time', ({ instance, idempotencyKey, completedAt }) => {
    const actual = apiStub.getRequests(`POST /instances/${instance.id}/submit`);

    expect(actual).toMatchObject([{ idempotencyKey, body: { completedAt } }]);
  });

  it('uploads only the photo that was not uploaded', () => {
    expect(device.photoFiles.readPhoto.mock.calls).toEqual([['photo-2.jpg']]);
  });

  it('sends the withdrawal with its key and time', () => {
    const [{ idempotencyKey, expectedSubmittedAt }] = withdrawals;

    const actual = apiStub.getRequests('POST /instances/withdrawn/withdraw');

    expect(actual).toMatchObject([{ idempotencyKey, body: { expectedSubmittedAt } }]);
  });
});
