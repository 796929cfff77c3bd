from fastapi import APIRouter

from windway.accounts.dependencies import RequiredCaller
from windway.context import ContextDep
from windway.entitlements import service
from windway.entitlements.schemas import Entitlement

router = APIRouter(tags=["entitlement"])


@router.get("/entitlement")
def get_entitlement(context: ContextDep, caller: RequiredCaller) -> Entitlement:
    return service.get_entitlement(context, caller.account_id)
