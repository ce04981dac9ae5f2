import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useSessionStore } from '../../stores/sessionStore';
import {
  apiStub,
  buildChild,
  buildMe,
  buildPage,
  buildParent,
  buildPurchase,
  buildReward,
  enterPin,
  PARENT_TOKEN,
  pressButton,
  renderWithProviders,
  setOnline,
} from '../../testing';
import { ShopScreen } from './ShopScreen';

const NO_GOAL = { rewardId: null, progressPercent: 0 };
const HALF_GOAL = { rewardId: 'reward-1', progressPercent: 50 };

function renderShop({ child, reward, goal = NO_GOAL } = {}) {
  apiStub.respond('GET /rewards', buildPage([buildReward(reward)]));
  apiStub.respond('GET /members/mia/goal', goal);
  apiStub.respond('POST /purchases', buildPurchase());
  apiStub.respond('POST /members/mom/pin-check', { parentToken: PARENT_TOKEN });
  const me = buildMe({ members: [buildParent(), buildChild({ starBalance: 30, ...child })] });
  return renderWithProviders(<ShopScreen />, { me });
}

function findBuyButton() {
  return screen.findByRole('button', { name: 'Buy Ice cream' });
}

async function buyIceCream(confirmLabel = 'Yes, buy it') {
  await pressButton('Buy Ice cream');
  await pressButton(confirmLabel);
}

async function buyIceCreamWithPin() {
  await buyIceCream('Ask a parent');
  await enterPin('2468');
  await screen.findByText("It's yours!");
}

function openSection(name) {
  return fireEvent.press(screen.getByRole('radio', { name }));
}

describe('prizes', () => {
  it.each([
    ['the balance is below the cost', { child: { starBalance: 19 } }],
    ['the prize is sold out', { reward: { stock: 0 } }],
  ])('disables Buy when %s', async (_description, options) => {
    await renderShop(options);

    expect(await findBuyButton()).toBeDisabled();
  });

  it('enables Buy when the balance equals the cost', async () => {
    await renderShop({ child: { starBalance: 20 } });

    expect(await findBuyButton()).toBeEnabled();
  });

  it.each([
    ['12 to go', { child: { starBalance: 8 } }],
    ['Sold out', { reward: { stock: 0 } }],
  ])('explains a disabled Buy with "%s"', async (expected, options) => {
    await renderShop(options);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('disables Buy offline', async () => {
    await renderShop();
    await findBuyButton();

    await setOnline(false);

    expect(await findBuyButton()).toBeDisabled();
  });

  it('says offline that buying needs a connection', async () => {
    await renderShop();
    await findBuyButton();

    await setOnline(false);

    expect(screen.getByText(/Buying needs a connection/)).toBeOnTheScreen();
  });
});

describe('buying', () => {
  it('sends the price that the child confirmed', async () => {
    await renderShop();

    await buyIceCream();

    const expected = [{ body: { rewardId: 'reward-1', childId: 'mia', expectedCost: 20 } }];
    await waitFor(() => expect(apiStub.getRequests('POST /purchases')).toMatchObject(expected));
  });

  it('sends nothing when the child declines', async () => {
    await renderShop();

    await buyIceCream('Not now');

    expect(apiStub.getRequests('POST /purchases')).toEqual([]);
  });

  it('celebrates a purchase with haptics', async () => {
    const { device } = await renderShop();

    await buyIceCream();

    expect(await screen.findByText("It's yours!")).toBeOnTheScreen();
    expect(device.haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['price_changed', /price has just changed/],
    ['out_of_stock', /all gone/],
    ['insufficient_balance', /Not enough stars/],
  ])('explains the refusal %s', async (code, expected) => {
    await renderShop();
    apiStub.refuse('POST /purchases', 409, code);

    await buyIceCream();

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('reuses the idempotency key after a timeout', async () => {
    await renderShop();
    apiStub.fail('POST /purchases', 'timeout');
    await buyIceCream();
    await screen.findByText(/took too long/);

    await buyIceCream();

    await waitFor(() => expect(apiStub.getRequests('POST /purchases')).toHaveLength(2));
    const [firstRequest, secondRequest] = apiStub.getRequests('POST /purchases');
    expect(secondRequest.idempotencyKey).toBe(firstRequest.idempotencyKey);
  });

  it("authorizes the purchase with a parent's token after the PIN", async () => {
    await renderShop({ child: { purchasePinRequired: true } });

    await buyIceCreamWithPin();

    expect(apiStub.getRequests('POST /purchases')).toMatchObject([{ token: PARENT_TOKEN }]);
  });

  it("does not store the parent's token", async () => {
    await renderShop({ child: { purchasePinRequired: true } });

    await buyIceCreamWithPin();

    expect(useSessionStore.getState().parentToken).toBeNull();
  });

  it('asks for the PIN when only the server knows that it is required', async () => {
    await renderShop();
    apiStub.refuse('POST /purchases', 403, 'parent_required');

    await buyIceCream();

    expect(await screen.findByText("Enter Mom's PIN")).toBeOnTheScreen();
  });
});

describe('goal', () => {
  it('shows the progress of a prize once it is pinned', async () => {
    await renderShop({ child: { starBalance: 10 } });
    apiStub.respond('PUT /members/mia/goal', () => {
      apiStub.respond('GET /members/mia/goal', HALF_GOAL);
      return HALF_GOAL;
    });
    await openSection('My goal');

    await pressButton('Pin Ice cream as my goal');

    expect(await screen.findByRole('progressbar', { value: { now: 50 } })).toBeOnTheScreen();
    expect(screen.getByText('10 more stars to your goal')).toBeOnTheScreen();
  });

  it('unpins the goal', async () => {
    await renderShop({ goal: HALF_GOAL });
    apiStub.respond('DELETE /members/mia/goal', () => apiStub.respond('GET /members/mia/goal', NO_GOAL));
    await openSection('My goal');

    await pressButton('Unpin goal');

    expect(await screen.findByText('What are you saving for?')).toBeOnTheScreen();
  });
});

it("lists only the child's own purchases", async () => {
  apiStub.respond('GET /purchases', buildPage([buildPurchase({ state: 'bought' })]));
  await renderShop();

  await openSection('Bought');

  expect(await screen.findByText('Waiting for a parent')).toBeOnTheScreen();
  expect(apiStub.getRequests('GET /purchases')).toMatchObject([{ params: { childId: 'mia' } }]);
});
