import { render, screen } from '@testing-library/react-native';
import App from '../App';
import { createFakeAdapters } from '../dev/fakes';
import { api, pressButton } from './support/renderScreen';

test('restarts from the root error screen after a crash', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const adapters = createFakeAdapters();
  jest.spyOn(adapters.network, 'subscribe').mockImplementationOnce(() => {
    throw new Error('network.subscribe failed');
  });
  render(<App adapters={adapters} apiUrl={api.url} />);

  await pressButton('Restart Saakh');

  expect(
    await screen.findByText('Sign in or get started', {}, { timeout: 100_000 }),
  ).toBeOnTheScreen();
});
