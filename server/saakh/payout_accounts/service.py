from uuid import UUID

import structlog
from sqlalchemy import bindparam, delete, insert, select

from saakh.auth.reps import lock_rep
from saakh.errors import ServiceUnavailableError
from saakh.models.payout_account import PayoutAccount, PayoutAccountKind
from saakh.models.rep import Rep
from saakh.payout_accounts.schemas import PayoutAccountInput
from saakh.payouts.errors import PayoutsNotConfiguredError
from saakh.providers.payout import FundingAccount, FundingAccountRequest, PayoutProviderError
from saakh.runtime import AnyRow, Reader, Runtime, Transaction
from saakh.validation.upi import mask_upi_id

SELECT_ACCOUNT = select(PayoutAccount).where(PayoutAccount.rep_id == bindparam("rep_id"))

logger = structlog.get_logger()


class PayoutProviderUnavailableError(ServiceUnavailableError):
    message = "We couldn't reach the bank to check this account. Try again in a minute."


async def find_payout_account(reader: Reader, rep_id: UUID) -> AnyRow | None:
    return (await reader.execute(SELECT_ACCOUNT, {"rep_id": rep_id})).first()


async def link_payout_account(
    runtime: Runtime, rep_id: UUID, account: PayoutAccountInput
) -> AnyRow:
    """Register `account` with the provider, and replace the rep's payout account with it."""
    funding_account = await register_funding_account(runtime, rep_id, account)
    async with runtime.begin() as transaction:
        await delete_payout_account(transaction, rep_id)
        result = await transaction.execute(
            insert(PayoutAccount)
            .values(
                rep_id=rep_id,
                funding_account_id=funding_account.id,
                kind=PayoutAccountKind.UPI if account.upi_id else PayoutAccountKind.BANK,
                label=build_masked_label(account),
                status=funding_account.status,
                created_at=transaction.now,
            )
            .returning(PayoutAccount)
        )
    return result.one()


async def delete_payout_account(transaction: Transaction, rep_id: UUID) -> None:
    await lock_rep(transaction, rep_id)
    await transaction.execute(delete(PayoutAccount).where(PayoutAccount.rep_id == rep_id))


async def register_funding_account(
    runtime: Runtime, rep_id: UUID, account: PayoutAccountInput
) -> FundingAccount:
    if runtime.providers.payout is None:
        raise PayoutsNotConfiguredError
    rep_name = (await runtime.execute(select(Rep.name).where(Rep.id == rep_id))).scalar_one()
    request = FundingAccountRequest(
        rep_id=rep_id,
        holder_name=account.holder_name or rep_name,
        upi_id=account.upi_id,
        account_number=account.account_number,
        ifsc=account.ifsc,
    )
    try:
        return await runtime.providers.payout.link_funding_account(request)
    except PayoutProviderError as error:
        logger.warning("funding_account_link_failed", reason=str(error))
        raise PayoutProviderUnavailableError from error


def build_masked_label(account: PayoutAccountInput) -> str:
    if account.ifsc and account.account_number:
        return f"{account.ifsc[:4]} ••••{account.account_number[-4:]}"
    return mask_upi_id(str(account.upi_id))
