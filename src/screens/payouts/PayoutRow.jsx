import { useNavigation } from '@react-navigation/native';
import Badge from '../../components/common/Badge';
import ListRow from '../../components/common/ListRow';
import { COLORS } from '../../theme';
import PayButton from './PayButton';
import { describeFailure, isPayable, PAYOUT_STATUSES } from './payoutLabels';

/** A ListRow that opens `payout`, with its Pay button or status. A failure replaces `subtitle`. */
export default function PayoutRow({ payout, payFlow, subtitle, ...rowProps }) {
  const navigation = useNavigation();
  const hasFailed = payout.status === 'failed';
  const { label, tint } = PAYOUT_STATUSES[payout.status];

  return (
    <ListRow
      subtitle={hasFailed ? describeFailure(payout) : subtitle}
      subtitleColor={hasFailed ? COLORS.danger : COLORS.textSecondary}
      trailing={!isPayable(payout) && <Badge label={label} tint={tint} />}
      action={
        isPayable(payout) && (
          <PayButton isCompact payout={payout} payFlow={payFlow} />
        )
      }
      onPress={() =>
        navigation.navigate('PayoutDetail', { payoutId: payout.id })
      }
      {...rowProps}
    />
  );
}
