from fastapi import APIRouter

from windway.accounts.dependencies import LinkingGuestId
from windway.accounts.schemas import SignInResult
from windway.accounts.service import count_sign_in_attempt
from windway.context import ContextDep
from windway.oauth import service
from windway.oauth.schemas import OAuthRequest, ProviderList
from windway.rate_limits import ClientAddress

router = APIRouter(tags=["sign-in"])


@router.get("/auth/providers")
async def list_providers(context: ContextDep) -> ProviderList:
    return ProviderList(providers=service.list_providers(context.services.identity_providers))


@router.post("/auth/oauth")
def sign_in_with_provider(
    body: OAuthRequest,
    context: ContextDep,
    client_address: ClientAddress,
    guest_id: LinkingGuestId,
) -> SignInResult:
    """Sign in, creating the account if needed. A guest's bearer token links that guest."""
    count_sign_in_attempt(context, client_address)
    return service.sign_in_with_provider(context, body, guest_id)
