from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body

from dev.fakes.directory import DirectoryBehavior
from dev.routes.dependencies import FakesDep
from saakh.companies.sync import SYNC_LINK_TASK
from saakh.dependencies import RuntimeDep
from saakh.models.company import CompanyLinkStatus

router = APIRouter()


@router.put("/company-links/{link_id}", status_code=HTTPStatus.NO_CONTENT)
async def decide_company_link(
    runtime: RuntimeDep,
    fakes: FakesDep,
    link_id: UUID,
    status: Annotated[CompanyLinkStatus, Body(embed=True)],
) -> None:
    """Decide as the company would, and sync the link now instead of at its next poll."""
    await fakes.directory.set_link_status(link_id, status)
    await runtime.providers.task_queue.enqueue_task(SYNC_LINK_TASK, [link_id])


@router.put("/directory-behavior", status_code=HTTPStatus.NO_CONTENT)
async def set_directory_behavior(
    fakes: FakesDep, behavior: Annotated[DirectoryBehavior, Body(embed=True)]
) -> None:
    await fakes.directory.set_behavior(behavior)
