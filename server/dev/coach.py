"""A coach responder whose behaviour each account sets for itself."""

from typing import Literal

import anyio
from fastapi import APIRouter

from windway.accounts.dependencies import RequiredCaller
from windway.coach.composer import Draft
from windway.coach.errors import ReplyRefusedError
from windway.coach.responders import CoachResponder
from windway.context import ContextDep
from windway.errors import NotFoundError, ServiceUnavailableError
from windway.schemas import ApiModel

CANNED_REPLY = "This is a canned reply. Play a slow scale, and listen to every note."
SLOW_DELAY_SEC = 4

Mode = Literal["composer", "canned", "fail", "refuse", "slow"]

router = APIRouter(prefix="/dev")


class SwitchableResponder:
    def __init__(self, responder: CoachResponder, slow_delay_sec: float = SLOW_DELAY_SEC) -> None:
        self._responder = responder
        self._slow_delay_sec = slow_delay_sec
        self.modes_by_account_id: dict[str, Mode] = {}

    async def write_reply(self, account_id: str, draft: Draft) -> str:
        match self.modes_by_account_id.get(account_id):
            case "canned":
                return CANNED_REPLY
            case "fail":
                raise ServiceUnavailableError("The coach stand-in is in fail mode.")
            case "refuse":
                raise ReplyRefusedError
            case "slow":
                await anyio.sleep(self._slow_delay_sec)
        return await self._responder.write_reply(account_id, draft)


class CoachMode(ApiModel):
    mode: Mode


@router.post("/coach")
def set_coach_mode(body: CoachMode, context: ContextDep, caller: RequiredCaller) -> CoachMode:
    responder = context.services.coach_responder
    if not isinstance(responder, SwitchableResponder):
        raise NotFoundError("The coach stand-in is not installed.")
    responder.modes_by_account_id[caller.account_id] = body.mode
    return body
