import { onlineManager } from '@tanstack/react-query';

import { enqueueSubmission, enqueueWithdrawal, useSubmissionQueueStore } from '../stores/submissionQueueStore';
import { apiStub, buildInstance, createFakeDevice, SESSION_TOKEN } from '../testing';
import { startSession } from './session';
import { startSubmissionSender } from './submissionSender';

const UPLOAD = 'POST /instances/instance-1/photo';
const SUBMIT = 'POST /instances/instance-1/submit';
const WITHDRAW = 'POST /instances/instance-1/withdraw';
const SUBMITTED_AT = '2027-01-12T14:00:00Z';
const open = buildInstance();
const pending = buildInstance({ state: 'pending', submittedAt: SUBMITTED_AT });

let photoFiles;
let stopSender;

async function submit(photo) {
  await enqueueSubmission({ familyId: 'family-1', instance: open, completedAt: SUBMITTED_AT, photo });
  await jest.advanceTimersByTimeAsync(0);
}

async function withdraw(instance) {
  await enqueueWithdrawal('family-1', instance);
  await jest.advanceTimersByTimeAsync(0);
}

const countRequests = (route) => apiStub.getRequests(route).length;

beforeEach(() => {
  jest.useFakeTimers();
  ({ photoFiles } = createFakeDevice());
  startSession({ sessionToken: SESSION_TOKEN });
  apiStub.respond(UPLOAD, { photoUrl: '/photos/1' });
  apiStub.respond(SUBMIT, pending);
  apiStub.respond(WITHDRAW, undefined);
  stopSender = startSubmissionSender({ familyId: 'family-1', photoFiles, onDelivered: jest.fn() });
});

afterEach(() => {
  stopSender();
  jest.useRealTimers();
});

it('sends nothing for a submission that is withdrawn before it was sent', async () => {
  onlineManager.setOnline(false);
  await submit();

  await withdraw(open);
  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect([countRequests(SUBMIT), countRequests(WITHDRAW)]).toEqual([0, 0]);
});

it('does not submit after a withdrawal during the upload', async () => {
  const fileName = await photoFiles.savePhoto('file:///picked.jpg');
  const photo = await photoFiles.readPhoto(fileName);
  jest.spyOn(photoFiles, 'readPhoto').mockImplementation(() => enqueueWithdrawal('family-1', open).then(() => photo));

  await submit({ fileName, source: 'camera', isUploaded: false });

  expect([countRequests(UPLOAD), countRequests(SUBMIT)]).toEqual([1, 0]);
});

it('withdraws on the server if the response to the submission was lost', async () => {
  apiStub.fail(SUBMIT, 'network');
  await submit();

  await withdraw(open);

  expect(countRequests(WITHDRAW)).toBe(1);
});

it('names the pending submission that it withdraws', async () => {
  await withdraw(pending);

  expect(apiStub.getRequests(WITHDRAW)).toMatchObject([{ body: { expectedSubmittedAt: SUBMITTED_AT } }]);
});

it('sends no new submission while the withdrawal before it fails', async () => {
  apiStub.fail(WITHDRAW, 'network');
  await withdraw(pending);

  await submit();

  expect(countRequests(SUBMIT)).toBe(0);
});

it('sends a new submission once the withdrawal before it is delivered', async () => {
  apiStub.fail(WITHDRAW, 'network');
  await withdraw(pending);
  await submit();

  apiStub.respond(WITHDRAW, undefined);
  await jest.advanceTimersByTimeAsync(2000);

  expect(countRequests(SUBMIT)).toBe(1);
});

it('drops a refused withdrawal without a notice', async () => {
  apiStub.refuse(WITHDRAW, 409, 'invalid_state');

  await withdraw(pending);

  expect(useSubmissionQueueStore.getState()).toMatchObject({ withdrawals: [], refusals: [] });
});
