from fastapi import APIRouter

from windway.accounts import service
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
