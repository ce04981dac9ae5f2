import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { enqueueSubmission, useSubmissionQueueStore } from '../stores/submissionQueueStore';
import { apiStub, buildInstance, createFakeDevice, PARENT_TOKEN, SESSION_TOKEN } from '../testing';
import { endSession, openChildProfile, openParentProfile, startSession } from './session';
import { restoreStoredState } from './startup';
import { startPhotoCleanup } from './submissionPhotos';
import { startSubmissionSender } from './submissionSender';

const UPLOAD = 'POST /instances/instance-1/photo';
const SUBMIT = 'POST /instances/instance-1/submit';
const COMPLETED_AT = '2027-01-13T04:40:00.000Z';

let device;
let stopSender;
let stopCleanup;

function startSender(familyId = 'family-1') {
  stopSender?.();
  stopSender = startSubmissionSender({ familyId, photoFiles: device.photoFiles, onDelivered: jest.fn() });
  return jest.advanceTimersByTimeAsync(0);
}

async function enqueue(instanceId = 'instance-1') {
  const fileName = await device.photoFiles.savePhoto('file:///picked.jpg');
  await enqueueSubmission({
    familyId: 'family-1',
    instance: buildInstance({ id: instanceId }),
    completedAt: COMPLETED_AT,
    photo: { fileName, source: 'camera', isUploaded: false },
  });
  await jest.advanceTimersByTimeAsync(0);
}

function setOnline(isOnline) {
  onlineManager.setOnline(isOnline);
  return jest.advanceTimersByTimeAsync(0);
}

/** Keeps only what was in storage, as a new process does. */
async function restartApp() {
  stopSender();
  stopCleanup();
  const stored = await AsyncStorage.getItem('tidystar.submissionQueue');
  useSubmissionQueueStore.setState({ submissions: [], refusals: [] });
  await AsyncStorage.setItem('tidystar.submissionQueue', stored);
  device.secureStorage.readSessionToken.mockResolvedValue(SESSION_TOKEN);
  await restoreStoredState(device.secureStorage);
  stopCleanup = startPhotoCleanup(device.photoFiles);
  await startSender();
}

const getQueue = () => useSubmissionQueueStore.getState();

beforeEach(async () => {
  jest.useFakeTimers();
  device = createFakeDevice();
  startSession({ sessionToken: SESSION_TOKEN });
  apiStub.respond(UPLOAD, { photoUrl: '/photos/1' });
  apiStub.respond(SUBMIT, buildInstance({ state: 'pending' }));
  stopCleanup = startPhotoCleanup(device.photoFiles);
  await startSender();
});

afterEach(() => {
  stopSender();
  stopCleanup();
  jest.useRealTimers();
});

it('uploads the photo, submits and empties the queue', async () => {
  await enqueue();

  expect(apiStub.getRequests(UPLOAD)).toMatchObject([{ params: { source: 'camera' } }]);
  expect(apiStub.getRequests(SUBMIT)).toHaveLength(1);
  expect(getQueue().submissions).toEqual([]);
});

it('queues an instance once', async () => {
  await setOnline(false);

  await enqueue();
  await enqueue();

  expect(getQueue().submissions).toHaveLength(1);
});

