import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { fillField, pressButton, renderScreen } from '../support/renderScreen';

test("Android's back button closes a sheet and stays on the screen", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderScreen('ContactForm');
  await fillField('Name', 'Vikram');
  await pressButton('Back');
  await screen.findByText('Discard your changes?');
  // BackHandler calls the latest listener first, and stops at one that returns true.
  const [, latestListener] = addListener.mock.lastCall;

  const isHandled = await act(async () => latestListener());

  expect(isHandled).toBe(true);
  await waitFor(() =>
    expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen(),
  );
});
