import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  readStoredOutbox,
  updateStoredOutbox,
} from '../../src/store/outboxStorage';

const appendEntry = entry =>
  updateStoredOutbox('rep', entries => [...entries, entry]);

beforeEach(() => AsyncStorage.clear());

test('keeps both of two overlapping updates', async () => {
  await Promise.all([appendEntry('first'), appendEntry('second')]);

  expect(await readStoredOutbox('rep')).toEqual(['first', 'second']);
});

test('accepts an update after a failed write', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));

  await Promise.allSettled([appendEntry('first'), appendEntry('second')]);

  expect(await readStoredOutbox('rep')).toEqual(['second']);
});

test('refuses to overwrite a payload of an unknown version', async () => {
  await AsyncStorage.setItem('outbox:rep', '{"version":2}');

  await expect(appendEntry('first')).rejects.toThrow('version=2');
});
