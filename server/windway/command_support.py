"""What the sub-commands of `windway` share."""

from collections.abc import Iterator
from contextlib import closing, contextmanager
from typing import NoReturn

import typer
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from windway.context import Context, create_context
from windway.services import create_services
from windway.settings import Settings


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)


def load_settings() -> Settings:
    """Read the environment, or exit with one line for each missing or invalid setting."""
    try:
        return Settings()
    except ValidationError as error:
        exit_with_error(describe_invalid_settings(error))


def describe_invalid_settings(error: ValidationError) -> str:
    return "\n".join(
        f"{str(item['loc'][0]).upper() if item['loc'] else 'Settings'}: {item['msg']}"
        for item in error.errors()
    )


@contextmanager
def open_context() -> Iterator[Context]:
    settings = load_settings()
    with closing(create_context(settings, create_services(settings))) as context:
        try:
            yield context
        except OperationalError as error:
            exit_with_error(f"MySQL failed: {error.orig}. Check DATABASE_URL.")
