from uuid import UUID

from sqlalchemy import select, update

from saakh.account.schemas import NotificationSettings
from saakh.auth.errors import UnauthenticatedError
from saakh.models.rep import Rep
from saakh.runtime import Reader, Transaction


async def get_notification_settings(reader: Reader, rep_id: UUID) -> NotificationSettings:
    result = await reader.execute(select(Rep.is_unread_email_enabled).where(Rep.id == rep_id))
    row = result.first()
    if row is None:
        raise UnauthenticatedError
    return NotificationSettings.model_validate(row)


async def update_notification_settings(
    transaction: Transaction, rep_id: UUID, settings: NotificationSettings
) -> None:
    await transaction.execute(update(Rep).where(Rep.id == rep_id).values(dict(settings)))
