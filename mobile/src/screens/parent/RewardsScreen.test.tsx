import { fireEvent, screen } from '@testing-library/react-native';

import { ParentNavigator } from '../../navigation/ParentNavigator';
import {
  apiStub,
  buildPage,
  buildPurchase,
  buildReward,
  buildToday,
  fillField,
  pressButton,
  renderWithProviders,
} from '../../testing';

async function openRewards({ rewards = [buildReward({ stock: 3 })], purchases = [] } = {}) {
  apiStub.respond('GET /rewards', buildPage(rewards));
  apiStub.respond('GET /purchases', buildPage(purchases));
  await renderWithProviders(<ParentNavigator />, { profile: 'parent' });
  await fireEvent.press(await screen.findByRole('tab', { name: 'Rewards' }));
}

async function saveReward(route) {
  apiStub.respond(route, buildReward());
  await pressButton('Save reward');
  await screen.findByText('Reward saved.');
  return apiStub.getRequests(route)[0].body;
}

describe('editor', () => {
  it('creates a reward without a stock limit', async () => {
    await openRewards({ rewards: [] });
    await pressButton('Add first reward');
    await fillField('Title', '  Movie night ');
    await fillField('Cost', '10000');

    const actual = await saveReward('POST /rewards');

    expect(actual).toEqual({ title: 'Movie night', icon: 'gift', cost: 10000, stock: null, handover: true });
  });

  it('offers a reward to the chosen children', async () => {
    await openRewards();
    await pressButton(/Ice cream/);
    await fireEvent.press(screen.getByRole('checkbox', { name: 'Mia' }));

    expect(await saveReward('PUT /rewards/reward-1')).toMatchObject({ childIds: ['mia'] });
  });

  it('does not open a reward to everyone when its only chosen child has been deleted', async () => {
    await openRewards({ rewards: [buildReward({ childIds: ['deleted-child'] })] });
    await pressButton(/Ice cream/);

    expect(await saveReward('PUT /rewards/reward-1')).not.toHaveProperty('childIds');
  });

  it('is filled by an idea', async () => {
    apiStub.respond('GET /families/family-1/today', buildToday());
    await openRewards();
    await pressButton('Add reward');
    await pressButton('Ideas');
    await pressButton(/Pizza night/);

    expect(await saveReward('POST /rewards')).toMatchObject({ title: 'Pizza night', icon: 'pizza', cost: 100 });
  });

  it('requires a title', async () => {
    await openRewards();
    await pressButton('Add reward');

    await pressButton('Save reward');

    expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();
  });

  it('sends keepStock when the stock is untouched', async () => {
    await openRewards();
    await pressButton(/Ice cream/);
    await fillField('Cost', '25');

    const actual = await saveReward('PUT /rewards/reward-1');

    expect(actual).toEqual({
      title: 'Ice cream',
      icon: 'ice-cream',
      cost: 25,
      handover: false,
      keepStock: true,
    });
  });

  it('saves a reward that has no icon with the default one', async () => {
    await openRewards({ rewards: [buildReward({ icon: '' })] });
    await pressButton(/Ice cream/);

    const actual = await saveReward('PUT /rewards/reward-1');

    expect(actual.icon).toBe('gift');
  });

  it('sends a changed stock', async () => {
    await openRewards();
    await pressButton(/Ice cream/);
    await fillField('In stock', '0');

    const actual = await saveReward('PUT /rewards/reward-1');

    expect(actual).toEqual({
      title: 'Ice cream',
      icon: 'ice-cream',
      cost: 20,
      handover: false,
      stock: 0,
    });
  });

  it('keeps the input when saving fails', async () => {
    apiStub.fail('POST /rewards', 'network');
    await openRewards();
    await pressButton('Add reward');
    await fillField('Title', 'Movie night');

    await pressButton('Save reward');

    expect(await screen.findByText(/can't reach Tidystar/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Movie night')).toBeOnTheScreen();
  });

  it('asks before discarding edits', async () => {
    await openRewards();
    await pressButton('Add reward');
    await fillField('Title', 'Movie night');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('deletes a reward after a confirmation', async () => {
    apiStub.respond('DELETE /rewards/reward-1');
    await openRewards();
    await pressButton(/Ice cream/);

    await pressButton('Delete reward');
    await pressButton('Delete');

    expect(await screen.findByText('Reward deleted.')).toBeOnTheScreen();
  });

  it('treats a reward that another parent has deleted as deleted', async () => {
    apiStub.refuse('DELETE /rewards/reward-1', 404, 'not_found');
    await openRewards();
    await pressButton(/Ice cream/);

    await pressButton('Delete reward');
    await pressButton('Delete');

    expect(await screen.findByText('Reward deleted.')).toBeOnTheScreen();
  });
});

describe('purchases', () => {
  beforeEach(async () => {
    await openRewards({ purchases: [buildPurchase({ state: 'bought' })] });
    await pressButton('1 reward to hand over');
  });

  it('marks a purchase as handed over', async () => {
    apiStub.respond('POST /purchases/purchase-1/deliver', buildPurchase());

    await pressButton('Handed over: Ice cream, Mia');

    expect(await screen.findByText('Ice cream is handed over.')).toBeOnTheScreen();
  });

  it('refunds after a confirmation', async () => {
    apiStub.respond('POST /purchases/purchase-1/refund', buildPurchase({ state: 'refunded' }));

    await pressButton('Refund: Ice cream, Mia');
    await pressButton('Refund');

    expect(await screen.findByText('Mia got 20 stars back.')).toBeOnTheScreen();
  });

  it('sends no refund when the parent cancels', async () => {
    await pressButton('Refund: Ice cream, Mia');
    await pressButton('Cancel');

    expect(apiStub.getRequests('POST /purchases/purchase-1/refund')).toEqual([]);
  });

  it('offers no second refund', async () => {
    apiStub.respond('GET /purchases', buildPage([buildPurchase({ state: 'refunded', refundedByName: 'Mom' })]));

    await fireEvent.press(screen.getByRole('radio', { name: 'History' }));

    expect(await screen.findByText('Refunded by Mom')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Refund/ })).toBeNull();
  });
});
