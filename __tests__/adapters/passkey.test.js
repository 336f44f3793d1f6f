import { loadAdapter } from './loadAdapter';

const REQUEST_OPTIONS = { challenge: 'Y2hhbGxlbmdl', rpId: 'saakh.example' };
const CREATION_OPTIONS = {
  challenge: 'Y2hhbGxlbmdl',
  rp: { id: 'saakh.example', name: 'Saakh' },
  user: { id: 'cmVwLTE', name: 'priya@example.com', displayName: 'Priya' },
  pubKeyCredParams: [{ type: 'public-key', alg: -7 }],
};
const CREDENTIAL = { id: 'aWQ', response: { clientDataJSON: 'e30' } };

function loadPasskey(platform, nativeCall) {
  return loadAdapter('passkey', platform, {
    Passkey: { create: nativeCall, get: nativeCall },
  });
}

test.each(['android', 'ios'])('isSupported is true on current %s', platform => {
  expect(loadPasskey(platform).isSupported()).toBe(true);
});

test('createCredential passes the options with no publicKey wrapper', async () => {
  const nativeCall = jest.fn().mockResolvedValue(CREDENTIAL);

  await loadPasskey('ios', nativeCall).createCredential(CREATION_OPTIONS);

  expect(JSON.parse(nativeCall.mock.lastCall[0])).toEqual(CREATION_OPTIONS);
});

test.each([
  ['android', JSON.stringify(CREDENTIAL)],
  ['ios', CREDENTIAL],
])(
  'getCredential adds type and rawId on %s',
  async (platform, nativeResult) => {
    const passkey = loadPasskey(platform, async () => nativeResult);

    expect(await passkey.getCredential(REQUEST_OPTIONS)).toEqual({
      ...CREDENTIAL,
      type: 'public-key',
      rawId: 'aWQ',
    });
  },
);

test.each([
  ['UserCancelled', 'cancelled'],
  ['NoCredentials', 'no_passkey'],
  ['NotSupported', 'unsupported'],
  ['RequestFailed', 'failed'],
  ['NotConfigured', 'failed'],
])('getCredential maps the error %s to %s', async (code, expectedCode) => {
  const passkey = loadPasskey('android', () => Promise.reject({ code }));

  await expect(passkey.getCredential(REQUEST_OPTIONS)).rejects.toMatchObject({
    code: expectedCode,
  });
});

test('createCredential throws unsupported without a credential provider', async () => {
  const passkey = loadPasskey('android', () =>
    Promise.reject({ code: 'NoCreateOption' }),
  );

  await expect(
    passkey.createCredential(CREATION_OPTIONS),
  ).rejects.toMatchObject({
    code: 'unsupported',
  });
});

test('createCredential throws already_exists for an excluded credential', async () => {
  const passkey = loadPasskey('android', () =>
    Promise.reject({ code: 'CredentialAlreadyExists' }),
  );

  await expect(
    passkey.createCredential(CREATION_OPTIONS),
  ).rejects.toMatchObject({ code: 'already_exists' });
});
