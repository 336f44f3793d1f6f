import { captureQueryStates } from './capture';

captureQueryStates('payout-settings', {
  path: '/payout-settings',
  apiPath: '/payout-settings',
});
