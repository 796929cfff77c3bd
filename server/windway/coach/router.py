from fastapi import APIRouter

from windway.accounts.dependencies import PremiumCaller
from windway.body_limit import limit_body_size
from windway.coach import service
from windway.coach.schemas import CoachQuota, CoachReply, CoachRequest
from windway.context import ContextDep

MAX_BODY_BYTES = 512 * 1024

router = APIRouter(prefix="/coach", tags=["coach"])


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
