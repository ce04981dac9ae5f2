import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { invalidateTopics } from '../../../services/queryClient';
import { useCelebrationStore } from '../../../stores/celebrationStore';
import { apiStub, buildChildToday, buildToday, pressButton, renderWithProviders, setOnline } from '../../../testing';
import { ProgressCelebration } from './ProgressCelebration';

const SEEN_ROUTE = 'POST /members/mia/celebrations/seen';

beforeEach(() => useCelebrationStore.setState({ seenByChildId: {} }));

function stubCelebrations(celebrations) {
  apiStub.respond('GET /families/family-1/today', buildToday({ children: [buildChildToday({ celebrations })] }));
}

async function renderCelebrations(celebrations) {
  stubCelebrations(celebrations);
  apiStub.respond(SEEN_ROUTE);
  await renderWithProviders(<ProgressCelebration />);
  await screen.findByRole('button', { name: 'Hooray!' });
}

function refetchToday() {
  return act(() => invalidateTopics(['stars']));
}

it('shows the medals one at a time, then the level', async () => {
  await renderCelebrations({ achievementIds: ['tasks_10', 'streak_3'], level: 2 });

  for (const title of ['10 tasks!', '3-day streak!', 'Level 2!']) {
    expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
    await pressButton('Hooray!');
  }
});

it('celebrates a level and its medal together', async () => {
  await renderCelebrations({ achievementIds: ['level_5'], level: 5 });

  await pressButton('Hooray!');

  expect(screen.queryByText('Level 5!')).toBeNull();
});

it('reports only what was dismissed', async () => {
  await renderCelebrations({ achievementIds: ['tasks_10', 'streak_3'] });

  await pressButton('Hooray!');

  await waitFor(() =>
    expect(apiStub.getRequests(SEEN_ROUTE)).toMatchObject([{ body: { achievementIds: ['tasks_10'] } }]),
  );
});

it('stays dismissed when the report fails', async () => {
  await renderCelebrations({ achievementIds: ['tasks_1'] });
  apiStub.refuse(SEEN_ROUTE, 503, 'service_unavailable');

  await pressButton('Hooray!');
  await refetchToday();

  expect(screen.queryByText('First task!')).toBeNull();
});

it('reports an offline dismissal after reconnecting', async () => {
  await renderCelebrations({ achievementIds: ['tasks_1'] });
  await setOnline(false);
  await pressButton('Hooray!');
  expect(apiStub.getRequests(SEEN_ROUTE)).toEqual([]);

  await setOnline(true);

  await waitFor(() => expect(apiStub.getRequests(SEEN_ROUTE)).toHaveLength(1));
});

it('stores a dismissal for the next start', async () => {
  await renderCelebrations({ achievementIds: ['tasks_1'] });

  await pressButton('Hooray!');

  const actual = JSON.parse(await AsyncStorage.getItem('tidystar.celebrations')).state.seenByChildId;
  expect(actual).toEqual({ mia: { achievementIds: ['tasks_1'] } });
});

it('celebrates a higher level after a dismissed one', async () => {
  await renderCelebrations({ achievementIds: [], level: 2 });
  await pressButton('Hooray!');

  stubCelebrations({ achievementIds: [], level: 3 });
  await refetchToday();

  expect(await screen.findByText('Level 3!')).toBeOnTheScreen();
});
