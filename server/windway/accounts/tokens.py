"""Issuing and checking the bearer token: a JWT that names a device session."""

from dataclasses import dataclass
from datetime import timedelta

import jwt
from sqlalchemy import bindparam
from sqlmodel import Session, col, select, update

from windway.accounts.models import Account, DeletedAccount, DeviceSession
from windway.accounts.schemas import AccountSummary, SignInResult
from windway.context import Context
from windway.entitlements.models import Entitlement
from windway.errors import AccountDeletedError, ApiError, InvalidTokenError
from windway.signing import derive_key

TOKEN_ALGORITHM = "HS256"
TOKEN_KEY_PURPOSE = "session-token"
SESSION_IDLE_TIMEOUT = timedelta(days=90)
# Renewing at most daily keeps a write out of nearly every request.
SESSION_RENEWAL_INTERVAL = timedelta(days=1)

SELECT_CALLER = (
    select(DeviceSession.expires_at, Account.is_guest, Entitlement)
    .select_from(DeviceSession)
    .join(Account)
    .outerjoin(Entitlement)
    .where(DeviceSession.id == bindparam("id"))
)


@dataclass(frozen=True, kw_only=True)
class Caller:
    """The account and device session behind a valid token."""

    account_id: str
    device_session_id: str
    is_guest: bool
    is_premium: bool


def start_device_session(context: Context, session: Session, account: Account) -> SignInResult:
    expires_at = context.services.clock.now() + SESSION_IDLE_TIMEOUT
    device_session = DeviceSession(account_id=account.id, expires_at=expires_at)
    session.add(device_session)
    token = jwt.encode(
        {"sub": account.id, "sid": device_session.id},
        get_token_key(context),
        TOKEN_ALGORITHM,
    )
    return SignInResult(token=token, account=AccountSummary.model_validate(account))


def authenticate_token(context: Context, token: str) -> Caller:
    """Return the caller and renew its session, or raise InvalidTokenError/AccountDeletedError."""
    account_id, device_session_id = decode_token(context, token)
    now = context.services.clock.now()
    with context.database() as session:
        row = session.exec(SELECT_CALLER, params={"id": device_session_id}).first()
        if row is None:
            raise create_refusal(session, account_id)

        expires_at, is_guest, entitlement = row
        is_premium = entitlement is not None and entitlement.is_active_at(now)
        # The token is a guest's only credential, so it must outlast what the guest has bought.
        if expires_at <= now and not (is_guest and is_premium):
            raise InvalidTokenError
        if expires_at <= now + SESSION_IDLE_TIMEOUT - SESSION_RENEWAL_INTERVAL:
            session.exec(
                update(DeviceSession)
                .where(col(DeviceSession.id) == device_session_id)
                .values(expires_at=now + SESSION_IDLE_TIMEOUT)
            )
            session.commit()
    return Caller(
        account_id=account_id,
        device_session_id=device_session_id,
        is_guest=is_guest,
        is_premium=is_premium,
    )


def create_refusal(session: Session, account_id: str) -> ApiError:
    """Return the error for a token whose session or account no longer exists."""
    is_deleted = session.get(DeletedAccount, account_id) is not None
    return AccountDeletedError() if is_deleted else InvalidTokenError()


def decode_token(context: Context, token: str) -> tuple[str, str]:
    """Return the account id and the device session id of a correctly signed `token`."""
    try:
        claims = jwt.decode(
            token,
            get_token_key(context),
            algorithms=[TOKEN_ALGORITHM],
            options={"require": ["sub", "sid"]},
        )
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError from error
    return claims["sub"], claims["sid"]


def get_token_key(context: Context) -> jwt.Key:
    return jwt.Key.load(derive_key(context.settings, TOKEN_KEY_PURPOSE), TOKEN_ALGORITHM)
