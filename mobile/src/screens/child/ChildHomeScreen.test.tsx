import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import * as statusBadge from '../../components/features/instance/StatusBadge';
import { invalidateTopics } from '../../services/queryClient';
import { recordRefusal } from '../../stores/submissionQueueStore';
import {
  apiStub,
  buildChildToday,
  buildInstance,
  buildPage,
  buildReward,
  buildToday,
  pressButton,
} from '../../testing';
import { renderApp } from '../../testing/renderApp';

const TODAY = 'GET /families/family-1/today';

function stubToday(child, today = {}) {
  apiStub.respond(TODAY, buildToday({ children: [buildChildToday(child)], ...today }));
}

// The preset's fontScale is 2, which selects the narrow layout.
beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } }));
afterEach(() => jest.restoreAllMocks());

it.each([
  ['the balance', '128'],
  ['the distance to the next level', '36 more to level 5'],
  ['the streak', '6 days'],
  ["the family's date", 'Tuesday, January 12'],
  ["the day's progress", '0 of 1 done'],
])('shows %s', async (_description, expected) => {
  stubToday({ starBalance: 128, xp: 364, level: 4, currentStreak: 6, instances: [buildInstance()] });

  await renderApp();

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('loads the day with one request', async () => {
  stubToday({ instances: [buildInstance()] });

  await renderApp();

  await screen.findByRole('button', { name: /Brush teeth.*To do/ });
  expect(apiStub.getRequests(TODAY)).toHaveLength(1);
});

it('offers extra stars while a first-to-finish task is open', async () => {
  const optional = buildInstance({ id: 'instance-2', assignmentMode: 'first_to_finish' });
  stubToday({ instances: [buildInstance({ state: 'approved' }), optional] });

  await renderApp();

  expect(await screen.findByText('You can still earn extra stars, if you like.')).toBeOnTheScreen();
});

it.each([
  ['Ask a parent to add tasks', { hasTasks: false }],
  ['Nothing to do today', { hasTasks: true }],
  ['All done for today!', { instances: [buildInstance({ state: 'pending' })] }],
  ['Get well soon!', { instances: [buildInstance({ excuse: 'sick' })] }],
  ['Already done', { instances: [buildInstance({ assignmentMode: 'first_to_finish', claimedBy: 'leo' })] }],
  ['0 of 1 done', { instances: [buildInstance(), buildInstance({ id: 'instance-2', excuse: 'single' })] }],
  ['Your turn', { instances: [buildInstance({ assignmentMode: 'take_turns' })] }],
  ['Coming up', { comingUp: [buildInstance({ date: '2027-01-15', firstSubmitDate: '2027-01-12' })] }],
])('shows "%s"', async (expected, child) => {
  stubToday(child);

  await renderApp();

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('hides the count of approvals while every task is waiting for a review', async () => {
  stubToday({ instances: [buildInstance({ state: 'pending' })] });

  await renderApp();

  await screen.findByText('All done for today!');
  expect(screen.queryByText('0 of 1 done')).toBeNull();
});

it('shows how far the pinned goal is', async () => {
  stubToday({});
  apiStub.respond('GET /rewards', buildPage([buildReward({ cost: 20 })]));
  apiStub.respond('GET /members/mia/goal', { rewardId: 'reward-1', progressPercent: 0 });

  await renderApp();

  expect(await screen.findByText('20 more stars to your goal')).toBeOnTheScreen();
});

it('re-renders only the row that changed', async () => {
  const unchanged = buildInstance();
  const changing = buildInstance({ id: 'instance-2', state: 'pending' });
  const renderBadge = jest.spyOn(statusBadge, 'StatusBadge');
  stubToday({ instances: [unchanged, changing] });
  await renderApp();
  await screen.findByText('Waiting for a parent');
  renderBadge.mockClear();

  stubToday({ instances: [{ ...unchanged }, { ...changing, state: 'approved' }] });
  await act(() => invalidateTopics(['instances']));

  await screen.findByText('Approved');
  expect(renderBadge.mock.calls.map(([{ status }]) => status)).toEqual(['approved']);
});

it('refetches when the day ends', async () => {
  stubToday({}, { now: '2027-01-13T04:59:00Z' });
  await renderApp();
  await screen.findByText('Tuesday, January 12');

  stubToday({}, { date: '2027-01-13', now: '2027-01-13T05:00:00Z', dayEndsAt: '2027-01-14T05:00:00Z' });
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);

  expect(await screen.findByText('Wednesday, January 13')).toBeOnTheScreen();
});

it('shows a refusal until the child dismisses it', async () => {
  stubToday({});
  await recordRefusal({ instance: buildInstance(), code: 'not_found' });
  await renderApp();
  await screen.findByText('A parent took it off your list.');

  await pressButton('OK');

  expect(screen.queryByText('A parent took it off your list.')).toBeNull();
});

it("hides a sibling's refusal", async () => {
  stubToday({});
  await recordRefusal({ instance: buildInstance({ childId: 'leo' }), code: 'not_found' });

  await renderApp();

  await screen.findByText('My stars');
  expect(screen.queryByText('A parent took it off your list.')).toBeNull();
});
