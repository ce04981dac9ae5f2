import { render } from '@testing-library/react-native';

import { AppProviders } from '../AppProviders';
import { RootNavigator } from '../navigation/RootNavigator';
import { createFakeDevice } from './fakeDevice';
import { arrangeSession, type FakeDevice, type RenderOptions } from './render';

/** Renders the whole app, from its root navigator. Not re-exported by the index, because it loads every screen. */
export async function renderApp(options: RenderOptions = {}): Promise<{ device: FakeDevice }> {
  const { device = createFakeDevice() } = options;
  arrangeSession(options);
  await render(
    <AppProviders device={device}>
      <RootNavigator />
    </AppProviders>,
  );
  return { device };
}
