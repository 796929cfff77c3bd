from http import HTTPStatus

from fastapi import APIRouter

from windway.accounts import deletion, service
from windway.accounts.dependencies import RequiredCaller
from windway.accounts.schemas import SignInResult
from windway.context import ContextDep
from windway.rate_limits import ClientAddress

router = APIRouter(tags=["accounts"])


@router.post("/auth/guest")
def create_guest(context: ContextDep, client_address: ClientAddress) -> SignInResult:
    """Create an anonymous account, which holds only an entitlement and the coach quota."""
    rate = context.settings.guest_rate_per_client
    context.rate_limiter.count_request(rate, "guest", client_address)
    return service.create_guest(context)


@router.post("/auth/sign-out", status_code=HTTPStatus.NO_CONTENT)
def sign_out(context: ContextDep, caller: RequiredCaller) -> None:
    """Revoke the token of this request. The account's other devices stay signed in."""
    service.end_device_session(context, caller)


@router.delete("/account", status_code=HTTPStatus.NO_CONTENT)
def delete_account(context: ContextDep, caller: RequiredCaller) -> None:
    """Erase the account. From then on, all its tokens get `account_deleted`."""
    deletion.delete_account(context, caller.account_id)
