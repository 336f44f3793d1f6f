export function createFakePushService(notifications, { launchUrl }) {
  const listeners = new Set();
  let isRegistered = false;
  let pendingUrl = launchUrl;
  return {
    register() {
      isRegistered = true;
      return () => {
        isRegistered = false;
      };
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    onOpen(listener) {
      if (pendingUrl) {
        // Like the device adapter, report the launching press asynchronously and only once.
        Promise.resolve({ url: pendingUrl }).then(listener);
        pendingUrl = null;
      }
      return notifications.onPress(listener);
    },
    /** Simulates a server event. As with the socket, it is lost while unregistered. */
    emitMessage(event) {
      if (isRegistered) {
        listeners.forEach(listener => listener(event));
      }
    },
  };
}