describe('faults', () => {
  it('sends a submission that was queued before an app kill', async () => {
    await setOnline(false);
    await enqueue();

    await restartApp();
    await setOnline(true);

    expect(apiStub.getRequests(UPLOAD)).toHaveLength(1);
    expect(apiStub.getRequests(SUBMIT)).toHaveLength(1);
  });

  it('does not repeat the upload after an app kill between the steps', async () => {
    apiStub.fail(SUBMIT, 'network');
    await enqueue();

    await restartApp();

    expect(apiStub.getRequests(UPLOAD)).toHaveLength(1);
    expect(apiStub.getRequests(SUBMIT)).toHaveLength(2);
  });

  it("sends with the session token after a switch to a parent's profile", async () => {
    openChildProfile('mia');
    await setOnline(false);
    await enqueue();

    openParentProfile('mom', PARENT_TOKEN);
    await setOnline(true);

    const actual = [...apiStub.getRequests(UPLOAD), ...apiStub.getRequests(SUBMIT)].map(({ token }) => token);
    expect(actual).toEqual([SESSION_TOKEN, SESSION_TOKEN]);
  });

  it('repeats the same key and body after a lost response', async () => {
    apiStub.fail(SUBMIT, 'timeout');
    await enqueue();

    await jest.advanceTimersByTimeAsync(2000);

    const [first, second] = apiStub.getRequests(SUBMIT);
    expect(first.idempotencyKey).toEqual(expect.any(String));
    expect(second).toEqual(first);
  });

  it('keeps a submission through a 401 and sends it in the next session', async () => {
    apiStub.refuse(UPLOAD, 401, 'session_expired');
    await enqueue();

    apiStub.respond(UPLOAD, { photoUrl: '/photos/1' });
    startSession({ sessionToken: 'next-session' });
    await startSender();

    expect(apiStub.getRequests(SUBMIT)).toMatchObject([{ token: 'next-session' }]);
  });

  it('reports the time of completion when it sends after midnight', async () => {
    await setOnline(false);
    await enqueue();

    jest.setSystemTime(new Date('2027-01-13T12:00:00Z'));
    await setOnline(true);

    expect(apiStub.getRequests(SUBMIT)).toMatchObject([{ body: { completedAt: COMPLETED_AT } }]);
  });
});

describe('retries', () => {
  it('doubles the delay after each failure', async () => {
    const attemptTimes = [];
    apiStub.respond(UPLOAD, () => {
      attemptTimes.push(Date.now());
      throw new Error('upload failed');
    });
    await enqueue();

    await jest.advanceTimersByTimeAsync(15_000);

    expect(attemptTimes.map((time) => time - attemptTimes[0])).toEqual([0, 2000, 6000, 14_000]);
  });

  it('waits for the retry time of a 429', async () => {
    apiStub.refuse(UPLOAD, 429, 'rate_limited', { retryAfterSeconds: 30 });
    await enqueue();

    await jest.advanceTimersByTimeAsync(29_999);
    expect(apiStub.getRequests(UPLOAD)).toHaveLength(1);
    await jest.advanceTimersByTimeAsync(1);
    expect(apiStub.getRequests(UPLOAD)).toHaveLength(2);
  });

  it.each([
    [503, 'service_unavailable'],
    [409, 'invalid_state'],
  ])('sends the next submission after a %d', async (status, code) => {
    apiStub.refuse('POST /instances/failing/photo', status, code);
    await setOnline(false);
    await enqueue('failing');
    await enqueue();

    await setOnline(true);

    expect(apiStub.getRequests(SUBMIT)).toHaveLength(1);
  });
});

describe('refusals', () => {
  it('moves a refused submission out of the queue', async () => {
    apiStub.refuse(SUBMIT, 404, 'not_found');

    await enqueue();

    expect(getQueue()).toMatchObject({ submissions: [], refusals: [{ code: 'not_found' }] });
  });

  it('asks for a new photo when the file is missing', async () => {
    device.photoFiles.readPhoto.mockResolvedValue(null);

    await enqueue();

    expect(getQueue()).toMatchObject({ submissions: [], refusals: [{ code: 'photo_required' }] });
  });
});

describe('cleanup', () => {
  it('deletes the photo of a sent submission', async () => {
    await enqueue();

    expect(await device.photoFiles.listPhotos()).toEqual([]);
  });

  it('deletes a file without a submission at the next launch', async () => {
    await setOnline(false);
    await enqueue();
    await device.photoFiles.savePhoto('file:///unqueued.jpg');

    await restartApp();

    expect(await device.photoFiles.listPhotos()).toEqual(['photo-1.jpg']);
  });

  it('discards the queue and its photos on sign-out', async () => {
    await setOnline(false);
    await enqueue();

    endSession();

    expect(getQueue().submissions).toEqual([]);
    expect(await device.photoFiles.listPhotos()).toEqual([]);
  });

  it("discards another family's submission without sending it", async () => {
    await setOnline(false);
    await enqueue();

    await startSender('family-2');
    await setOnline(true);

    expect(apiStub.getRequests(UPLOAD)).toEqual([]);
    expect(getQueue().submissions).toEqual([]);
  });
});
