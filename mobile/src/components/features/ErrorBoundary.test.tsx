import { screen } from '@testing-library/react-native';

import { pressButton, renderWithProviders } from '../../testing';
import { Text } from '../ui';
import { ErrorBoundary } from './ErrorBoundary';

it('renders its children again on retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) throw new Error('render failed');
    return <Text>Recovered</Text>;
  }
  await renderWithProviders(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );

  shouldThrow = false;
  await pressButton('Try again');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
  consoleError.mockRestore();
});
