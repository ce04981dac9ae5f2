import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ParentNavigator } from '../../navigation/ParentNavigator';
import { invalidateTopics } from '../../services/queryClient';
import {
  apiStub,
  buildChildToday,
  buildFamily,
  buildInstance,
  buildMe,
  buildPage,
  buildParent,
  buildToday,
  fillField,
  pressButton,
  renderWithProviders,
  setOnline,
} from '../../testing';

const REVIEW_ROUTE = 'POST /instances/instance-1/review';
const APPROVE_BUTTON = 'Approve Brush teeth for Mia';
const REJECT_BUTTON = 'Reject Brush teeth for Mia';
const SUBMITTED_AT = '2027-01-12T14:29:00.123456Z';

async function renderHome({ instance: overrides = {}, family = {}, time = '09:41' } = {}) {
  const instance = buildInstance({ state: 'pending', submittedAt: SUBMITTED_AT, ...overrides });
  apiStub.respond(
    'GET /families/family-1/today',
    buildToday({ time, children: [buildChildToday({ instances: [instance] })] }),
  );
  apiStub.respond('GET /instances', buildPage([instance]));
  apiStub.respond(REVIEW_ROUTE, instance);
  const me = buildMe({
    family: buildFamily({ inviteCode: 'K7M4QX', inviteCodeExpiresAt: '2027-01-19T00:00:00Z', ...family }),
  });
  const result = await renderWithProviders(<ParentNavigator />, { profile: 'parent', me });
  await screen.findByRole('button', { name: APPROVE_BUTTON });
  return result;
}

function getReviewBodies() {
  return apiStub.getRequests(REVIEW_ROUTE).map(({ body }) => body);
}

