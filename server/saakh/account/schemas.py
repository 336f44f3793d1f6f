from saakh.schemas import Schema


class NotificationSettings(Schema):
    is_unread_email_enabled: bool


class DeletionSummaryOutput(Schema):
    """What the rep must know before deleting the account. `unpaidAmount` is in paise."""

    unpaid_amount: int
    has_processing_payout: bool
