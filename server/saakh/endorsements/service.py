from uuid import UUID

from sqlalchemy import bindparam, insert, select, update

from saakh.activity.recording import record_activity
from saakh.endorsements.schemas import EndorsementOutput, EndorsementSubmission, PublicEndorsement
from saakh.errors import NotFoundError
from saakh.models.activity import ActivityKind
from saakh.models.endorsement import Endorsement
from saakh.pagination import KeysetQuery, Page, PageParams
from saakh.runtime import AnyRow, Reader, Transaction

PUBLIC_COLUMNS = (
    Endorsement.author_name,
    Endorsement.rating,
    Endorsement.text,
    Endorsement.created_at,
)
OUTPUT_COLUMNS = (
    *PUBLIC_COLUMNS,
    Endorsement.id,
    Endorsement.request_id,
    Endorsement.visible,
    Endorsement.company_review_prompted,
)

BELONGS_TO_REP = Endorsement.rep_id == bindparam("rep_id")
ALL_ENDORSEMENTS = KeysetQuery(
    EndorsementOutput,
    select(*OUTPUT_COLUMNS).where(BELONGS_TO_REP),
    Endorsement.created_at,
    Endorsement.id,
)
VISIBLE_ENDORSEMENTS = KeysetQuery(
    PublicEndorsement,
    select(*PUBLIC_COLUMNS).where(BELONGS_TO_REP, Endorsement.visible),
    Endorsement.created_at,
    Endorsement.id,
)


async def list_endorsements(
    reader: Reader, rep_id: UUID, page: PageParams
) -> Page[EndorsementOutput]:
    return await ALL_ENDORSEMENTS.fetch_page(reader, page, rep_id=rep_id)


async def list_visible_endorsements(
    reader: Reader, rep_id: UUID, page: PageParams
) -> Page[PublicEndorsement]:
    return await VISIBLE_ENDORSEMENTS.fetch_page(reader, page, rep_id=rep_id)


async def create_endorsement(
    transaction: Transaction,
    request_row: AnyRow,
    submission: EndorsementSubmission,
    *,
    company_review_prompted: bool,
) -> None:
    await transaction.execute(
        insert(Endorsement).values(
            **dict(submission),
            rep_id=request_row.rep_id,
            request_id=request_row.id,
            company_review_prompted=company_review_prompted,
            created_at=transaction.now,
        )
    )
    await record_activity(
        transaction,
        request_row.rep_id,
        ActivityKind.ENDORSEMENT_RECEIVED,
        title=f"{submission.rating}-star endorsement from {submission.author_name}",
        body=submission.text,
    )


async def update_visibility(
    transaction: Transaction, rep_id: UUID, endorsement_id: UUID, *, visible: bool
) -> EndorsementOutput:
    result = await transaction.execute(
        update(Endorsement)
        .where(Endorsement.id == endorsement_id, Endorsement.rep_id == rep_id)
        .values(visible=visible)
        .returning(*OUTPUT_COLUMNS)
    )
    row = result.first()
    if row is None:
        raise NotFoundError
    return EndorsementOutput.model_validate(row)
