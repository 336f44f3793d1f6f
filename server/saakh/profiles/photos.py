from uuid import UUID

from sqlalchemy import bindparam, delete, insert, select

from saakh.auth.reps import lock_rep
from saakh.errors import NotFoundError
from saakh.models.rep import Photo
from saakh.runtime import Reader, Transaction

SELECT_CONTENT = select(Photo.content).where(Photo.id == bindparam("photo_id"))


async def get_photo_content(reader: Reader, photo_id: UUID) -> bytes:
    content: bytes | None = (await reader.execute(SELECT_CONTENT, {"photo_id": photo_id})).scalar()
    if content is None:
        raise NotFoundError
    return content


async def replace_photo(transaction: Transaction, rep_id: UUID, content: bytes) -> None:
    """Store `content` under a new id, so that no cache serves the previous photo for its URL."""
    await lock_rep(transaction, rep_id)
    await delete_photo(transaction, rep_id)
    await transaction.execute(
        insert(Photo).values(rep_id=rep_id, content=content, created_at=transaction.now)
    )


async def delete_photo(transaction: Transaction, rep_id: UUID) -> None:
    await transaction.execute(delete(Photo).where(Photo.rep_id == rep_id))
