import Notice from '../../components/common/Notice';

const FAILURE_MESSAGES = {
  declined: 'The bank declined this payment. Try again, or pay it yourself.',
  invalid_upi_id:
    "The bank didn't accept the UPI ID. Correct it, then try again.",
  insufficient_funds:
    'Your balance was too low. Add money to your payout account, then try again.',
  reversed:
    'The bank returned this payment to your account. Check the UPI ID, then try again.',
};

function getMessage({ status, failureReason, isSaleUndone }) {
  if (status === 'processing') {
    return "This usually takes seconds, but a bank can need 3 working days. Don't pay it again: we'll tell you the result.";
  }
  if (isSaleUndone) {
    return 'You undid the sale. Mark the referral sold again to bring this payout back.';
  }
  return status === 'failed' ? FAILURE_MESSAGES[failureReason] : null;
}

/** Says what happens next, for a status that needs explaining. */
export default function PayoutStatusNotice({ payout }) {
  const message = getMessage(payout);
  const tint = payout.status === 'failed' ? 'red' : 'blue';
  return message && <Notice message={message} tint={tint} />;
}
