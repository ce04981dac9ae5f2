import { screen } from '@testing-library/react-native';

import { pressButton, renderWithProviders } from '../../testing';
import { Text } from '../ui';
import { ErrorBoundary } from './ErrorBoundary';

const renderError = new Error('render failed');

beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

async function renderFailingContent() {
  const content = { shouldThrow: true };
  function Content() {
    if (content.shouldThrow) throw renderError;
    return <Text>Recovered</Text>;
  }
  const onError = jest.fn();
  await renderWithProviders(
    <ErrorBoundary onError={onError}>
      <Content />
    </ErrorBoundary>,
  );
  return { content, onError };
}

it('reports the error', async () => {
  const { onError } = await renderFailingContent();

  expect(onError).toHaveBeenCalledWith(renderError);
});

it('renders its children again on retry', async () => {
  const { content } = await renderFailingContent();

  content.shouldThrow = false;
  await pressButton('Try again');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
