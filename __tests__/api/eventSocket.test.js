import { configureHttp, setSessionToken } from '../../src/api/client';
import { openEventSocket } from '../../src/api/eventSocket';

const MINUTE_MS = 60_000;

let sockets;
let onEvent;
let closeSocket;

class FakeWebSocket {
  send = jest.fn();
  close = jest.fn();

  constructor(url) {
    this.url = url;
    sockets.push(this);
  }
}

const receiveEvent = event =>
  sockets.at(-1).onmessage({ data: JSON.stringify(event) });

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.WebSocket = FakeWebSocket;
  configureHttp({ apiUrl: 'https://saakh.example/' });
  setSessionToken('session-token');
  sockets = [];
  onEvent = jest.fn();
  closeSocket = openEventSocket(onEvent);
});

afterEach(() => closeSocket());

test('sends the token as the first message, not in the URL', () => {
  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://saakh.example/events');
  expect(sockets[0].send).toHaveBeenCalledWith('{"token":"session-token"}');
});

test('delivers events again after the connection drops', () => {
  sockets[0].onclose({ code: 1006 });
  jest.advanceTimersByTime(1000);

  receiveEvent({ type: 'stream.started' });

  expect(sockets).toHaveLength(2);
  expect(onEvent).toHaveBeenCalledWith({ type: 'stream.started' });
});

test('waits at most 15 seconds between attempts', () => {
  for (let attemptCount = 0; attemptCount < 20; attemptCount += 1) {
    sockets.at(-1).onclose({ code: 1006 });
    jest.advanceTimersByTime(15_000);
  }

  expect(sockets).toHaveLength(21);
});

test('replaces a connection that has gone silent', () => {
  jest.advanceTimersByTime(MINUTE_MS);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('keeps a connection that receives heartbeats', () => {
  jest.advanceTimersByTime(MINUTE_MS / 2);
  receiveEvent({ type: 'heartbeat' });
  jest.advanceTimersByTime(MINUTE_MS / 2);

  expect(sockets).toHaveLength(1);
});

test('reports a revoked session and stops reconnecting', () => {
  sockets[0].onclose({ code: 4401 });
  jest.advanceTimersByTime(MINUTE_MS);

  expect(onEvent).toHaveBeenCalledWith({ type: 'session.revoked' });
  expect(sockets).toHaveLength(1);
});

test('cancels a pending reconnection when it is closed', () => {
  sockets[0].onclose({ code: 1006 });

  closeSocket();
  jest.advanceTimersByTime(MINUTE_MS);

  expect(sockets).toHaveLength(1);
});
