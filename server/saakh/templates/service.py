from uuid import UUID

from sqlalchemy import bindparam, delete, insert, select, update

from saakh.errors import NotFoundError
from saakh.models.template import Template
from saakh.pagination import KeysetQuery, Page, PageParams
from saakh.runtime import Reader, Transaction
from saakh.templates.schemas import TemplateInput, TemplateOutput

OUTPUT_COLUMNS = (Template.id, Template.type, Template.title, Template.body, Template.updated_at)

TEMPLATES_BY_UPDATE_TIME = KeysetQuery(
    TemplateOutput,
    select(*OUTPUT_COLUMNS).where(Template.rep_id == bindparam("rep_id")),
    Template.updated_at,
    Template.id,
)


async def list_templates(reader: Reader, rep_id: UUID, page: PageParams) -> Page[TemplateOutput]:
    return await TEMPLATES_BY_UPDATE_TIME.fetch_page(reader, page, rep_id=rep_id)


async def create_template(
    transaction: Transaction, rep_id: UUID, template: TemplateInput
) -> TemplateOutput:
    values = dict(template, rep_id=rep_id, created_at=transaction.now, updated_at=transaction.now)
    result = await transaction.execute(insert(Template).values(values).returning(*OUTPUT_COLUMNS))
    return TemplateOutput.model_validate(result.one())


async def update_template(
    transaction: Transaction, rep_id: UUID, template_id: UUID, template: TemplateInput
) -> TemplateOutput:
    result = await transaction.execute(
        update(Template)
        .where(Template.id == template_id, Template.rep_id == rep_id)
        .values(dict(template, updated_at=transaction.now))
        .returning(*OUTPUT_COLUMNS)
    )
    row = result.first()
    if row is None:
        raise NotFoundError
    return TemplateOutput.model_validate(row)


async def delete_template(transaction: Transaction, rep_id: UUID, template_id: UUID) -> None:
    result = await transaction.execute(
        delete(Template).where(Template.id == template_id, Template.rep_id == rep_id)
    )
    if result.rowcount == 0:
        raise NotFoundError
