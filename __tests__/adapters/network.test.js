import { emitNativeEvent, flushPromises, loadAdapter } from './loadAdapter';

const CHANGE_EVENT = 'netInfo.networkStatusDidChange';
const CONNECTED_STATE = { type: 'cellular', isConnected: true };
const DISCONNECTED_STATE = { type: 'none', isConnected: false };

async function subscribeToNetwork(currentState) {
  const network = loadAdapter('network', 'ios', {
    RNCNetInfo: {
      addListener() {},
      removeListeners() {},
      configure() {},
      getCurrentState: async () => currentState,
    },
  });
  const listener = jest.fn();
  const unsubscribe = network.subscribe(listener);
  await flushPromises();
  return { listener, unsubscribe };
}

test.each([
  [CONNECTED_STATE, true],
  [DISCONNECTED_STATE, false],
  [{ type: 'unknown', isConnected: null }, true],
])('reports the current state %j as isOnline=%s', async (state, expected) => {
  const { listener } = await subscribeToNetwork(state);

  expect(listener).toHaveBeenNthCalledWith(1, expected);
});

test('reports a lost connection', async () => {
  const { listener } = await subscribeToNetwork(CONNECTED_STATE);

  emitNativeEvent(CHANGE_EVENT, DISCONNECTED_STATE);

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('reports nothing after unsubscribe', async () => {
  const { listener, unsubscribe } = await subscribeToNetwork(CONNECTED_STATE);

  unsubscribe();
  emitNativeEvent(CHANGE_EVENT, DISCONNECTED_STATE);

  expect(listener).not.toHaveBeenCalledWith(false);
});

test('sends no reachability request while connected', async () => {
  const fetchSpy = jest
    .spyOn(global, 'fetch')
    .mockResolvedValue({ status: 204 });

  await subscribeToNetwork(CONNECTED_STATE);

  expect(fetchSpy).not.toHaveBeenCalled();
});
