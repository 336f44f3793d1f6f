import { getSessionToken, http } from './client';

/**
 * @typedef {object} ServerEvent
 * @property {string} type A key of QUERY_KEYS_BY_EVENT_TYPE, or `heartbeat`.
 * @property {?string} [referralId]
 * @property {?{id: string, title: string, body: string, url: string}} [notification]
 */

const UNAUTHENTICATED_CLOSE_CODE = 4401;
// The server sends a heartbeat every 30 seconds.
const IDLE_TIMEOUT_MS = 45_000;
const INITIAL_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 15_000;

// The jitter spreads out the reconnections that follow a server restart.
function getReconnectDelay(failureCount) {
  const delay = INITIAL_RECONNECT_DELAY_MS * 2 ** failureCount;
  return Math.random() * Math.min(delay, MAX_RECONNECT_DELAY_MS);
}

/**
 * Keeps a socket open for the current session, reconnecting until the session is revoked.
 *
 * @param {(event: ServerEvent) => void} onEvent
 * @returns {() => void} Closes the socket.
 */
export function openEventSocket(onEvent) {
  const url = http.getUri({ url: '/events' }).replace(/^http/, 'ws');
  const credentials = JSON.stringify({ token: getSessionToken() });
  let socket;
  let reconnectTimer;
  let failureCount = 0;

  function connectSocket() {
    socket = new WebSocket(url);
    socket.onopen = () => socket.send(credentials);
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
    scheduleReconnect(IDLE_TIMEOUT_MS);
  }

  function closeSocket() {
    clearTimeout(reconnectTimer);
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
  }

  function scheduleReconnect(delayMs) {
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(() => {
      closeSocket();
      connectSocket();
    }, delayMs);
  }

  function handleMessage({ data }) {
    failureCount = 0;
    // A mobile connection can die without a close event, so silence also reconnects.
    scheduleReconnect(IDLE_TIMEOUT_MS);
    onEvent(JSON.parse(data));
  }

  function handleClose({ code }) {
    if (code === UNAUTHENTICATED_CLOSE_CODE) {
      closeSocket();
      onEvent({ type: 'session.revoked' });
    } else {
      scheduleReconnect(getReconnectDelay(failureCount));
      failureCount += 1;
    }
  }

  connectSocket();
  return closeSocket;
}
