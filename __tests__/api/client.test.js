import { FakeApi } from '../../dev/fakeApi/FakeApi';
import { configureHttp, http, setSessionToken } from '../../src/api/client';

const api = new FakeApi();
const onUnauthorized = jest.fn();
const onUnreachable = jest.fn();

beforeEach(async () => {
  jest.clearAllMocks();
  api.reset();
  await api.start();
  configureHttp({ apiUrl: api.url, onUnauthorized, onUnreachable });
  setSessionToken('first-token');
});
afterEach(() => api.stop());

test('sends the session token as a bearer header', async () => {
  await http.get('/contacts');

  expect(api.requests[0].headers.authorization).toBe('Bearer first-token');
});

test('reports a call that gets no answer as a timeout', async () => {
  api.setResponse('GET /contacts', () => new Promise(() => {}));

  await expect(http.get('/contacts', { timeout: 50 })).rejects.toMatchObject({
    code: 'timeout',
  });
});

test('reports a refused connection as unreachable', async () => {
  api.stop();

  await expect(http.get('/contacts')).rejects.toMatchObject({
    code: 'unreachable',
  });
  expect(onUnreachable).toHaveBeenCalledTimes(1);
});

test('ignores a 401 that answers an earlier session', async () => {
  api.setResponse('GET /contacts', () => {
    setSessionToken('second-token');
    return {
      status: 401,
      body: { code: 'unauthenticated', message: '', fieldErrors: {} },
    };
  });

  await expect(http.get('/contacts')).rejects.toMatchObject({ status: 401 });
  expect(onUnauthorized).not.toHaveBeenCalled();
});
