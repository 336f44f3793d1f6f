import { Linking } from 'react-native';

import { linking } from '../../src/adapters/linking';

test('openDialer opens a tel: URL', async () => {
  await linking.openDialer('+919876543210');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+919876543210');
});

test('openUrl rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(linking.openUrl('https://saakh.example')).rejects.toThrow(
    'Unable to open URL',
  );
});

test('openSettings opens the system settings', async () => {
  await linking.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
