import { loadAdapter } from './loadAdapter';

const VIEW_TAG = 42;
const CSV_FILE = {
  fileName: 'payouts-2026-27.csv',
  mimeType: 'text/csv',
  text: '\uFEFFName,Amount\r\nराजेश शर्मा,₹500\r\n',
};

function loadShare(platform, nativeResult = { success: true, message: 'OK' }) {
  const open = jest.fn().mockResolvedValue(nativeResult);
  const share = loadAdapter('share', platform, {
    RNShare: { open, getConstants: () => ({}), isBase64File: async () => true },
    RNViewShot: {
      captureRef: async (viewTag, { format, result }) =>
        `${viewTag}-${format}-${result}`,
    },
    PermissionsAndroid: { checkPermission: async () => false },
  });
  return { share, getNativeOptions: () => open.mock.lastCall[0] };
}

test('shareText passes the message to the share sheet', async () => {
  const { share, getNativeOptions } = loadShare('ios');

  await share.shareText('See my profile');

  expect(getNativeOptions().message).toBe('See my profile');
});

test.each([
  ['ios', { success: true, message: 'com.apple.UIKit.activity.Message' }, true],
  ['ios', { success: false, message: null }, false],
  ['android', { success: false, message: 'CANCELED' }, true],
])('shareText on %s maps %j to %s', async (platform, result, expected) => {
  const { share } = loadShare(platform, result);

  expect(await share.shareText('See my profile')).toBe(expected);
});

test('shareFile encodes Devanagari text as UTF-8', async () => {
  const { share, getNativeOptions } = loadShare('android');

  await share.shareFile(CSV_FILE);

  const expectedBase64 = Buffer.from(CSV_FILE.text).toString('base64');
  expect(getNativeOptions().url).toBe(`data:text/csv;base64,${expectedBase64}`);
});

test.each([
  ['android', 'payouts-2026-27'],
  ['ios', 'payouts-2026-27.csv'],
])('shareFile on %s passes the name %s', async (platform, expectedName) => {
  const { share, getNativeOptions } = loadShare(platform);

  await share.shareFile(CSV_FILE);

  expect(getNativeOptions().filename).toBe(expectedName);
});

test('shareFile on Android writes to the internal cache', async () => {
  const { share, getNativeOptions } = loadShare('android');

  await share.shareFile(CSV_FILE);

  expect(getNativeOptions().useInternalStorage).toBe(true);
});

test('shareView shares a PNG of the view with the message', async () => {
  const { share, getNativeOptions } = loadShare('ios');

  await share.shareView(
    { current: VIEW_TAG },
    { fileName: 'profile.png', message: 'See my profile' },
  );

  expect(getNativeOptions()).toMatchObject({
    urls: ['data:image/png;base64,42-png-base64'],
    filenames: ['profile.png'],
    message: 'See my profile',
  });
});
