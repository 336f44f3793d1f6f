import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

const listeners = new Set();
let pendingNotification = null;
let hasReadInitialNotification = false;

// Registered at import, because a press can arrive before any component mounts.
notifee.onForegroundEvent(handleEvent);
notifee.onBackgroundEvent(async event => handleEvent(event));

/**
 * Reports presses in the foreground and in the background. The press that launched
 * the app is held until there is a listener.
 *
 * @param {(data: object) => void} listener Receives the notification's `data`.
 * @returns {() => void} Unsubscribes `listener`.
 */
export function subscribeToPresses(listener) {
  listeners.add(listener);
  readInitialNotification().then(flushPendingPress);
  return () => {
    listeners.delete(listener);
  };
}

function handleEvent({ type, detail }) {
  if (type === EventType.PRESS) {
    pendingNotification = detail.notification;
    flushPendingPress();
  }
}

// iOS emits the launching press as an event, so reading it there would repeat it.
async function readInitialNotification() {
  if (Platform.OS !== 'android' || hasReadInitialNotification) {
    return;
  }
  hasReadInitialNotification = true;
  const initialPress = await notifee.getInitialNotification();
  pendingNotification ??= initialPress?.notification;
}

function flushPendingPress() {
  if (!pendingNotification || listeners.size === 0) {
    return;
  }
  const data = JSON.parse(pendingNotification.data.json);
  pendingNotification = null;
  listeners.forEach(listener => listener(data));
}
