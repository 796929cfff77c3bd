"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

PACKAGED_CONTENT_DIRECTORY = Path(__file__).parent / "content"
# A wheel carries the content. An editable install reads the repository's.
DEFAULT_CONTENT_DIRECTORY = (
    PACKAGED_CONTENT_DIRECTORY
    if PACKAGED_CONTENT_DIRECTORY.is_dir()
    else Path(__file__).parents[2] / "content"
)
MIN_SECRET_KEY_LENGTH = 32
MIN_EDITOR_KEY_LENGTH = 24


class Settings(BaseSettings):
    model_config = SettingsConfigDict(frozen=True, env_ignore_empty=True, hide_input_in_errors=True)

    secret_key: SecretStr = Field(min_length=MIN_SECRET_KEY_LENGTH)
    content_directory: Path = DEFAULT_CONTENT_DIRECTORY

    media_directory: Path = Path("/var/lib/windway/media")
    # Publishing is disabled without a key.
    editor_key: SecretStr | None = Field(default=None, min_length=MIN_EDITOR_KEY_LENGTH)

    database_url: str = Field(pattern=r"^mysql(\+pymysql)?://", repr=False)
    database_pool_size: int = Field(default=10, ge=1)

    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    redis_prefix: str = "windway"

    # Rates use the notation of the `limits` package. A client is one IP address.
    guest_rate_per_client: str = "60/hour"
