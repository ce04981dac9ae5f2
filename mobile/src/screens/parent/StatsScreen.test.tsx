import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { apiStub, buildChild, buildMe, buildParent, pressButton, renderWithProviders } from '../../testing';
import { StatsScreen } from './StatsScreen';

const STATS = {
  completionRate: 94,
  previousCompletionRate: 76,
  starsEarned: 164,
  starsSpent: 60,
  starsPenalized: 7,
  currentStreak: 6,
  daily: [
    { date: '2027-01-11', approvedCount: 3, totalCount: 5, completionRate: 60, starsEarned: 13, starsSpent: 21 },
    { date: '2027-01-12', approvedCount: 0, totalCount: 5, completionRate: null, starsEarned: 0, starsSpent: 0 },
  ],
  insights: [],
};

async function renderStats(overrides = {}) {
  apiStub.respond('GET /stats', { ...STATS, ...overrides });
  const me = buildMe({ members: [buildParent(), buildChild(), buildChild({ id: 'leo', displayName: 'Leo' })] });
  await renderWithProviders(<StatsScreen />, { profile: 'parent', me });
  await screen.findByText('Tasks completed');
}

/** Steps back from today as a screen reader does, in the chart whose summary matches `name`. */
async function selectDay(name, daysBeforeToday) {
  for (let step = 0; step <= daysBeforeToday; step += 1) {
    const event = { nativeEvent: { actionName: 'decrement' } };
    await fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', event);
  }
}

it.each([
  [76, 'Up from 76%'],
  [100, 'Down from 100%'],
  [94, 'Same as before'],
])('compares 94 with a previous rate of %i as "%s"', async (previousCompletionRate, expected) => {
  await renderStats({ previousCompletionRate });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it("shows the selected day's completion rate", async () => {
  await renderStats();

  await selectDay(/tasks completed/, 1);

  expect(screen.getByText('60%')).toBeOnTheScreen();
});

it('does not show an undecided day as 0%', async () => {
  await renderStats();

  await selectDay(/tasks completed/, 0);

  expect(screen.getByText('–')).toBeOnTheScreen();
});

it("shows the selected day's stars", async () => {
  await renderStats();

  await selectDay(/stars/, 1);

  expect(screen.getByText('21')).toBeOnTheScreen();
});

it('tells a screen reader the selected day', async () => {
  await renderStats();

  await selectDay(/stars/, 1);

  const expected = { text: 'Monday, January 11: 13 earned, 21 spent' };
  expect(screen.getByRole('adjustable', { name: /stars/ })).toHaveAccessibilityValue(expected);
});

it('keeps the first day selected on a step before it', async () => {
  await renderStats();

  await selectDay(/tasks completed/, 2);

  expect(screen.getByText('60%')).toBeOnTheScreen();
});

it("returns to the window's rate when the selection is cleared", async () => {
  await renderStats();
  await selectDay(/tasks completed/, 1);

  await pressButton('Mon, Jan 11');

  expect(screen.getByText('94%')).toBeOnTheScreen();
});

it('says in each chart that a window without activity has no data', async () => {
  await renderStats({ daily: [STATS.daily[1]] });

  expect(screen.getAllByText('Nothing to show yet')).toHaveLength(2);
});

it('shows penalties apart from spending', async () => {
  await renderStats();

  expect(screen.getByText('Penalties').parent.parent).toHaveTextContent('Penalties7');
});

it('requests the selected child and window', async () => {
  await renderStats();

  await userEvent.press(screen.getByRole('radio', { name: 'Leo' }));
  await userEvent.press(screen.getByRole('radio', { name: '30 days' }));

  expect(apiStub.getRequests('GET /stats').at(-1).params).toEqual({ childId: 'leo', days: 30 });
});

it.each([
  [{ kind: 'rate_up', percentagePoints: 18 }, 'Mia finished more than last week'],
  [{ kind: 'none_missed' }, "Mia hasn't missed a task"],
  [{ kind: 'most_missed', taskTitle: 'Feed Biscuit' }, '“Feed Biscuit” is missed most often'],
  [{ kind: 'best_weekday', weekday: 7 }, "Sunday is Mia's best day"],
])('describes the insight %j as "%s"', async (insight, expected) => {
  await renderStats({ insights: [insight] });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
