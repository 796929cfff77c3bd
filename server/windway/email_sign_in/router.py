from http import HTTPStatus

from anyio import from_thread
from fastapi import APIRouter

from windway.accounts.dependencies import LinkingGuestId
from windway.accounts.schemas import SignInResult
from windway.accounts.service import count_sign_in_attempt
from windway.context import ContextDep
from windway.email_sign_in import service
from windway.email_sign_in.delivery import send_code
from windway.email_sign_in.schemas import EmailStartRequest, EmailStartResult, EmailVerifyRequest
from windway.rate_limits import ClientAddress

router = APIRouter(tags=["sign-in"])


@router.post("/auth/email/start", status_code=HTTPStatus.ACCEPTED)
def start_email_sign_in(
    body: EmailStartRequest, context: ContextDep, client_address: ClientAddress
) -> EmailStartResult:
    """Queue a code, which replaces any earlier one. The answer is the same for every address."""
    settings = context.settings
    context.rate_limiter.count_request(settings.code_rate_per_client, "code", client_address)
    context.rate_limiter.count_request(settings.code_rate_per_email, "code-email", body.email)
    request_id = service.create_code_request(context, body.email)
    from_thread.run(context.async_redis.enqueue_job, send_code.__name__, request_id)
    return EmailStartResult(
        email=body.email,
        code_length=service.CODE_LENGTH,
        expires_in_sec=int(service.CODE_LIFETIME.total_seconds()),
    )


@router.post("/auth/email/verify")
def verify_email_code(
    body: EmailVerifyRequest,
    context: ContextDep,
    client_address: ClientAddress,
    guest_id: LinkingGuestId,
) -> SignInResult:
    """Sign in, creating the account if needed. A guest's bearer token links that guest."""
    count_sign_in_attempt(context, client_address)
    return service.sign_in_with_code(context, body.email, body.code, guest_id)
