import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import BookUser from 'lucide-react-native/icons/book-user';
import Briefcase from 'lucide-react-native/icons/briefcase';
import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileText from 'lucide-react-native/icons/file-text';
import Gift from 'lucide-react-native/icons/gift';
import Send from 'lucide-react-native/icons/send';
import Settings from 'lucide-react-native/icons/settings';
import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';
import Badge from '../../components/common/Badge';
import IconTile from '../../components/common/IconTile';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import { useCompanyLink } from '../../hooks/useCompany';
import { useHomeSummary } from '../../hooks/useHome';
import { SPACING } from '../../theme';
import { LINK_BADGES } from '../company/linkBadges';

function MenuRow({ route, title = route, icon, tint, badge }) {
  const navigation = useNavigation();
  return (
    <ListRow
      isCompact
      hasChevron
      leading={<IconTile icon={icon} tint={tint} />}
      title={title}
      trailing={badge && <Badge {...badge} />}
      onPress={() => navigation.navigate(route)}
    />
  );
}

export default function MeMenu() {
  const dueCount = useHomeSummary().data?.duePayoutCount;
  const companyStatus = useCompanyLink().data?.status;

  return (
    <View style={styles.menu}>
      <RowGroup>
        <MenuRow route="Endorsements" icon={Star} tint="amber" />
        <MenuRow route="Requests" icon={Send} tint="blue" />
        <MenuRow
          route="Payouts"
          icon={CreditCard}
          tint="green"
          badge={dueCount > 0 && { label: `${dueCount} due`, tint: 'amber' }}
        />
        <MenuRow route="Insights" icon={ChartColumn} tint="violet" />
        <MenuRow
          route="PayoutSettings"
          title="Payout settings"
          icon={Gift}
          tint="green"
        />
        <MenuRow route="Awards" icon={Award} tint="amber" />
      </RowGroup>
      <RowGroup>
        <MenuRow route="Contacts" icon={BookUser} />
        <MenuRow route="Templates" icon={FileText} />
        <MenuRow
          route="Company"
          icon={Briefcase}
          badge={LINK_BADGES[companyStatus]}
        />
        <MenuRow route="Settings" icon={Settings} tint="gray" />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  menu: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xxxl,
  },
});
