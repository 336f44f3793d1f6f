from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from saakh.auth.errors import UnauthenticatedError
from saakh.auth.sessions import ActiveSession, authenticate_token
from saakh.dependencies import get_runtime

BearerDep = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_session(request: Request, bearer: BearerDep) -> ActiveSession:
    if bearer is None:
        raise UnauthenticatedError
    return await authenticate_token(await get_runtime(request), bearer.credentials)


SessionDep = Annotated[ActiveSession, Depends(get_session)]


async def get_rep_id(request: Request, bearer: BearerDep) -> UUID:
    return (await get_session(request, bearer)).rep_id


RepIdDep = Annotated[UUID, Depends(get_rep_id)]
