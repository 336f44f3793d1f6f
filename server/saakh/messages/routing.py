"""A text names no rep, so each (conversation number, lead phone) pair belongs to one rep."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert

from saakh.hashing import compute_hmac
from saakh.messages.errors import NoConversationNumberError
from saakh.models.message import ConversationRoute
from saakh.models.referral import Referral
from saakh.models.rep import Rep
from saakh.runtime import AnyRow, Reader, Transaction
from saakh.sms.addresses import normalize_sms_address

IS_LEAD_ROUTE = ConversationRoute.lead_phone_hmac == bindparam("lead_phone_hmac")

SELECT_ROUTES = select(ConversationRoute.conversation_number, ConversationRoute.rep_id).where(
    IS_LEAD_ROUTE
)
SELECT_REPLY_REFERRAL = (
    select(Referral.id, Referral.rep_id, Referral.lead_name)
    .join(Rep)
    .join(ConversationRoute)
    .where(
        IS_LEAD_ROUTE,
        ConversationRoute.conversation_number == bindparam("conversation_number"),
        Referral.lead_phone == bindparam("lead_phone"),
    )
    .order_by(Referral.created_at.desc())
    .limit(1)
    # The same lock as lock_rep: it orders the reply before or after an account deletion.
    .with_for_update(key_share=True, of=Rep)
)


async def get_route_owners(reader: Reader, lead_phone: str) -> dict[str, UUID | None]:
    """Map each number that has texted `lead_phone` to its rep's id, or None for a deleted rep."""
    lead_phone_hmac = compute_hmac(reader.settings, lead_phone)
    result = await reader.execute(SELECT_ROUTES, {"lead_phone_hmac": lead_phone_hmac})
    return {route.conversation_number: route.rep_id for route in result}


async def list_routed_rep_ids(reader: Reader, lead_phone: str) -> list[UUID]:
    return [rep_id for rep_id in (await get_route_owners(reader, lead_phone)).values() if rep_id]


async def list_usable_numbers(reader: Reader, rep_id: UUID, lead_phone: str) -> list[str]:
    """Return the rep's own number for `lead_phone` if there is one, otherwise the free ones."""
    owners = await get_route_owners(reader, lead_phone)
    numbers = [normalize_sms_address(number) for number in reader.settings.sms_conversation_numbers]
    own_numbers = [number for number in numbers if owners.get(number) == rep_id]
    return own_numbers or [number for number in numbers if number not in owners]


async def claim_conversation_number(transaction: Transaction, rep_id: UUID, lead_phone: str) -> str:
    lead_phone_hmac = compute_hmac(transaction.settings, lead_phone)
    for number in await list_usable_numbers(transaction, rep_id, lead_phone):
        await transaction.execute(
            insert(ConversationRoute)
            .values(lead_phone_hmac=lead_phone_hmac, conversation_number=number, rep_id=rep_id)
            .on_conflict_do_nothing()
        )
        # Another rep's concurrent first message to this lead may have taken the number.
        if (await get_route_owners(transaction, lead_phone))[number] == rep_id:
            return number
    raise NoConversationNumberError


async def find_reply_referral(
    transaction: Transaction, lead_phone: str, conversation_number: str
) -> AnyRow | None:
    """Return the lead's most recent referral to the rep who owns the pair."""
    parameters = {
        "lead_phone": lead_phone,
        "lead_phone_hmac": compute_hmac(transaction.settings, lead_phone),
        "conversation_number": conversation_number,
    }
    return (await transaction.execute(SELECT_REPLY_REFERRAL, parameters)).first()
