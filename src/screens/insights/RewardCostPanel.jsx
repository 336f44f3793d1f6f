import AppText from '../../components/common/AppText';
import GradientPanel from '../../components/common/GradientPanel';
import { COLORS } from '../../theme';
import { formatRupees } from '../../utils/currency';
import { formatCount } from '../../utils/text';

export default function RewardCostPanel({ insights }) {
  const { rewardAmountPerSale, rewardAmount, referralCount, saleCount } =
    insights;
  return (
    <GradientPanel accessible>
      <AppText color={COLORS.textInverse}>Reward cost per sale</AppText>
      <AppText variant="hero" color={COLORS.textInverse}>
        {rewardAmountPerSale === null
          ? 'No sales yet'
          : formatRupees(rewardAmountPerSale)}
      </AppText>
      <AppText variant="label" color={COLORS.textInverse}>
        {`${formatCount(saleCount, 'sale')} from ${formatCount(referralCount, 'referral')}`}
      </AppText>
      <AppText variant="detail" color={COLORS.textInverse}>
        {formatRupees(rewardAmount)} in rewards, paid or owed
      </AppText>
    </GradientPanel>
  );
}
