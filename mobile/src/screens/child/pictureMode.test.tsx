import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { recordRefusal } from '../../stores/submissionQueueStore';
import {
  apiStub,
  buildChild,
  buildChildToday,
  buildInstance,
  buildMe,
  buildParent,
  buildToday,
  pressButton,
} from '../../testing';
import { renderApp } from '../../testing/renderApp';

const DAY_OFF_TEXT = 'Get well soon! You have the day off. Your streak is safe.';
const REFUSAL_TEXT = "We couldn't send “Brush teeth”. It needs a new photo. Please try once more.";

function stubToday(instance, fields) {
  const child = buildChildToday({ instances: [instance], ...fields });
  apiStub.respond('GET /families/family-1/today', buildToday({ children: [child] }));
}

async function openHome({ pictureMode = true, ...overrides } = {}) {
  stubToday(buildInstance(overrides));
  const { device } = await renderApp({ me: buildMe({ members: [buildParent(), buildChild({ pictureMode })] }) });
  return device.speech;
}

async function openTask(options) {
  const speech = await openHome(options);
  await userEvent.press(await screen.findByText('Brush teeth'));
  await screen.findByRole('button', { name: 'Done' });
  return speech;
}

it("reads a tile's title aloud in the app's language", async () => {
  const speech = await openHome();

  await pressButton('Read aloud: Brush teeth');

  expect(speech.speak.mock.calls).toEqual([['Brush teeth', 'en']]);
});

it('reads the title and the steps when a task opens', async () => {
  const speech = await openTask({ steps: ['Top teeth', 'Rinse!'] });

  expect(speech.speak.mock.calls).toEqual([['Brush teeth. Top teeth. Rinse!', 'en']]);
});

it("reads a parent's note on a rejected task", async () => {
  const speech = await openTask({ state: 'rejected', reviewNote: 'Missed back teeth' });

  expect(speech.speak).toHaveBeenLastCalledWith('Brush teeth. Try again. Missed back teeth.', 'en');
});

it('reads the steps again after a rejection', async () => {
  const speech = await openTask({ state: 'rejected', steps: ['Top teeth'] });

  expect(speech.speak).toHaveBeenLastCalledWith('Brush teeth. Try again. Top teeth.', 'en');
});

it('reads the praise once while a submission is queued and then pending', async () => {
  const speech = await openTask();
  const pending = buildInstance({ state: 'pending' });
  apiStub.respond('POST /instances/instance-1/submit', pending);
  stubToday(pending);
  speech.speak.mockClear();

  await pressButton('Done');

  await screen.findByText('5 stars are yours once a parent says yes.');
  expect(speech.speak.mock.calls).toEqual([['Brush teeth. Nice work!', 'en']]);
});

it('reads a day off on Child Home', async () => {
  const speech = await openHome({ excuse: 'sick' });

  await waitFor(() => expect(speech.speak.mock.calls).toEqual([[DAY_OFF_TEXT, 'en']]));
});

it('repeats a day off when its speaker button is pressed', async () => {
  const speech = await openHome({ excuse: 'sick' });
  await screen.findByText('Get well soon!');
  speech.speak.mockClear();

  await pressButton(`Read aloud: ${DAY_OFF_TEXT}`);

  expect(speech.speak.mock.calls).toEqual([[DAY_OFF_TEXT, 'en']]);
});

it('reads a refusal on Child Home', async () => {
  await recordRefusal({ instance: buildInstance(), code: 'photo_required' });

  const speech = await openHome();

  await waitFor(() => expect(speech.speak.mock.calls).toEqual([[REFUSAL_TEXT, 'en']]));
});

it('reads a refusal before its task', async () => {
  await recordRefusal({ instance: buildInstance(), code: 'photo_required' });

  const speech = await openTask();

  expect(speech.speak).toHaveBeenLastCalledWith(`${REFUSAL_TEXT} Brush teeth.`, 'en');
});

it("stops Child Home's notice before it reads the opened task", async () => {
  await recordRefusal({ instance: buildInstance(), code: 'photo_required' });

  const speech = await openTask();

  expect(speech.stop.mock.invocationCallOrder.at(-1)).toBeLessThan(speech.speak.mock.invocationCallOrder.at(-1));
});

it('reads a celebration instead of the notices that it covers', async () => {
  stubToday(buildInstance({ state: 'approved' }), { celebrations: { achievementIds: ['tasks_1'] } });

  const { device } = await renderApp({ me: buildMe({ members: [buildParent(), buildChild({ pictureMode: true })] }) });

  await screen.findByRole('button', { name: 'Hooray!' });
  const expected = 'New medal. First task! Your very first task is done. Way to go, Mia!';
  expect(device.speech.speak).toHaveBeenLastCalledWith(expected, 'en');
});

it('stops reading when the task closes', async () => {
  const speech = await openTask();

  await pressButton('Back');

  expect(speech.stop).toHaveBeenCalled();
});

it('reads nothing aloud without picture mode', async () => {
  const speech = await openTask({ pictureMode: false });

  expect(speech.speak).not.toHaveBeenCalled();
});
