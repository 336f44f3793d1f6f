/** The icon, text and destination of each row of Next up. */
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Camera from 'lucide-react-native/icons/camera';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Gift from 'lucide-react-native/icons/gift';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import Star from 'lucide-react-native/icons/star';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { formatRupees } from '../../utils/currency';
import {
  formatDate,
  formatDateTime,
  formatRelativeTime,
} from '../../utils/dates';
import { shortenName } from '../../utils/names';

/** @import { PendingTaskOutput, SetupProgressOutput } from '../../api/schema' */

// Each id is the field of SetupProgressOutput that completes the step.
const SETUP_ROWS = [
  {
    id: 'hasPhoto',
    icon: Camera,
    tint: 'violet',
    title: 'Add your photo',
    subtitle: 'Help customers recognise you',
    route: { name: 'EditProfile' },
  },
  {
    id: 'hasEndorsementRequest',
    icon: Star,
    tint: 'amber',
    title: 'Ask for an endorsement',
    subtitle: 'Start with your happiest customer',
    route: { name: 'Compose', params: { type: 'endorsement' } },
  },
  {
    id: 'hasReward',
    icon: Gift,
    tint: 'green',
    title: 'Choose a referral reward',
    subtitle: 'Optional: pay per lead or per sale',
    route: { name: 'PayoutSettings' },
  },
  {
    id: 'hasReferralRequest',
    icon: UserPlus,
    tint: 'blue',
    title: 'Ask for a referral',
    subtitle: 'Find your next customer',
    route: { name: 'Compose', params: { type: 'referral' } },
  },
];

function describePayoutReason({ payout, lead, soldAt, occurredAt }) {
  if (payout.status === 'failed') {
    return "The last payment didn't go through";
  }
  return payout.kind === 'sale'
    ? `${lead} bought on ${formatDate(soldAt)}`
    : `Referred ${lead} on ${formatDate(occurredAt)}`;
}

const ROW_BUILDERS = {
  unread_reply: ({ lead, occurredAt }) => ({
    icon: MessageCircle,
    tint: 'teal',
    title: `Reply to ${lead}`,
    subtitle: `New message · ${formatRelativeTime(occurredAt)}`,
  }),
  due_follow_up: ({ lead, occurredAt }) => ({
    icon: AlarmClock,
    tint: 'violet',
    title: `Follow up with ${lead}`,
    subtitle: `Due ${formatDateTime(occurredAt)}`,
  }),
  new_lead: ({ lead, referrer, occurredAt }) => ({
    icon: PhoneCall,
    tint: 'blue',
    title: `Say hello to ${lead}`,
    subtitle: `New lead from ${referrer} · ${formatRelativeTime(occurredAt)}`,
  }),
  due_payout: task => ({
    icon: CreditCard,
    tint: task.payout.status === 'failed' ? 'red' : 'amber',
    title: `Pay ${task.referrer} ${formatRupees(task.payout.amount)}`,
    subtitle: describePayoutReason(task),
  }),
};

/** @param {PendingTaskOutput} task */
export function buildTaskRow(task) {
  const { kind, referralId, payout } = task;
  const lead = shortenName(task.leadName);
  const referrer = shortenName(task.referrerName);
  return {
    ...ROW_BUILDERS[kind]({ ...task, lead, referrer }),
    id: [kind, referralId, payout?.kind].join(),
    route: {
      name: kind === 'unread_reply' ? 'Conversation' : 'ReferralDetail',
      params: { referralId },
    },
  };
}

/**
 * Set-up ends with the first request of each type, so that the optional steps do not stay.
 *
 * @param {SetupProgressOutput} progress
 */
export function listSetupRows(progress) {
  const isComplete =
    progress.hasEndorsementRequest && progress.hasReferralRequest;
  return isComplete ? [] : SETUP_ROWS.filter(({ id }) => !progress[id]);
}
