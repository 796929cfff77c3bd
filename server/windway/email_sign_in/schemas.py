from typing import Annotated

from pydantic import AfterValidator, Field

from windway.accounts.emails import Email, normalize_typed_text
from windway.schemas import ApiModel


class EmailStartRequest(ApiModel):
    email: Email


class EmailStartResult(ApiModel):
    email: str = Field(description="The address without spaces and in lower case.")
    code_length: int
    expires_in_sec: int


class EmailVerifyRequest(ApiModel):
    email: Email
    code: Annotated[str, Field(min_length=1, max_length=32), AfterValidator(normalize_typed_text)]
