import Award from 'lucide-react-native/icons/award';
import Bell from 'lucide-react-native/icons/bell';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import Star from 'lucide-react-native/icons/star';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { StyleSheet, View } from 'react-native';
import FeedRow from '../../components/common/FeedRow';
import IconTile from '../../components/common/IconTile';
import { COLORS, RADII } from '../../theme';

const TILES_BY_KIND = {
  endorsement_received: { icon: Star, tint: 'amber' },
  referral_received: { icon: UserPlus, tint: 'blue' },
  payout_paid: { icon: IndianRupee, tint: 'green' },
  payout_failed: { icon: CircleAlert, tint: 'red' },
  payout_reversed: { icon: Undo2, tint: 'red' },
  award_earned: { icon: Award, tint: 'violet' },
  company_connected: { icon: Briefcase, tint: 'teal' },
  company_rejected: { icon: Briefcase, tint: 'gray' },
};
// For a kind that the server added after this version of the app was released.
const DEFAULT_TILE = { icon: Bell, tint: 'teal' };

/** @param {{activity: import('../../api/schema').ActivityOutput}} props */
export default function ActivityRow({ activity, isNew, onPress }) {
  const tile = TILES_BY_KIND[activity.kind] ?? DEFAULT_TILE;
  return (
    <FeedRow
      leading={<IconTile {...tile} size={40} />}
      title={activity.title}
      preview={activity.body}
      date={activity.createdAt}
      unreadLabel={isNew && 'unread'}
      unreadMark={isNew && <View style={styles.unreadDot} />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  unreadDot: {
    width: 10,
    height: 10,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.accent,
  },
});
