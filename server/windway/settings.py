"""Settings, read from environment variables of the same name in upper case."""

from contextlib import suppress
from pathlib import Path
from typing import Annotated, Literal, Self

import limits
from joserfc.errors import JoseError
from joserfc.jwk import ECKey
from pydantic import AfterValidator, Field, HttpUrl, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from redis import ConnectionPool
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

PACKAGED_CONTENT_DIRECTORY = Path(__file__).parent / "content"
# A wheel carries the content. An editable install reads the repository's.
DEFAULT_CONTENT_DIRECTORY = (
    PACKAGED_CONTENT_DIRECTORY
    if PACKAGED_CONTENT_DIRECTORY.is_dir()
    else Path(__file__).parents[2] / "content"
)
MIN_SECRET_KEY_LENGTH = 32
MIN_EDITOR_KEY_LENGTH = 24
MAX_PORT = 65_535


def validate_rate(rate: str) -> str:
    limits.parse_many(rate)
    return rate


def validate_database_url(url: str) -> str:
    with suppress(ArgumentError, ValueError):
        if make_url(url).database:
            return url
    raise ValueError("must have the form mysql://user:password@host:port/database")


def validate_redis_url(url: str) -> str:
    try:
        ConnectionPool.from_url(url)
    except ValueError:
        raise ValueError("must have the form redis://host:port/database") from None
    return url


def validate_private_key(pem: SecretStr) -> SecretStr:
    try:
        if pem.get_secret_value():
            ECKey.import_key(pem.get_secret_value())
    except (JoseError, ValueError):
        raise ValueError("must be the PEM text of an elliptic curve key (a .p8 file)") from None
    return pem


# The notation of the `limits` package, such as "5/hour;15/day".
Rate = Annotated[str, AfterValidator(validate_rate)]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(frozen=True, env_ignore_empty=True, hide_input_in_errors=True)

    secret_key: SecretStr = Field(min_length=MIN_SECRET_KEY_LENGTH)
    content_directory: Path = DEFAULT_CONTENT_DIRECTORY

    media_directory: Path = Path("/var/lib/windway/media")
    # Publishing is disabled without a key.
    editor_key: SecretStr | None = Field(default=None, min_length=MIN_EDITOR_KEY_LENGTH)

    database_url: Annotated[
        str,
        Field(pattern=r"^mysql(\+pymysql)?://", repr=False),
        AfterValidator(validate_database_url),
    ]
    database_pool_size: int = Field(default=10, ge=1)

    redis_url: Annotated[
        str, Field(pattern=r"^rediss?://", repr=False), AfterValidator(validate_redis_url)
    ]
    redis_prefix: str = "windway"

    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=MAX_PORT)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    mail_from: str = Field(pattern="@")

    # A provider without a client id is disabled.
    google_client_id: str = ""
    apple_client_id: str = ""
    apple_team_id: str = ""
    apple_key_id: str = ""
    apple_private_key: Annotated[SecretStr, AfterValidator(validate_private_key)] = SecretStr("")

    # Without a URL, the coach composes its replies and uses no language model.
    coach_model_url: HttpUrl | None = None
    coach_model_name: str = "default"
    coach_model_key: SecretStr | None = None
    coach_model_timeout_sec: float = Field(default=25, gt=0)
    coach_rate_per_account: Rate = "500/day"

    # A client is one IP address, which a whole school band may share.
    guest_rate_per_client: Rate = "120/hour"
    code_rate_per_client: Rate = "120/hour"
    sign_in_rate_per_client: Rate = "300/hour"
    code_rate_per_email: Rate = "5/hour;15/day"

    @model_validator(mode="after")
    def validate_apple_settings(self) -> Self:
        values = (
            self.apple_client_id,
            self.apple_team_id,
            self.apple_key_id,
            self.apple_private_key.get_secret_value(),
        )
        if any(values) and not all(values):
            raise ValueError(
                "set all or none of APPLE_CLIENT_ID, APPLE_TEAM_ID, APPLE_KEY_ID "
                "and APPLE_PRIVATE_KEY"
            )
        return self
