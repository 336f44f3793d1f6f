from collections.abc import AsyncIterator
from typing import Annotated

import structlog
from fastapi import Depends

from saakh.companies.errors import DirectoryNotConfiguredError, DirectoryUnavailableError
from saakh.dependencies import RuntimeDep
from saakh.providers.directory import DirectoryError, DirectoryProvider

logger = structlog.get_logger()


async def get_directory(runtime: RuntimeDep) -> AsyncIterator[DirectoryProvider]:
    """Yield the directory, and report a DirectoryError that the route raises as a 503."""
    if runtime.providers.directory is None:
        raise DirectoryNotConfiguredError
    try:
        yield runtime.providers.directory
    except DirectoryError as error:
        logger.warning("directory_unavailable", reason=str(error))
        raise DirectoryUnavailableError from error


DirectoryDep = Annotated[DirectoryProvider, Depends(get_directory, scope="function")]
