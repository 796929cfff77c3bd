from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Query, Response
from pydantic_core import to_json

from windway.accounts.dependencies import RequiredCaller
from windway.accounts.tokens import Caller
from windway.body_limit import limit_body_size
from windway.context import ContextDep
from windway.errors import ApiError
from windway.sync import pull, push
from windway.sync.schemas import PullResult, PushRequest, PushResult

MAX_PUSH_BODY_BYTES = 3 * 1024 * 1024
DEFAULT_PAGE_SIZE = 200
MAX_PAGE_SIZE = 500
MAX_REVISION = 2**53 - 1

router = APIRouter(tags=["sync"])


class AccountRequiredError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "account_required"
    default_message = "A guest's practice data stays on the device; sign in to sync."


async def require_linked_caller(caller: RequiredCaller) -> Caller:
    if caller.is_guest:
        raise AccountRequiredError
    return caller


LinkedCaller = Annotated[Caller, Depends(require_linked_caller)]


@router.post("/sync", response_model=PushResult)
@limit_body_size(MAX_PUSH_BODY_BYTES)
def push_changes(body: PushRequest, context: ContextDep, caller: LinkedCaller) -> Response:
    """Merge changed records. Repeating a push changes nothing."""
    result = push.push_changes(context, caller, body)
    return Response(to_json(result), media_type="application/json")


@router.get("/sync", response_model=PullResult)
def pull_changes(
    context: ContextDep,
    caller: LinkedCaller,
    since: Annotated[int, Query(ge=0, le=MAX_REVISION)] = 0,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> Response:
    """Return one page of the records changed after revision `since`, oldest change first."""
    result = pull.pull_changes(context, caller.account_id, since, limit)
    return Response(to_json(result), media_type="application/json")
