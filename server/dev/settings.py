"""Settings that make the server run from a checkout with no configuration."""

import os
from pathlib import Path
from typing import Any

from sqlalchemy import make_url

from windway.settings import Settings

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
CONTENT_DIRECTORY = SERVER_DIRECTORY.parent / "content"
DEFAULT_DATABASE_URL = "mysql+pymysql://root@127.0.0.1:3306/windway_dev"
DEFAULT_REDIS_URL = "redis://127.0.0.1:6379/0"
SMTP_HOST = "127.0.0.1"
DEFAULT_SMTP_PORT = 1025
UNLIMITED_RATE = "1000000/minute"


def create_dev_settings(database_url: str, **overrides: Any) -> Settings:
    """Build settings for `database_url`. Tests and benchmarks start from these too."""
    database_name = make_url(database_url).database
    values: dict[str, Any] = {
        "secret_key": "development-secret-key-that-protects-nothing",
        "content_directory": CONTENT_DIRECTORY,
        "media_directory": SERVER_DIRECTORY / "var" / "media",
        "editor_key": "development-editor-key-that-protects-nothing",
        "database_url": database_url,
        "redis_url": os.environ.get("REDIS_URL") or DEFAULT_REDIS_URL,
        # One prefix per database lets development, e2e and pytest share a Redis server.
        "redis_prefix": f"windway:{database_name}",
        "smtp_host": SMTP_HOST,
        "smtp_port": DEFAULT_SMTP_PORT,
        "smtp_security": "none",
        "smtp_username": None,
        "mail_from": "Windway <sign-in@example.com>",
        "guest_rate_per_client": UNLIMITED_RATE,
        "code_rate_per_client": UNLIMITED_RATE,
        "sign_in_rate_per_client": UNLIMITED_RATE,
        "code_rate_per_email": UNLIMITED_RATE,
    }
    return Settings(**(values | overrides))
