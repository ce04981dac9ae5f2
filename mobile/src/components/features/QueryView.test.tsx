import { screen } from '@testing-library/react-native';

import { useApiQuery } from '../../hooks/useApiQuery';
import { sendRequest } from '../../services/client';
import { apiStub, pressButton, renderWithProviders, setOnline } from '../../testing';
import { Button } from '../ui';
import { QueryView } from './QueryView';

function Greeting() {
  const query = useApiQuery({ queryKey: ['greeting'], topics: [], queryFn: () => sendRequest('GET', '/greeting') });
  return <QueryView query={query}>{({ text }) => <Button label={text} onPress={query.refetch} />}</QueryView>;
}

it('shows a skeleton on the first load', async () => {
  apiStub.respond('GET /greeting', () => new Promise(() => {}));

  await renderWithProviders(<Greeting />);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('loads the content on retry after an error', async () => {
  apiStub.fail('GET /greeting', 'timeout');
  await renderWithProviders(<Greeting />);
  await screen.findByText('That took too long. Please try again.');

  apiStub.respond('GET /greeting', { text: 'Hello' });
  await pressButton('Try again');

  expect(await screen.findByText('Hello')).toBeOnTheScreen();
});

it('shows the offline state when nothing is cached', async () => {
  await setOnline(false);

  await renderWithProviders(<Greeting />);

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

it('keeps cached content when a refetch fails', async () => {
  apiStub.respond('GET /greeting', { text: 'Hello' });
  await renderWithProviders(<Greeting />);
  await screen.findByText('Hello');

  apiStub.fail('GET /greeting', 'timeout');
  await pressButton('Hello');

  expect(screen.getByText('Hello')).toBeOnTheScreen();
});
