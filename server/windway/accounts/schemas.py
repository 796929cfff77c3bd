from pydantic import Field

from windway.schemas import ApiModel


class AccountSummary(ApiModel):
    id: str
    email: str | None
    is_guest: bool


class SignInResult(ApiModel):
    token: str = Field(description="Bearer token. Use extends its life, so it is never replaced.")
    account: AccountSummary
