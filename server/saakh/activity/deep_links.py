"""Deep links into the app. Their paths are declared in the app's src/routes/linking.js."""

from uuid import UUID

from saakh.models.activity import ActivityKind

APP_URL_PREFIX = "saakh://"
PATHS_BY_KIND = {
    ActivityKind.ENDORSEMENT_RECEIVED: "endorsements",
    ActivityKind.REFERRAL_RECEIVED: "referrals",
    ActivityKind.PAYOUT_PAID: "payouts",
    ActivityKind.PAYOUT_FAILED: "payouts",
    ActivityKind.PAYOUT_REVERSED: "payouts",
    ActivityKind.AWARD_EARNED: "awards",
    ActivityKind.COMPANY_CONNECTED: "company",
    ActivityKind.COMPANY_REJECTED: "company",
}


def build_activity_url(kind: ActivityKind, referral_id: UUID | None) -> str:
    """Link to the entry's referral if it has one, and otherwise to the screen for its `kind`."""
    return APP_URL_PREFIX + (f"referrals/{referral_id}" if referral_id else PATHS_BY_KIND[kind])


def build_conversation_url(referral_id: UUID) -> str:
    return f"{APP_URL_PREFIX}referrals/{referral_id}/messages"
