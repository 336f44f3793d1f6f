export function createFakeNotifications({ areNotificationsAllowed = true }) {
  const shownNotifications = [];
  const scheduledNotifications = [];
  const listeners = new Set();
  return {
    shownNotifications,
    scheduledNotifications,
    async requestPermission() {
      return areNotificationsAllowed;
    },
    async showNotification(notification) {
      removeNotification(shownNotifications, notification.id);
      shownNotifications.push(notification);
    },
    async scheduleNotification(notification) {
      const { id, date } = notification;
      if (date.getTime() <= Date.now()) {
        throw new Error(`date=${date.toISOString()} must be in the future`);
      }
      removeNotification(scheduledNotifications, id);
      scheduledNotifications.push(notification);
    },
    async cancelNotification(id) {
      removeNotification(shownNotifications, id);
      removeNotification(scheduledNotifications, id);
    },
    async cancelAllNotifications() {
      shownNotifications.length = 0;
      scheduledNotifications.length = 0;
    },
    async getScheduledNotificationIds() {
      return scheduledNotifications.map(notification => notification.id);
    },
    onPress(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    /** Simulates a press on a shown or scheduled notification. */
    pressNotification(id) {
      const notification = [
        ...shownNotifications,
        ...scheduledNotifications,
      ].find(candidate => candidate.id === id);
      if (!notification) {
        throw new Error(`No shown or scheduled notification has id=${id}`);
      }
      listeners.forEach(listener => listener(notification.data ?? {}));
    },
  };
}

function removeNotification(notifications, id) {
  const index = notifications.findIndex(notification => notification.id === id);
  if (index !== -1) {
    notifications.splice(index, 1);
  }
}
