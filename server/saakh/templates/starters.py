"""The templates that a new rep starts with."""

from uuid import UUID

from saakh.models.request import RequestType
from saakh.runtime import Transaction
from saakh.templates.schemas import TemplateInput
from saakh.templates.service import create_template


async def create_starter_templates(transaction: Transaction, rep_id: UUID, rep_name: str) -> None:
    # The texts are short and use only GSM-7 characters, so that they usually fit one SMS segment.
    greeting = f"Hi {{first_name}}, it's {rep_name}."
    starters = [
        TemplateInput(
            type=RequestType.ENDORSEMENT,
            title="Ask for an endorsement",
            body=f"{greeting} Could you write a few words about working with me? {{link}}",
        ),
        TemplateInput(
            type=RequestType.REFERRAL,
            title="Ask for a referral",
            body=f"{greeting} Know anyone I could help? Send them my way: {{link}}",
        ),
    ]
    for starter in starters:
        await create_template(transaction, rep_id, starter)
