import { openEventSocket } from '../api/eventSocket';

/**
 * Each method returns a function that undoes it.
 *
 * @typedef {object} PushService
 * @property {() => () => void} register Starts delivery for the current session.
 * @property {(listener: (event: import('../api/eventSocket').ServerEvent) => void) => () => void} onMessage
 * @property {(listener: (data: {url: string}) => void) => () => void} onOpen Reports each
 *   pressed notification, including one that launched the app.
 */

/**
 * Delivers over the event socket, and therefore only while the app is running.
 *
 * @param {typeof import('./notifications').notifications} notifications
 * @returns {PushService}
 */
export function createPushService(notifications) {
  const listeners = new Set();
  return {
    register() {
      return openEventSocket(event =>
        listeners.forEach(listener => listener(event)),
      );
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    onOpen: notifications.onPress,
  };
}
