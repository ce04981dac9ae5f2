import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { invalidateTopics } from '../../services/queryClient';
import { setPhotoRequest, useSubmissionQueueStore } from '../../stores/submissionQueueStore';
import {
  apiStub,
  buildChildToday,
  buildInstance,
  buildToday,
  createFakeDevice,
  pressButton,
  setOnline,
} from '../../testing';
import { renderApp } from '../../testing/renderApp';

const SUBMIT = 'POST /instances/instance-1/submit';

function stubToday(child) {
  apiStub.respond('GET /families/family-1/today', buildToday({ children: [buildChildToday(child)] }));
}

async function openTask(overrides = {}, listName = 'instances') {
  stubToday({ [listName]: [buildInstance(overrides)] });
  const { device } = await renderApp();
  await pressButton(/Brush teeth/);
  return device;
}

const getSubmissions = () => useSubmissionQueueStore.getState().submissions;

it("shows a rejection with the parent's name and note", async () => {
  await openTask({ state: 'rejected', reviewedBy: 'mom', reviewNote: 'Missed back teeth' });

  expect(await screen.findByText('Mom says: try again')).toBeOnTheScreen();
  expect(screen.getByText('Missed back teeth')).toBeOnTheScreen();
});

it("shows the parent's note on a submission that was excused instead of rejected", async () => {
  await openTask({ state: 'rejected', excuse: 'single', reviewedBy: 'mom', reviewNote: 'Off to bed now' });

  expect(await screen.findByText('Off to bed now')).toBeOnTheScreen();
});

it.each(['pending', 'approved'])('offers no Done button when %s', async (state) => {
  await openTask({ state });

  await screen.findByRole('button', { name: 'Back to my day' });
  expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
});

it('answers Done without a connection', async () => {
  await openTask();
  await setOnline(false);

  await pressButton('Done');

  expect(screen.getByText('Nice work!')).toBeOnTheScreen();
});

it('marks Done with haptics', async () => {
  const device = await openTask();

  await pressButton('Done');

  expect(device.haptics.playSuccess).toHaveBeenCalledTimes(1);
});

it("takes completedAt from the server's clock", async () => {
  await openTask();

  await pressButton('Done');

  expect(getSubmissions()[0].completedAt).toMatch(/^2027-01-12T14:41/);
});

it('keeps showing an earlier task after its resubmission removes it from the day', async () => {
  const rejected = { date: '2027-01-11', lastSubmitDate: '2027-01-12', state: 'rejected' };
  await openTask(rejected, 'resubmittable');
  apiStub.respond(SUBMIT, buildInstance({ ...rejected, state: 'pending' }));
  stubToday({});

  await pressButton('Done');

  await waitFor(() => expect(apiStub.getRequests('GET /families/family-1/today')).toHaveLength(2));
  expect(await screen.findByText('5 stars are yours once a parent says yes.')).toBeOnTheScreen();
});

it('says so when a parent removes the open task', async () => {
  await openTask();

  stubToday({});
  await act(() => invalidateTopics(['tasks']));

  expect(await screen.findByText("This task isn't on your list")).toBeOnTheScreen();
});

describe('with a required photo', () => {
  it.each([
    ['Done', 'camera'],
    ['Pick from gallery', 'gallery'],
  ])('queues the photo of "%s" with the source %s', async (buttonName, source) => {
    await openTask({ photoRequired: true });

    await pressButton(buttonName);

    await waitFor(() => expect(getSubmissions()).toMatchObject([{ photo: { fileName: 'photo-1.jpg', source } }]));
  });

  it('queues nothing when the picker is canceled', async () => {
    const device = await openTask({ photoRequired: true });
    device.photoPicker.pickPhoto.mockResolvedValue({ status: 'canceled' });

    await pressButton('Done');

    expect(device.photoPicker.pickPhoto).toHaveBeenCalled();
    expect(getSubmissions()).toEqual([]);
  });

  it('reports a picture that cannot be read', async () => {
    const device = await openTask({ photoRequired: true });
    device.photoFiles.savePhoto.mockRejectedValue(new Error('decoding failed'));

    await pressButton('Done');

    expect(await screen.findByText("We can't use that picture. Please try another one.")).toBeOnTheScreen();
  });

  it('opens the system settings after the camera is denied', async () => {
    const device = await openTask({ photoRequired: true });
    device.photoPicker.pickPhoto.mockResolvedValue({ status: 'denied' });

    await pressButton('Done');
    await pressButton('Open Settings');

    expect(device.openSettings).toHaveBeenCalledTimes(1);
  });

  it('queues the photo of a camera during which Android destroyed the activity', async () => {
    const device = createFakeDevice();
    device.photoPicker.getPendingResult.mockResolvedValue({ status: 'picked', uri: 'file:///pending.jpg' });
    const completion = { familyId: 'family-1', instance: buildInstance(), completedAt: '2027-01-12T14:40:00Z' };
    await setPhotoRequest({ ...completion, source: 'camera' });

    await renderApp({ device, profile: 'none' });

    await waitFor(() => expect(getSubmissions()).toMatchObject([{ ...completion, photo: { source: 'camera' } }]));
  });
});

describe('checklist', () => {
  const steps = ['Brush', 'Rinse'];
  const tickStep = async (name) => fireEvent.press(await screen.findByRole('checkbox', { name }));

  it('disables Done while a step is unticked', async () => {
    await openTask({ steps });

    await tickStep(/Brush/);

    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  it('enables Done with the last step', async () => {
    await openTask({ steps });

    await tickStep(/Brush/);
    await tickStep(/Rinse/);

    expect(screen.getByRole('button', { name: 'Done' })).toBeEnabled();
  });

  it('starts unticked after a rejection', async () => {
    await openTask({ steps });
    await tickStep(/Brush/);

    stubToday({ instances: [buildInstance({ steps, state: 'rejected', reviewedAt: '2027-01-12T14:00:00Z' })] });
    await act(() => invalidateTopics(['instances']));

    expect(await screen.findByText('2 steps to go')).toBeOnTheScreen();
  });
});

it('offers Done again after a withdrawal without a connection', async () => {
  await openTask({ state: 'pending' });
  await setOnline(false);

  await pressButton('Oops, not done yet');
  await pressButton('Take it back');

  expect(await screen.findByRole('button', { name: 'Done' })).toBeEnabled();
});
