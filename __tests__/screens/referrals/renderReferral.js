import { api, buildRecord, renderScreen } from '../../support/renderScreen';

export const REFERRAL = buildRecord('ReferralDetailOutput', {
  leadName: 'Sana Nair',
  leadPhone: '+919988776655',
  referrerName: 'Farhan Shaikh',
  referrerPhone: '+919123456789',
});

/** Opens the detail of REFERRAL with `fields`. Each PUT merges its body into the referral. */
export function renderReferral(fields, { tables, ...options } = {}) {
  const path = `/referrals/${REFERRAL.id}`;
  const referral = { ...REFERRAL, ...fields };
  for (const resource of ['status', 'rep-note', 'follow-up']) {
    api.setResponse(`PUT /referrals/{referral_id}/${resource}`, ({ body }) => ({
      body: Object.assign(referral, body),
    }));
  }
  return renderScreen('ReferralDetail', {
    params: { referralId: REFERRAL.id },
    tables: { [path]: referral, ...tables },
    ...options,
  });
}
