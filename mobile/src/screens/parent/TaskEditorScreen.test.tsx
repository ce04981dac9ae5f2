import { screen, userEvent } from '@testing-library/react-native';

import { ParentNavigator } from '../../navigation/ParentNavigator';
import {
  apiStub,
  buildMe,
  buildPage,
  buildParent,
  buildTask,
  buildToday,
  fillField,
  pressButton,
  renderWithProviders,
} from '../../testing';

async function openEditor({ task, me = buildMe(), time = '09:41' } = {}) {
  apiStub.respond('GET /families/family-1/today', buildToday({ time }));
  apiStub.respond('GET /instances', buildPage([]));
  apiStub.respond('GET /tasks', buildPage(task ? [task] : []));
  apiStub.respond('POST /tasks', buildTask());
  await renderWithProviders(<ParentNavigator />, { profile: 'parent', me });
  await userEvent.press(await screen.findByRole('tab', { name: 'Tasks' }));
  await pressButton(task ? new RegExp(task.title) : 'Add first task');
}

it('shows an error beside each invalid field', async () => {
  await openEditor();
  await userEvent.press(screen.getByRole('checkbox', { name: 'Mia' }));
  await userEvent.press(screen.getByRole('radio', { name: 'Weekly' }));

  await pressButton('Save task');

  expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();
  expect(screen.getByText('Choose at least one child.')).toBeOnTheScreen();
  expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
});

it("offers to start tomorrow once the due time has passed in the family's time", async () => {
  await openEditor({ time: '18:00' });

  expect(screen.getByRole('switch', { name: 'Start tomorrow' })).toBeOnTheScreen();
});

it('does not offer to start tomorrow before the due time', async () => {
  await openEditor({ time: '17:59' });

  expect(screen.queryByRole('switch', { name: 'Start tomorrow' })).toBeNull();
});

describe('an idea', () => {
  async function saveIdea() {
    await openEditor();
    await pressButton('Ideas');
    await pressButton(/Make your bed/);
    await pressButton('Save task');
    await screen.findByText('Task saved');
    return apiStub.getRequests('POST /tasks')[0].body;
  }

  it('fills the form', async () => {
    expect(await saveIdea()).toMatchObject({
      title: 'Make your bed',
      icon: 'bed',
      dueTime: '08:30',
      assigneeIds: ['mia'],
    });
  });

  it('starts tomorrow once its due time has passed', async () => {
    expect((await saveIdea()).startDate).toBe('2027-01-13');
  });
});

it('offers to add a child in a family without children', async () => {
  await openEditor({ me: buildMe({ members: [buildParent()] }) });

  await pressButton('Add child');

  expect(await screen.findByRole('heading', { name: 'New child' })).toBeOnTheScreen();
});

it('accepts a typed reminder offset', async () => {
  await openEditor();

  await pressButton(/^Reminder/);
  await fillField('Or type the minutes before', '45');
  await pressButton('Done');

  expect(await screen.findByRole('button', { name: 'Reminder, 45 min before' })).toBeOnTheScreen();
});

it('refuses a reminder offset above 1,440 minutes', async () => {
  await openEditor();

  await pressButton(/^Reminder/);
  await fillField('Or type the minutes before', '1441');
  await pressButton('Done');

  expect(await screen.findByText('Enter a whole number from 0 to 1440.')).toBeOnTheScreen();
});

it('retries a timed-out save with the same idempotency key', async () => {
  await openEditor();
  apiStub.fail('POST /tasks', 'timeout');
  await fillField('Title', 'Brush teeth');

  await pressButton('Save task');
  await screen.findByText(/took too long/);
  await pressButton('Save task');

  const [firstRequest, secondRequest] = apiStub.getRequests('POST /tasks');
  expect(secondRequest.idempotencyKey).toBe(firstRequest.idempotencyKey);
});

it('asks before discarding edits', async () => {
  await openEditor();
  await fillField('Title', 'Brush teeth');

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

it('omits a removed deadline from the update', async () => {
  await openEditor({ task: buildTask({ deadlineDate: '2027-03-01' }) });

  await pressButton('Remove deadline');
  await pressButton('Save task');

  expect(apiStub.getRequests('PUT /tasks/task-1')[0].body).not.toHaveProperty('deadlineDate');
});

it('does not delete when the confirmation is canceled', async () => {
  await openEditor({ task: buildTask() });

  await pressButton('Delete task');
  await pressButton('Cancel');

  expect(apiStub.getRequests('DELETE /tasks/task-1')).toEqual([]);
});
