import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Notice from '../../components/common/Notice';

export default function PayoutWarnings({ payout }) {
  return (
    <>
      {payout.hasWarning && (
        <Notice
          icon={TriangleAlert}
          tint="amber"
          message={`The referral of ${payout.leadName} has a warning. Read it before you pay.`}
        />
      )}
      {payout.payeeUpi !== null && payout.previousUpi !== null && (
        <Notice
          icon={TriangleAlert}
          tint="amber"
          message={`The UPI ID has changed. It was ${payout.previousUpi} before.`}
        />
      )}
    </>
  );
}
