import { clipboard } from './clipboard';
import { contacts } from './contacts';
import { keychain } from './keychain';
import { linking } from './linking';
import { network } from './network';
import { notifications } from './notifications';
import { passkey } from './passkey';
import { photo } from './photo';
import { createPushService } from './pushService';
import { share } from './share';

export const deviceAdapters = {
  clipboard,
  contacts,
  keychain,
  linking,
  network,
  notifications,
  passkey,
  photo,
  pushService: createPushService(notifications),
  share,
};
