"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

PACKAGED_CONTENT_DIRECTORY = Path(__file__).parent / "content"
MIN_SECRET_KEY_LENGTH = 32


class Settings(BaseSettings):
    model_config = SettingsConfigDict(frozen=True, env_ignore_empty=True, hide_input_in_errors=True)

    secret_key: SecretStr = Field(min_length=MIN_SECRET_KEY_LENGTH)
    content_directory: Path = PACKAGED_CONTENT_DIRECTORY

    database_url: str = Field(pattern=r"^mysql(\+pymysql)?://", repr=False)
    database_pool_size: int = Field(default=10, ge=1)

    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    redis_prefix: str = "windway"

    # Rates use the notation of the `limits` package. A client is one IP address.
    guest_rate_per_client: str = "60/hour"
