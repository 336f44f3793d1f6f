import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import { shortenName } from '../../utils/names';

export const PAYOUT_STATUSES = {
  due: { label: 'Due', tint: 'amber', icon: IndianRupee },
  processing: { label: 'Processing', tint: 'blue', icon: Clock },
  paid: { label: 'Paid', tint: 'green', icon: Check },
  failed: { label: 'Failed', tint: 'red', icon: CircleAlert },
  cancelled: { label: 'Cancelled', tint: 'gray', icon: Ban },
};

const FAILURE_CAUSES = {
  declined: 'the bank declined it',
  invalid_upi_id: "the UPI ID doesn't work",
  insufficient_funds: 'your balance is too low',
  reversed: 'the bank returned the money',
};

export const isPayable = ({ status }) =>
  status === 'due' || status === 'failed';

export const getPayeeFirstName = ({ payeeName }) => shortenName(payeeName);

export const describeFailure = ({ failureReason }) =>
  `Failed: ${FAILURE_CAUSES[failureReason]}`;

export const describePurpose = ({ kind, leadName }) =>
  kind === 'sale' ? `Sale to ${leadName}` : `Referral of ${leadName}`;

/** Returns the reasons to confirm before paying `payout`. */
export function listWarnings(payout) {
  const { leadName, payeeUpi, previousUpi } = payout;
  const firstName = getPayeeFirstName(payout);
  return [
    payout.isDuplicate && `${leadName} had already been referred to you.`,
    payout.isSelfReferred && `The lead has ${firstName}'s own phone number.`,
    payout.isForwarded &&
      `Your link went to a different number from ${firstName}'s. It may have been forwarded.`,
    payeeUpi && previousUpi && `The UPI ID has changed from ${previousUpi}.`,
  ].filter(Boolean);
}
