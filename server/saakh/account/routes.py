from http import HTTPStatus

from fastapi import APIRouter

from saakh.account import deletion, notification_settings
from saakh.account.schemas import DeletionSummaryOutput, NotificationSettings
from saakh.auth.dependencies import RepIdDep
from saakh.dependencies import RuntimeDep, TransactionDep

router = APIRouter(prefix="/account", tags=["account"])


@router.get("/notification-settings")
async def get_notification_settings(rep_id: RepIdDep, runtime: RuntimeDep) -> NotificationSettings:
    return await notification_settings.get_notification_settings(runtime, rep_id)


@router.put("/notification-settings")
async def update_notification_settings(
    rep_id: RepIdDep, transaction: TransactionDep, body: NotificationSettings
) -> NotificationSettings:
    await notification_settings.update_notification_settings(transaction, rep_id, body)
    return body


@router.get("/deletion-summary")
async def get_deletion_summary(rep_id: RepIdDep, runtime: RuntimeDep) -> DeletionSummaryOutput:
    return await deletion.get_deletion_summary(runtime, rep_id)


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(rep_id: RepIdDep, transaction: TransactionDep) -> None:
    await deletion.delete_account(transaction, rep_id)
