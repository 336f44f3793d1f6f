import IconTile from '../../components/common/IconTile';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import SectionTitle from '../../components/common/SectionTitle';
import { formatDateTime } from '../../utils/dates';
import { describeFailure, PAYOUT_STATUSES } from './payoutLabels';

const TRANSFER_STATUSES = {
  pending: PAYOUT_STATUSES.processing,
  paid: PAYOUT_STATUSES.paid,
  failed: PAYOUT_STATUSES.failed,
  reversed: PAYOUT_STATUSES.failed,
};

function describeAttempt({ createdAt, payeeUpi, providerRef }) {
  const summary = `${formatDateTime(createdAt)} · ${payeeUpi}`;
  return providerRef ? `${summary}\nReference ${providerRef}` : summary;
}

/** Lists `attempts` once one has failed. Until then they would only repeat the receipt. */
export default function AttemptHistory({ attempts }) {
  if (!attempts.some(attempt => attempt.failureReason)) {
    return null;
  }

  return (
    <>
      <SectionTitle title="Payment attempts" />
      <RowGroup>
        {attempts.map(attempt => {
          const { label, icon, tint } = TRANSFER_STATUSES[attempt.status];
          return (
            <ListRow
              key={attempt.attemptNumber}
              accessible
              leading={<IconTile icon={icon} tint={tint} />}
              title={attempt.failureReason ? describeFailure(attempt) : label}
              subtitle={describeAttempt(attempt)}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
