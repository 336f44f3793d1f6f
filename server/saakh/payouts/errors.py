from saakh.errors import ConflictError


class PayoutsNotConfiguredError(ConflictError):
    code = "payouts_not_configured"
    message = "Saakh can't send money yet. Pay from your own UPI app, then record it here."


class PayoutAccountNotVerifiedError(ConflictError):
    code = "payout_account_not_verified"
    message = "To pay from Saakh, you need a verified payout account."


class MissingUpiIdError(ConflictError):
    code = "missing_upi_id"
    message = "Add your referrer's UPI ID first."


class PayoutProcessingError(ConflictError):
    code = "payout_processing"
    message = "This payout is already on its way, so it can't be changed."


class PayoutAlreadyPaidError(ConflictError):
    code = "payout_already_paid"
    message = "This payout has already been paid."


class PayoutCancelledError(ConflictError):
    code = "payout_cancelled"
    message = "This payout was cancelled."


class SaleUndoneError(ConflictError):
    code = "sale_undone"
    message = "Mark the referral sold again to bring this payout back."


class SalePayoutStartedError(ConflictError):
    code = "sale_payout_started"
    message = "The payout for this sale is paid or on its way, so the sale can't be undone."
