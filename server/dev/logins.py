"""Test logins, and a way to have a token refused."""

from http import HTTPStatus

from fastapi import APIRouter, Request

from dev.identity import LocalIdentityServer
from windway.accounts.dependencies import RequiredCaller
from windway.accounts.emails import Email
from windway.accounts.service import end_device_session
from windway.context import ContextDep
from windway.oauth.schemas import Provider
from windway.schemas import ApiModel

router = APIRouter(prefix="/dev")


class IdTokenRequest(ApiModel):
    provider: Provider
    email: Email
    # What the app would pass to Apple: the SHA-256 hex digest of its random nonce.
    nonce: str | None = None


class IdTokenResult(ApiModel):
    id_token: str
    authorization_code: str


@router.post("/id-token")
def issue_id_token(body: IdTokenRequest, request: Request) -> IdTokenResult:
    server: LocalIdentityServer = request.app.state.identity_server
    return IdTokenResult(
        id_token=server.issue_id_token(body.provider, body.email, nonce=body.nonce),
        authorization_code=server.issue_authorization_code(),
    )


@router.post("/token/revoke", status_code=HTTPStatus.NO_CONTENT)
def revoke_token(context: ContextDep, caller: RequiredCaller) -> None:
    end_device_session(context, caller)
