// Jest has no layout. This gives FlashList a list of 900 points and rows of 100.
import '@shopify/flash-list/jestSetup';
import { fireEvent, screen } from '@testing-library/react-native';

import {
  apiStub,
  buildChild,
  buildFeedEvent,
  buildMe,
  buildPage,
  buildParent,
  buildToday,
  pressButton,
  renderWithProviders,
} from '../testing';
import { FeedScreen } from './FeedScreen';

async function renderFeed(response, options) {
  apiStub.respond('GET /families/family-1/today', buildToday());
  apiStub.respond('GET /feed', Array.isArray(response) ? buildPage(response) : response);
  await renderWithProviders(<FeedScreen />, options);
}

it.each([
  [{ type: 'completion' }, 'Mia finished Brush teeth'],
  [{ type: 'purchase', title: 'Ice cream', amount: -20 }, 'Mia bought Ice cream'],
  [{ type: 'adjustment', amount: 10 }, 'Mia got a bonus'],
  [{ type: 'adjustment', amount: -10 }, 'Mia got a penalty'],
  [{ type: 'achievement', achievementId: 'streak_7' }, 'Mia earned a medal'],
])('renders %j as "%s"', async (fields, expected) => {
  await renderFeed([buildFeedEvent(fields)]);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it.each([
  ['reason', 'Helped out'],
  ['parent', /^Mom · /],
])('shows the %s of an adjustment', async (_description, expected) => {
  await renderFeed([buildFeedEvent({ type: 'adjustment', reason: 'Helped out', parentName: 'Mom' })]);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it.each(['<b>Tom</b> &amp; <child/>', '{{title}}', '$t(common.back)', "$& O'Neil <3"])(
  'shows the name and title %s as typed',
  async (text) => {
    await renderFeed([buildFeedEvent({ childName: text, title: text })]);

    expect(await screen.findByText(`${text} finished ${text}`)).toBeOnTheScreen();
  },
);

it.each([
  ['2027-01-12', 'Today'],
  ['2027-01-11', 'Yesterday'],
  ['2027-01-05', 'Tue, Jan 5'],
  ['2026-01-05', 'Jan 5, 2026'],
])('lists the events of %s under the heading "%s"', async (date, expected) => {
  await renderFeed([buildFeedEvent({ date })]);

  expect(await screen.findByRole('heading', { name: expected })).toBeOnTheScreen();
});

it('shows only the events of the selected child', async () => {
  const events = [buildFeedEvent(), buildFeedEvent({ id: 'event-2', childId: 'leo', childName: 'Leo' })];
  const me = buildMe({ members: [buildParent(), buildChild(), buildChild({ id: 'leo', displayName: 'Leo' })] });
  await renderFeed(({ params }) => buildPage(events.filter(({ childId }) => childId === (params.childId ?? childId))), {
    me,
  });
  await screen.findByText('Mia finished Brush teeth');

  await fireEvent.press(screen.getByRole('radio', { name: 'Leo' }));

  expect(await screen.findByText('Leo finished Brush teeth')).toBeOnTheScreen();
  expect(screen.queryByText('Mia finished Brush teeth')).toBeNull();
});

it('loads the next page when the end of the list is visible', async () => {
  await renderFeed(({ params }) =>
    params.cursor
      ? buildPage([buildFeedEvent({ id: 'older', title: 'Reading' })])
      : buildPage([buildFeedEvent()], 'next'),
  );

  expect(await screen.findByText('Mia finished Reading')).toBeOnTheScreen();
});

it('offers a retry when the next page fails', async () => {
  await renderFeed(() => {
    apiStub.refuse('GET /feed', 503, 'service_unavailable');
    return buildPage([buildFeedEvent()], 'next');
  });
  await screen.findByText("The older ones didn't load.");
  apiStub.respond('GET /feed', buildPage([buildFeedEvent({ id: 'older', title: 'Reading' })]));

  await pressButton('Try again');

  expect(await screen.findByText('Mia finished Reading')).toBeOnTheScreen();
});

it('mounts only the visible rows of 5,000 events', async () => {
  await renderFeed(Array.from({ length: 5000 }, (_, index) => buildFeedEvent({ id: `event-${index}` })));

  const mountedRows = await screen.findAllByText('Mia finished Brush teeth');

  expect(mountedRows.length).toBeGreaterThanOrEqual(8);
  expect(mountedRows.length).toBeLessThan(30);
});

it('explains an empty feed', async () => {
  await renderFeed([]);

  expect(await screen.findByText('No news yet')).toBeOnTheScreen();
});
