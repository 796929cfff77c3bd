"""Route parameters that authenticate the request."""

from typing import Annotated

from fastapi import Depends
from fastapi.concurrency import run_in_threadpool
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from windway.accounts.tokens import Caller, authenticate_token
from windway.context import ContextDep
from windway.errors import AccountDeletedError, InvalidTokenError, PremiumRequiredError

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def find_caller(context: ContextDep, credentials: BearerCredentials) -> Caller | None:
    """Return None without a token. A token that is sent must be valid."""
    if credentials is None:
        return None
    return await run_in_threadpool(authenticate_token, context, credentials.credentials)


OptionalCaller = Annotated[Caller | None, Depends(find_caller)]


async def require_caller(caller: OptionalCaller) -> Caller:
    if caller is None:
        raise InvalidTokenError
    return caller


RequiredCaller = Annotated[Caller, Depends(require_caller)]


async def require_premium(caller: RequiredCaller) -> Caller:
    if not caller.is_premium:
        raise PremiumRequiredError
    return caller


PremiumCaller = Annotated[Caller, Depends(require_premium)]


async def find_linking_guest_id(context: ContextDep, credentials: BearerCredentials) -> str | None:
    """Return the guest that is signing in. Any other token is ignored, so it cannot block that."""
    try:
        caller = await find_caller(context, credentials)
    except (InvalidTokenError, AccountDeletedError):
        return None
    return caller.account_id if caller is not None and caller.is_guest else None


LinkingGuestId = Annotated[str | None, Depends(find_linking_guest_id)]
