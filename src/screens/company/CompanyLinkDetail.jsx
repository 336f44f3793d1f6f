import Building from 'lucide-react-native/icons/building-complex';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Badge from '../../components/common/Badge';
import Card from '../../components/common/Card';
import DetailRow from '../../components/common/DetailRow';
import Divider from '../../components/common/Divider';
import GradientPanel from '../../components/common/GradientPanel';
import IconTile from '../../components/common/IconTile';
import Notice from '../../components/common/Notice';
import ScrollContent from '../../components/common/ScrollContent';
import SectionTitle from '../../components/common/SectionTitle';
import TextButton from '../../components/common/TextButton';
import { useCompanyLinkRefresh } from '../../hooks/useCompany';
import { COLORS, SPACING } from '../../theme';
import { formatDate } from '../../utils/dates';
import CompanyBenefits from './CompanyBenefits';
import { RejectedLinkActions, RemoveLinkButton } from './CompanyLinkActions';
import { LINK_BADGES } from './linkBadges';

const EXPLANATIONS = {
  pending:
    "We've asked the company to confirm that you work there. We'll let you know when they answer.",
  connected: "They've confirmed that you work there.",
  rejected:
    "The company didn't confirm that you work there, so it isn't named on your page. Check with your manager before you ask again.",
};

function CompanyPanel({ link }) {
  return (
    <GradientPanel>
      <View style={styles.panelHeader}>
        <IconTile icon={Building} size={48} />
        <Badge {...LINK_BADGES[link.status]} />
      </View>
      <AppText role="heading" variant="title" color={COLORS.textInverse}>
        {link.companyName}
      </AppText>
      {Boolean(link.companyCity) && (
        <AppText color={COLORS.textInverse}>{link.companyCity}</AppText>
      )}
    </GradientPanel>
  );
}

export default function CompanyLinkDetail({ link }) {
  const refreshQuery = useCompanyLinkRefresh(link);
  const isDirectoryUnavailable =
    refreshQuery.error?.code === 'directory_unavailable' &&
    !refreshQuery.isFetching;

  return (
    <ScrollContent onRefresh={refreshQuery.refetch}>
      {isDirectoryUnavailable && (
        <Notice
          icon={CloudAlert}
          tint="amber"
          message="The directory isn't answering. This is the last status we have."
          action={
            <TextButton
              label="Try again"
              color={COLORS.warning}
              onPress={refreshQuery.refetch}
            />
          }
        />
      )}
      <CompanyPanel link={link} />
      <Card>
        <AppText>{EXPLANATIONS[link.status]}</AppText>
        <Divider />
        <DetailRow label="You asked" value={formatDate(link.requestedAt)} />
        {link.decidedAt && (
          <DetailRow label="They answered" value={formatDate(link.decidedAt)} />
        )}
      </Card>
      {link.status === 'rejected' ? (
        <RejectedLinkActions link={link} />
      ) : (
        <>
          <SectionTitle
            title={
              link.status === 'pending' ? 'Once they confirm' : 'What you get'
            }
          />
          <CompanyBenefits />
          <RemoveLinkButton link={link} />
        </>
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  panelHeader: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    marginBottom: SPACING.md,
  },
});
