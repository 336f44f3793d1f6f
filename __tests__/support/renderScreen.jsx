import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  configure,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { createRef } from 'react';
import { setUpTests } from 'react-native-reanimated';
import { buildRecord } from '../../dev/fakeApi/contract';
import { FakeApi } from '../../dev/fakeApi/FakeApi';
import { createFakeAdapters } from '../../dev/fakes';
import AppProviders from '../../src/context/AppProviders';
import { LINKING } from '../../src/routes/linking';
import RootNavigator from '../../src/routes/RootNavigator';

export { buildRecord };

export const PROFILE = buildRecord('ProfileOutput', {
  email: 'priya@example.com',
  name: 'Priya Deshmukh',
  title: 'Solar consultant',
  publicUrl: 'https://saakh.example/reps/priya',
});
export const SESSION = { repId: PROFILE.id, token: 'session-token' };

export const api = new FakeApi();

setUpTests();
configure({ asyncUtilTimeout: 15_000 });

beforeAll(() => api.start());
afterAll(() => api.stop());
beforeEach(() => {
  // Responses arrive over real HTTP at any moment, so React's act() scopes cannot contain them.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  api.reset();
  api.tables['/profile'] = PROFILE;
  api.tables['/capabilities'] = {
    hasSms: true,
    hasPayouts: true,
    hasDirectory: true,
  };
  return AsyncStorage.clear();
});
afterEach(() => expect(api.violations).toEqual([]));

function buildNavigationState(route, isSignedIn) {
  if (route.name in LINKING.config.screens.Tabs.screens) {
    return { routes: [{ name: 'Tabs', state: { routes: [route] } }] };
  }
  return { routes: isSignedIn ? [{ name: 'Tabs' }, route] : [route] };
}

/**
 * Renders the whole app on the screen `name`, against the fake API and fake adapters.
 * Options other than `params` and `tables` go to createFakeAdapters.
 */
export async function renderScreen(
  name,
  { params, tables, session = SESSION, ...adapterOptions } = {},
) {
  Object.assign(api.tables, tables);
  const adapters = createFakeAdapters({ session, ...adapterOptions });
  const navigationRef = createRef();
  const initialState = buildNavigationState({ name, params }, session !== null);

  // The app starts online, because it needs the profile once to show any screen.
  adapters.network.setOnline(true);
  render(
    <AppProviders adapters={adapters} apiUrl={api.url}>
      <RootNavigator
        ref={navigationRef}
        initialState={initialState}
        onReady={() =>
          adapters.network.setOnline(adapterOptions.isOnline ?? true)
        }
      />
    </AppProviders>,
  );
  await waitFor(() => expect(navigationRef.current?.isReady()).toBe(true), {
    timeout: 100_000,
  });

  return {
    adapters,
    user: userEvent.setup(),
    getRoute: () => navigationRef.current.getCurrentRoute(),
  };
}

export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
