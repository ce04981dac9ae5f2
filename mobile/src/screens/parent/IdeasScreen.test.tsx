import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';

import { ParentNavigator } from '../../navigation/ParentNavigator';
import {
  apiStub,
  buildChild,
  buildMe,
  buildPage,
  buildParent,
  buildReward,
  buildTask,
  buildToday,
  pressButton,
  renderWithProviders,
  setOnline,
} from '../../testing';

const MIA = buildChild({ birthYear: 2019 });

async function openIdeas({ children = [MIA], tasks = [], rewards = [] } = {}) {
  apiStub.respond('GET /families/family-1/today', buildToday({ time: '09:41' }));
  apiStub.respond('GET /instances', buildPage([]));
  apiStub.respond('GET /tasks', () => buildPage([...tasks]));
  apiStub.respond('GET /rewards', buildPage(rewards));
  apiStub.respond('POST /tasks', buildTask());
  const me = buildMe({ members: [buildParent(), ...children] });
  await renderWithProviders(<ParentNavigator />, { profile: 'parent', me });
  await pressButton('Browse ideas');
}

const findIdea = (title) => screen.findByRole('checkbox', { name: new RegExp(title) });
const selectIdea = async (title) => fireEvent.press(await findIdea(title));
const listTaskBodies = () => apiStub.getRequests('POST /tasks').map(({ body }) => body);

it("lists the ideas for the child's age first", async () => {
  await openIdeas({ children: [buildChild({ birthYear: 2012 })] });

  const titles = await screen.findAllByText(/^(Cook dinner|For other ages|Get dressed)$/);

  expect(titles.map(({ props }) => props.children)).toEqual(['Cook dinner', 'For other ages', 'Get dressed']);
});

it('does not ask for a selection when the ideas fail to load', async () => {
  apiStub.fail('GET /families/family-1/today', 'timeout');
  apiStub.respond('GET /rewards', buildPage([]));
  await renderWithProviders(<ParentNavigator />, { profile: 'parent' });
  await userEvent.press(await screen.findByRole('tab', { name: 'Rewards' }));

  await pressButton('Browse ideas');

  await screen.findByRole('heading', { name: 'Ideas' });
  await screen.findByRole('button', { name: 'Try again' });
  expect(screen.queryByRole('button', { name: 'Pick some ideas' })).toBeNull();
});

it('says that an idea starts tomorrow only when its due time has passed', async () => {
  await openIdeas();

  expect(within(await findIdea('Make your bed')).getByText('Starts tomorrow')).toBeOnTheScreen();
  expect(within(await findIdea('Set the table')).queryByText('Starts tomorrow')).toBeNull();
});

it('makes one task of an idea that is selected for two children', async () => {
  await openIdeas({ children: [MIA, buildChild({ id: 'leo', displayName: 'Leo' })] });
  await selectIdea('Set the table');
  await fireEvent.press(screen.getByRole('radio', { name: 'Leo' }));
  await selectIdea('Set the table');

  await pressButton('Add 1 task');

  await screen.findByText('Added 1 task');
  expect(listTaskBodies()).toMatchObject([{ title: 'Set the table', assigneeIds: ['mia', 'leo'] }]);
});

it('does not offer a reward that the family already has', async () => {
  await openIdeas({ rewards: [buildReward({ title: 'ICE CREAM' })] });

  await fireEvent.press(screen.getByRole('radio', { name: 'Rewards' }));

  expect(await findIdea('Ice cream')).toBeDisabled();
});

it('adds nothing twice when a response was lost and the list is stale', async () => {
  const tasks = [];
  await openIdeas({ tasks });
  await selectIdea('Make your bed');
  await selectIdea('Set the table');
  apiStub.fail('POST /tasks', 'timeout');
  await pressButton('Add 2 tasks');
  await screen.findByText('Not everything was added');
  tasks.push(buildTask({ title: 'Make your bed' }));
  apiStub.respond('POST /tasks', buildTask());

  await pressButton('Add 2 tasks');

  await screen.findByText('Added 2 tasks');
  expect(listTaskBodies().map(({ title }) => title)).toEqual(['Make your bed', 'Set the table']);
});

it('repeats the idempotency key of a request that timed out', async () => {
  await openIdeas();
  await selectIdea('Set the table');
  apiStub.fail('POST /tasks', 'timeout');
  await pressButton('Add 1 task');
  await screen.findByText('Not everything was added');
  apiStub.respond('POST /tasks', buildTask());

  await pressButton('Add 1 task');

  await screen.findByText('Added 1 task');
  const [first, second] = apiStub.getRequests('POST /tasks');
  expect(second.idempotencyKey).toBe(first.idempotencyKey);
});

it('keeps the selection when adding fails offline', async () => {
  await openIdeas();
  await selectIdea('Set the table');
  await setOnline(false);

  await pressButton('Add 1 task');

  await screen.findByText('Not everything was added');
  expect(await findIdea('Set the table')).toBeChecked();
});