describe('Review Queue', () => {
  it('offers to excuse instead of rejecting in the evening', async () => {
    await renderHome({ time: '18:00' });

    await pressButton(REJECT_BUTTON);
    await pressButton('Excuse instead');

    await waitFor(() => expect(getReviewBodies()).toMatchObject([{ decision: 'excuse' }]));
  });

  it('offers no excuse before the evening', async () => {
    await renderHome({ time: '17:59' });

    await pressButton(REJECT_BUTTON);

    await screen.findByRole('button', { name: 'Send back' });
    expect(screen.queryByRole('button', { name: 'Excuse instead' })).toBeNull();
  });

  it('counts the pending reviews on the tab', async () => {
    await renderHome();

    expect(screen.getByRole('tab', { name: /Review.*1/ })).toBeOnTheScreen();
  });

  it("measures a submission's age on the server's clock", async () => {
    await renderHome();

    expect(screen.getByText('Mia · 11 min ago')).toBeOnTheScreen();
  });

  it.each([
    ['Sent late', { sentLate: true }],
    ['From the gallery', { photoSource: 'gallery' }],
    ['For Mon, Jan 11', { date: '2027-01-11' }],
  ])('shows the label "%s"', async (label, instance) => {
    await renderHome({ instance });

    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  it('approves exactly the submission that is shown', async () => {
    await renderHome();

    await pressButton(APPROVE_BUTTON);

    expect(getReviewBodies()).toEqual([{ decision: 'approve', expectedSubmittedAt: SUBMITTED_AT }]);
  });

  it('plays a haptic on approval', async () => {
    const { device } = await renderHome();

    await pressButton(APPROVE_BUTTON);

    await waitFor(() => expect(device.haptics.playSuccess).toHaveBeenCalledTimes(1));
  });

  it('removes an approved card even if the refetch fails', async () => {
    await renderHome();
    apiStub.fail('GET /instances', 'timeout');

    await pressButton(APPROVE_BUTTON);

    expect(await screen.findByText('All caught up')).toBeOnTheScreen();
  });

  it('says so when another parent has already reviewed', async () => {
    await renderHome();
    apiStub.refuse(REVIEW_ROUTE, 409, 'invalid_state');

    await pressButton(APPROVE_BUTTON);

    expect(await screen.findByText('That one was already reviewed or taken back.')).toBeOnTheScreen();
  });

  it('closes the rejection of an instance that has been deleted', async () => {
    await renderHome();
    apiStub.refuse(REVIEW_ROUTE, 404, 'not_found');

    await pressButton(REJECT_BUTTON);
    await pressButton('Send back');

    await waitFor(() => expect(screen.queryByLabelText('Note (optional)')).toBeNull());
  });

  it('disables approval while offline', async () => {
    await renderHome();

    await setOnline(false);

    expect(screen.getByRole('button', { name: APPROVE_BUTTON })).toBeDisabled();
  });

  it('says why approval is disabled while offline', async () => {
    await renderHome();

    await setOnline(false);

    expect(screen.getByText(/Reviewing needs a connection/)).toBeOnTheScreen();
  });

  it('rejects with a trimmed note', async () => {
    await renderHome();

    await pressButton(REJECT_BUTTON);
    await fillField('Note (optional)', ' Missed back teeth ');
    await pressButton('Send back');

    expect(getReviewBodies()).toEqual([
      { decision: 'reject', note: 'Missed back teeth', expectedSubmittedAt: SUBMITTED_AT },
    ]);
  });

  it('refuses a note of 201 characters', async () => {
    await renderHome();

    await pressButton(REJECT_BUTTON);
    await fillField('Note (optional)', 'a'.repeat(201));
    await pressButton('Send back');

    expect(await screen.findByText('Use 200 characters or fewer.')).toBeOnTheScreen();
    expect(getReviewBodies()).toEqual([]);
  });

  it('keeps the note when sending fails', async () => {
    await renderHome();
    apiStub.fail(REVIEW_ROUTE, 'timeout');

    await pressButton(REJECT_BUTTON);
    await fillField('Note (optional)', 'Missed back teeth');
    await pressButton('Send back');

    expect(await screen.findByText(/took too long/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Missed back teeth');
  });

  it('loads the next page at the end of the list', async () => {
    const firstPage = buildPage([buildInstance({ state: 'pending' })], 'next');
    const secondPage = buildPage([buildInstance({ id: 'instance-2', state: 'pending', title: 'Feed Biscuit' })]);
    apiStub.respond('GET /families/family-1/today', buildToday());
    apiStub.respond('GET /instances', ({ params }) => (params.cursor === 'next' ? secondPage : firstPage));
    await renderWithProviders(<ParentNavigator />, { profile: 'parent' });

    await fireEvent(await screen.findByText('Brush teeth'), 'endReached');

    expect(await screen.findByText('Feed Biscuit')).toBeOnTheScreen();
  });
});

describe('Approve all', () => {
  const kept = buildInstance({ state: 'pending', submittedAt: SUBMITTED_AT });
  const deleted = { ...kept, id: 'instance-2', title: 'Feed Biscuit' };

  async function openConfirmation() {
    apiStub.respond('GET /families/family-1/today', buildToday());
    apiStub.respond('GET /instances', buildPage([kept, deleted]));
    await renderWithProviders(<ParentNavigator />, { profile: 'parent' });
    await pressButton('Approve all (2)');
  }

  it('says how many were approved when a listed instance has been deleted', async () => {
    await openConfirmation();
    apiStub.respond('POST /approvals', { approvedIds: [kept.id] });

    await pressButton('Approve all');

    expect(await screen.findByText(/^1 of 2 approved/)).toBeOnTheScreen();
  });

  it('keeps its dialog open when the queue drops to one submission', async () => {
    await openConfirmation();
    apiStub.respond('GET /instances', buildPage([kept]));

    await act(() => invalidateTopics(['instances']));

    await waitFor(() => expect(screen.queryByText('Feed Biscuit', { includeHiddenElements: true })).toBeNull());
    expect(screen.getByText('Approve 2 tasks?')).toBeOnTheScreen();
  });

  it('drops a deleted instance from the list', async () => {
    await openConfirmation();
    apiStub.respond('POST /approvals', { approvedIds: [kept.id] });
    apiStub.respond('GET /instances', buildPage([]));

    await pressButton('Approve all');

    await waitFor(() => expect(screen.queryByText('Feed Biscuit')).toBeNull());
  });
});

describe("a child's card", () => {
  async function renderChildren(children) {
    apiStub.respond('GET /families/family-1/today', buildToday({ children }));
    apiStub.respond('GET /instances', buildPage([]));
    await renderWithProviders(<ParentNavigator />, { profile: 'parent' });
  }

  it('says "Day off" when every instance is excused', async () => {
    await renderChildren([buildChildToday({ totalCount: 0, instances: [buildInstance({ excuse: 'sick' })] })]);

    expect(await screen.findByText('Day off')).toBeOnTheScreen();
  });

  it('shows the ratio while an instance still counts', async () => {
    const instances = [buildInstance({ excuse: 'single' }), buildInstance({ id: 'instance-2' })];
    await renderChildren([buildChildToday({ totalCount: 1, instances })]);

    expect(await screen.findByText('0/1 done')).toBeOnTheScreen();
  });
});

describe('a family without children', () => {
  beforeEach(async () => {
    apiStub.respond('GET /families/family-1/today', buildToday({ children: [] }));
    apiStub.respond('GET /instances', buildPage([]));
    await renderWithProviders(<ParentNavigator />, { profile: 'parent', me: buildMe({ members: [buildParent()] }) });
    await screen.findByRole('heading', { name: 'No children yet' });
  });

  it('is offered to add a child', async () => {
    await pressButton('Add child');

    expect(await screen.findByRole('heading', { name: 'New child' })).toBeOnTheScreen();
  });

  it('is not offered to add a task', () => {
    expect(screen.queryByRole('button', { name: 'Add first task' })).toBeNull();
  });
});

describe('invite code', () => {
  it('is shared through the share sheet', async () => {
    const { device } = await renderHome();

    await pressButton('Share invite code');

    expect(device.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('K7M4QX'));
  });

  it('is replaced by an offer once it has expired', async () => {
    await renderHome({ family: { inviteCodeExpiresAt: '2027-01-11T00:00:00Z' } });

    expect(await screen.findByRole('button', { name: 'Get a new one' })).toBeOnTheScreen();
    expect(screen.queryByText('K7M4QX')).toBeNull();
  });
});
