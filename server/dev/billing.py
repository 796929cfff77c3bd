"""Routes that stand in for an app store."""

from datetime import timedelta
from typing import Literal

from fastapi import APIRouter

from windway.accounts.dependencies import RequiredCaller
from windway.context import ContextDep
from windway.entitlements import service
from windway.entitlements.schemas import Entitlement
from windway.schemas import ApiModel

PRODUCT_DURATIONS = {"premium_monthly": timedelta(days=30), "premium_yearly": timedelta(days=365)}

router = APIRouter(prefix="/dev")


class PurchaseRequest(ApiModel):
    product_id: Literal["premium_monthly", "premium_yearly"]


@router.post("/purchase")
def purchase_product(
    body: PurchaseRequest, context: ContextDep, caller: RequiredCaller
) -> Entitlement:
    expires_at = context.services.clock.now() + PRODUCT_DURATIONS[body.product_id]
    service.grant_entitlement(context, caller.account_id, body.product_id, expires_at)
    return service.get_entitlement(context, caller.account_id)


@router.post("/entitlement/expire")
def expire_entitlement(context: ContextDep, caller: RequiredCaller) -> Entitlement:
    current = service.get_entitlement(context, caller.account_id)
    if current.product_id is not None:
        service.grant_entitlement(
            context, caller.account_id, current.product_id, expires_at=current.checked_at
        )
    return service.get_entitlement(context, caller.account_id)


@router.post("/entitlement/revoke")
def revoke_entitlement(context: ContextDep, caller: RequiredCaller) -> Entitlement:
    service.revoke_entitlement(context, caller.account_id)
    return service.get_entitlement(context, caller.account_id)
