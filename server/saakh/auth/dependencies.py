from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from saakh.auth.errors import UnauthenticatedError
from saakh.auth.sessions import ActiveSession, authenticate_token
from saakh.dependencies import RuntimeDep

BearerDep = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_session(runtime: RuntimeDep, bearer: BearerDep) -> ActiveSession:
    if bearer is None:
        raise UnauthenticatedError
    return await authenticate_token(runtime, bearer.credentials)


SessionDep = Annotated[ActiveSession, Depends(get_session)]


async def get_rep_id(session: SessionDep) -> UUID:
    return session.rep_id


RepIdDep = Annotated[UUID, Depends(get_rep_id)]
