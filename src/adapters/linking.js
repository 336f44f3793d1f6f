import { Linking } from 'react-native';

/** Every method rejects when no installed app can handle the request. */
export const linking = {
  /** @param {string} phone In E.164 format. */
  async openDialer(phone) {
    await Linking.openURL(`tel:${phone}`);
  },

  /** @param {string} url */
  async openUrl(url) {
    await Linking.openURL(url);
  },

  /** Opens this app's page in the system settings. */
  async openSettings() {
    await Linking.openSettings();
  },
};
