from typing import Annotated, Literal

from pydantic import Field

from windway.schemas import ApiModel

Provider = Literal["apple", "google"]
IdToken = Annotated[str, Field(min_length=1, max_length=8192)]


class AppleSignInRequest(ApiModel):
    provider: Literal["apple"]
    id_token: IdToken
    nonce: str = Field(
        min_length=16,
        max_length=256,
        description="The random value whose SHA-256 hex digest the app passed to Apple.",
    )
    authorization_code: str = Field(min_length=1, max_length=1024)


class GoogleSignInRequest(ApiModel):
    provider: Literal["google"]
    id_token: IdToken


OAuthRequest = Annotated[AppleSignInRequest | GoogleSignInRequest, Field(discriminator="provider")]


class ProviderList(ApiModel):
    providers: list[Provider] = Field(description="The providers that this server accepts.")
