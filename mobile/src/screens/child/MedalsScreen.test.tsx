import { screen } from '@testing-library/react-native';

import { apiStub, buildPage, pressButton, renderWithProviders } from '../../testing';
import { MedalsScreen } from './MedalsScreen';

beforeEach(async () => {
  const medals = [
    { id: 'tasks_100', kind: 'milestone', threshold: 100, progress: 61, earnedAt: null },
    { id: 'streak_3', kind: 'streak', threshold: 3, progress: 0, earnedAt: '2027-01-05T12:00:00Z' },
    { id: 'level_5', kind: 'level', threshold: 5, progress: 4, earnedAt: null },
  ];
  apiStub.respond('GET /members/mia/achievements', buildPage(medals));
  await renderWithProviders(<MedalsScreen />);
});

it('counts the earned medals', async () => {
  expect(await screen.findByText('1 of 3')).toBeOnTheScreen();
});

it('shows the progress of a locked medal', async () => {
  expect(await screen.findByText('61 of 100')).toBeOnTheScreen();
});

it('lists earned medals first, then the nearest', async () => {
  const titles = await screen.findAllByText(/^(100 tasks|3-day streak|Level 5)$/);

  expect(titles.map((title) => title.props.children)).toEqual(['3-day streak', 'Level 5', '100 tasks']);
});

it('says how to earn a locked medal', async () => {
  await pressButton(/100 tasks/);

  expect(await screen.findByText('Finish 100 tasks.')).toBeOnTheScreen();
});
