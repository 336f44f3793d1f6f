import Card from '../../components/common/Card';
import DetailRow from '../../components/common/DetailRow';
import { formatRupees } from '../../utils/currency';
import { formatDate, formatDateTime } from '../../utils/dates';
import { describeOffer } from '../../utils/offers';
import { formatPhone } from '../../utils/phone';

const DELIVERY_LABELS = {
  sms: 'Sent',
  share_sheet: 'Shared',
  qr_code: 'In person,',
  referrer_page: 'From their page,',
};

function describeRequest(request) {
  return request
    ? `${DELIVERY_LABELS[request.deliveryChannel]} ${formatDate(request.createdAt)}`
    : 'None, added by you';
}

function summarizeOffer(offer) {
  return offer.mode === 'hybrid'
    ? `${formatRupees(offer.referralAmount)} + ${formatRupees(offer.saleAmount)}`
    : describeOffer(offer);
}

/** @param {{referral: import('../../api/schema').ReferralDetailOutput}} props */
export default function AttributionCard({ referral }) {
  const { contactedAt } = referral;
  return (
    <Card>
      <DetailRow label="Referred by" value={referral.referrerName} />
      <DetailRow
        label="Their number"
        value={formatPhone(referral.referrerPhone)}
      />
      <DetailRow
        label="Your request"
        value={describeRequest(referral.sourceRequest)}
      />
      <DetailRow
        label="Offer at the time"
        value={summarizeOffer(referral.offerSnapshot)}
      />
      <DetailRow
        label="Referral received"
        value={formatDateTime(referral.createdAt)}
      />
      {contactedAt && (
        <DetailRow
          label="First contacted"
          value={formatDateTime(contactedAt)}
        />
      )}
    </Card>
  );
}
