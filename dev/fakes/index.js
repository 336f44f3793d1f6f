import { createPushService } from '../../src/adapters/pushService';
import { createFakeClipboard } from './clipboard';
import { createFakeContacts } from './contacts';
import { createFakeKeychain } from './keychain';
import { createFakeLinking } from './linking';
import { createFakeNetwork } from './network';
import { createFakeNotifications } from './notifications';
import { createFakePasskey } from './passkey';
import { createFakePhoto } from './photo';
import { createPreviewKeychain } from './preview/keychain';
import { createPreviewNetwork } from './preview/network';
import { createPreviewPasskey } from './preview/passkey';
import { createPreviewPhoto } from './preview/photo';
import { createFakePushService } from './pushService';
import { createFakeShare } from './share';

/**
 * Plain JSON, so that Playwright can pass it to the page.
 *
 * @typedef {object} FakeAdapterOptions
 * @property {{repId: string, token: string}} [session] Default: signed out.
 * @property {boolean} [isOnline] Default: true.
 * @property {string} [contactsPermission] Default: `granted`.
 * @property {string} [contactsPermissionAfterRequest] Default: `granted` when
 *   contactsPermission is `unasked`, otherwise unchanged.
 * @property {{name: string, phoneNumbers: string[]}[]} [phoneContacts]
 * @property {'cancelled' | 'no_passkey' | 'already_exists' | 'unsupported' | 'failed'} [passkeyError]
 * @property {'picked' | 'cancelled' | 'permission_denied' | 'camera_unavailable' | 'failed'} [photoResult]
 * @property {boolean} [isShareDismissed] Default: false.
 * @property {boolean} [areNotificationsAllowed] Default: true.
 * @property {string} [launchUrl] The link of a notification that launched the app (Jest only).
 */

/**
 * In-memory counterparts of `deviceAdapters`. They use no browser API.
 *
 * @param {FakeAdapterOptions} [options]
 */
export function createFakeAdapters(options = {}) {
  const notifications = createFakeNotifications(options);
  return {
    clipboard: createFakeClipboard(),
    contacts: createFakeContacts(options),
    keychain: createFakeKeychain(options),
    linking: createFakeLinking(),
    network: createFakeNetwork(options),
    notifications,
    passkey: createFakePasskey(options),
    photo: createFakePhoto(options),
    pushService: createFakePushService(notifications, options),
    share: createFakeShare(options),
  };
}

/**
 * The full set of fakes for the browser preview. Its session survives a reload, and
 * the real server accepts its photos and passkeys and sends it events.
 *
 * @param {FakeAdapterOptions} [options]
 */
export function createPreviewAdapters(options = {}) {
  const fakeAdapters = createFakeAdapters(options);
  return {
    ...fakeAdapters,
    keychain: createPreviewKeychain(options),
    network: createPreviewNetwork(options),
    passkey: createPreviewPasskey(options),
    photo: createPreviewPhoto(options),
    pushService: createPushService(fakeAdapters.notifications),
  };
}
