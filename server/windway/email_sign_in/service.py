import hmac
from datetime import timedelta
from http import HTTPStatus

from sqlalchemy.dialects.mysql import insert

from windway.accounts.linking import complete_sign_in, ensure_account
from windway.accounts.models import generate_id
from windway.accounts.schemas import SignInResult
from windway.context import Context
from windway.email_sign_in.models import EmailCode
from windway.errors import ApiError
from windway.signing import derive_key

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_GUESSES = 5


class InvalidCodeError(ApiError):
    status = HTTPStatus.BAD_REQUEST
    code = "invalid_code"
    default_message = "The code does not match the latest one sent to this address."


class CodeExpiredError(ApiError):
    status = HTTPStatus.BAD_REQUEST
    code = "code_expired"
    default_message = "The code is expired, used or out of guesses; request a new one."


def create_code_request(context: Context, email: str) -> str:
    """Replace any earlier request of `email` and return the new id. Accounts are not read."""
    request_id = generate_id()
    values = {
        "request_id": request_id,
        "code_hash": None,
        "is_sent": False,
        "guess_count": 0,
        "expires_at": context.services.clock.now() + CODE_LIFETIME,
    }
    with context.database.begin() as session:
        session.exec(
            insert(EmailCode).values(email=email, **values).on_duplicate_key_update(values)
        )
    return request_id


def hash_code(context: Context, request_id: str, code: str) -> str:
    # Keyed, because a plain hash of six digits is reversed by trying them all.
    key = derive_key(context.settings, "email-code")
    return hmac.new(key, f"{request_id}:{code}".encode(), "sha256").hexdigest()


def sign_in_with_code(
    context: Context, email: str, code: str, guest_id: str | None
) -> SignInResult:
    with context.database() as session:
        request = session.get(EmailCode, email, with_for_update=True)
        if (
            request is None
            or request.expires_at <= context.services.clock.now()
            or request.guess_count >= MAX_GUESSES
        ):
            raise CodeExpiredError
        code_hash = hash_code(context, request.request_id, code)
        if not hmac.compare_digest(code_hash, request.code_hash or ""):
            request.guess_count += 1
            session.commit()
            raise InvalidCodeError if request.guess_count < MAX_GUESSES else CodeExpiredError
        session.delete(request)
        account_id = ensure_account(context, session, email)
        return complete_sign_in(context, session, account_id, guest_id)
