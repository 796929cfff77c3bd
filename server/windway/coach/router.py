from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from anyio import to_thread
from fastapi import APIRouter, FastAPI

from windway.accounts.dependencies import PremiumCaller
from windway.body_limit import limit_body_size
from windway.coach import service
from windway.coach.knowledge import load_knowledge
from windway.coach.schemas import CoachQuota, CoachReply, CoachRequest
from windway.context import Context, ContextDep

MAX_BODY_BYTES = 512 * 1024


@asynccontextmanager
async def preload_knowledge(app: FastAPI) -> AsyncIterator[None]:
    """Index the guide before the server accepts requests, so that no message waits for it."""
    context: Context = app.state.context
    await to_thread.run_sync(load_knowledge, context.settings.content_directory)
    yield


router = APIRouter(prefix="/coach", tags=["coach"], lifespan=preload_knowledge)


@router.post("/messages")
@limit_body_size(MAX_BODY_BYTES)
async def send_coach_message(
    body: CoachRequest, context: ContextDep, caller: PremiumCaller
) -> CoachReply:
    """Answer one message. A failed reply and a retry of the same id do not use the quota."""
    return await service.answer_message(context, caller.account_id, body)


@router.get("/quota")
def get_coach_quota(context: ContextDep, caller: PremiumCaller) -> CoachQuota:
    return service.get_quota(context, caller.account_id)
