from http import HTTPStatus

from sqlalchemy.exc import IntegrityError

from windway.accounts.linking import complete_sign_in, ensure_account
from windway.accounts.schemas import SignInResult
from windway.context import Context
from windway.errors import ApiError
from windway.oauth.id_tokens import Identity
from windway.oauth.models import ProviderIdentity
from windway.oauth.providers import IdentityProviders
from windway.oauth.schemas import OAuthRequest, Provider


class ProviderDisabledError(ApiError):
    status = HTTPStatus.BAD_REQUEST
    code = "provider_disabled"
    default_message = "This identity provider is not configured on the server."


def list_providers(providers: IdentityProviders) -> list[Provider]:
    by_name: dict[Provider, object] = {"apple": providers.apple, "google": providers.google}
    return [name for name, provider in by_name.items() if provider is not None]


def sign_in_with_provider(
    context: Context, request: OAuthRequest, guest_id: str | None
) -> SignInResult:
    identity = verify_identity(context.services.identity_providers, request)
    try:
        return sign_in_identity(context, request.provider, identity, guest_id)
    except IntegrityError:
        # A concurrent first sign-in stored the identity; this time it is found.
        return sign_in_identity(context, request.provider, identity, guest_id)


def verify_identity(providers: IdentityProviders, request: OAuthRequest) -> Identity:
    if request.provider == "apple" and providers.apple is not None:
        return providers.apple.verify_identity(request)
    if request.provider == "google" and providers.google is not None:
        return providers.google.verify_identity(request)
    raise ProviderDisabledError


def sign_in_identity(
    context: Context, provider: Provider, identity: Identity, guest_id: str | None
) -> SignInResult:
    """A new identity joins the account that has its verified address, or gets a new account."""
    with context.database() as session:
        stored = session.get(ProviderIdentity, (provider, identity.subject))
        if stored is None:
            account_id = ensure_account(context, session, identity.email)
            stored = ProviderIdentity(
                provider=provider, subject=identity.subject, account_id=account_id
            )
            session.add(stored)
        stored.refresh_token = identity.refresh_token
        return complete_sign_in(context, session, stored.account_id, guest_id)
