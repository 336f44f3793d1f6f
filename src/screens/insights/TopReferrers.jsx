import { View } from 'react-native';
import AppText from '../../components/common/AppText';
import Avatar from '../../components/common/Avatar';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import SectionTitle from '../../components/common/SectionTitle';
import { COLORS } from '../../theme';
import { formatRupees } from '../../utils/currency';
import { formatPhone } from '../../utils/phone';
import { formatCount } from '../../utils/text';

function RewardTotal({ amount }) {
  return (
    <View>
      <AppText variant="bodyStrong" align="right">
        {formatRupees(amount)}
      </AppText>
      <AppText variant="caption" align="right" color={COLORS.textSecondary}>
        earned
      </AppText>
    </View>
  );
}

export default function TopReferrers({ referrers }) {
  return (
    <>
      <SectionTitle title="Top referrers" />
      <RowGroup>
        {referrers.map(
          ({ name, phone, referralCount, saleCount, rewardAmount }) => (
            <ListRow
              accessible
              key={phone}
              leading={<Avatar name={name} />}
              title={name || formatPhone(phone)}
              subtitle={`${formatCount(referralCount, 'referral')} · ${formatCount(saleCount, 'sale')}`}
              trailing={
                rewardAmount > 0 && <RewardTotal amount={rewardAmount} />
              }
            />
          ),
        )}
      </RowGroup>
    </>
  );
}
