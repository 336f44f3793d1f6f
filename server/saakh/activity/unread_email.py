"""The text of the unread e-mail. It names people, and holds no phone number or message body."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from saakh.models.activity import Activity
from saakh.models.message import Conversation
from saakh.models.referral import Referral, ReferralStatus
from saakh.runtime import Reader

EMAIL_BODY = """\
People are waiting to hear from you:

{lines}

Open Saakh to answer them.

You can turn these e-mails off in the app, under Me > Settings.
"""


class UnreadEmail(NamedTuple):
    subject: str
    body: str


def format_lead_count(lead_count: int) -> str:
    return "1 new lead" if lead_count == 1 else f"{lead_count} new leads"


def format_reply_count(reply_count: int) -> str:
    return "1 unread reply" if reply_count == 1 else f"{reply_count} unread replies"


async def build_unread_email(
    reader: Reader, rep_id: UUID, lease_expires_at: datetime
) -> UnreadEmail | None:
    """Describe the rows leased until `lease_expires_at`, or return None if none needs the rep."""
    lead_result = await reader.execute(
        select(Referral.lead_name, Referral.referrer_name)
        .join(Activity)
        .where(Activity.rep_id == rep_id, Activity.email_due_at == lease_expires_at)
        .where(Referral.status == ReferralStatus.NEW)
        .order_by(Activity.created_at)
    )
    conversation_result = await reader.execute(
        select(Referral.lead_name, Conversation.unread_count)
        .join(Conversation)
        .where(Conversation.rep_id == rep_id, Conversation.email_due_at == lease_expires_at)
        .order_by(Conversation.last_message_at)
    )

    totals, lines = [], []
    if leads := lead_result.all():
        totals.append(format_lead_count(len(leads)))
        lines += [f"- {row.lead_name}: new lead from {row.referrer_name}" for row in leads]
    if conversations := conversation_result.all():
        totals.append(format_reply_count(sum(row.unread_count for row in conversations)))
        lines += [
            f"- {row.lead_name}: {format_reply_count(row.unread_count)}" for row in conversations
        ]
    if not lines:
        return None
    return UnreadEmail(
        subject=f"You have {' and '.join(totals)} on Saakh",
        body=EMAIL_BODY.format(lines="\n".join(lines)),
    )
