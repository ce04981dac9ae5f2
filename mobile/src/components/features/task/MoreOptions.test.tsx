import { screen, userEvent } from '@testing-library/react-native';

import { ParentNavigator } from '../../../navigation/ParentNavigator';
import {
  apiStub,
  buildChild,
  buildMe,
  buildPage,
  buildTask,
  buildToday,
  fillField,
  pressButton,
  renderWithProviders,
} from '../../../testing';

async function openEditor(overrides = {}) {
  const task = buildTask({ assigneeIds: ['mia', 'leo'], ...overrides });
  const me = buildMe({ members: [...buildMe().members, buildChild({ id: 'leo', displayName: 'Leo' })] });
  apiStub.respond('GET /families/family-1/today', buildToday());
  apiStub.respond('GET /instances', buildPage([]));
  apiStub.respond('GET /tasks', buildPage([task]));
  apiStub.respond('PUT /tasks/task-1', task);
  await renderWithProviders(<ParentNavigator />, { profile: 'parent', me });
  await userEvent.press(await screen.findByRole('tab', { name: 'Tasks' }));
  await pressButton(/Brush teeth/);
}

async function saveTask() {
  await pressButton('Save task');
  await screen.findByText('Task saved');
  return apiStub.getRequests('PUT /tasks/task-1')[0].body;
}

it('is collapsed for a task that uses none of its options', async () => {
  await openEditor();

  expect(screen.getByRole('button', { name: /More options/ })).toBeCollapsed();
});

it("starts a new interval on today's weekday", async () => {
  await openEditor();

  await pressButton(/More options/);
  await pressButton(/^Less often/);
  await userEvent.press(await screen.findByRole('radio', { name: /Every 3 weeks/ }));

  expect(await saveTask()).toMatchObject({ repeat: 'weekly', repeatDays: [2], intervalWeeks: 3 });
});

it('summarizes the schedule and the assignment mode', async () => {
  await openEditor({ repeat: 'monthly', monthDay: 31, dueTime: '18:00', assignmentMode: 'take_turns' });

  const expected = /^Monthly on the last day at 18:00\. Next: Sun, Jan 31\. The children take turns\.$/;
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('stops taking turns when the task becomes a one-off', async () => {
  await openEditor({ assignmentMode: 'take_turns' });

  await userEvent.press(screen.getByRole('radio', { name: 'Once' }));

  expect(await saveTask()).toMatchObject({ assignmentMode: 'everyone' });
});

it('expands when saving fails on one of its fields', async () => {
  await openEditor({ steps: ['Rinse'] });
  await fillField('Step 1', 'a'.repeat(61));
  await pressButton(/More options/);

  await pressButton('Save task');

  expect(await screen.findByText('Use 60 characters or fewer.')).toBeOnTheScreen();
});

it('keeps each of its options through an edit', async () => {
  const options = { assignmentMode: 'first_to_finish', autoApprove: true, steps: ['Rinse'], intervalWeeks: 2 };
  await openEditor({ repeat: 'weekly', repeatDays: [6], ...options });

  await pressButton(/More options/);

  expect(await saveTask()).toMatchObject(options);
});
