"""`python -m dev`: prepare the database, then run the API, the worker and an SMTP inbox."""

import asyncio
import logging.config
import os
import socket
from contextlib import suppress
from typing import Annotated

import anyio
import typer
import uvicorn
from fastapi import FastAPI
from pydantic import ValidationError
from redis import RedisError
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError, DBAPIError

from dev.app import create_dev_app, create_dev_services
from dev.inbox import Inbox, InboxMessage
from dev.seeding import seed_catalogue
from dev.settings import DEFAULT_DATABASE_URL, DEFAULT_SMTP_PORT, SMTP_HOST, create_dev_settings
from dev.storage import prepare_database, prepare_redis
from windway.catalogue.manifest.problems import ManifestError
from windway.command_support import describe_invalid_settings, exit_with_error
from windway.logs import LOG_CONFIG
from windway.settings import MAX_PORT, Settings
from windway.worker import run_worker

SHUTDOWN_TIMEOUT_SEC = 2


def run_dev_server(
    port: Annotated[int, typer.Option(envvar="API_PORT", min=1, max=MAX_PORT)] = 8000,
    smtp_port: Annotated[
        int, typer.Option(envvar="SMTP_PORT", min=1, max=MAX_PORT)
    ] = DEFAULT_SMTP_PORT,
    host: str = "0.0.0.0",
    reset: Annotated[bool, typer.Option("--reset", help="Drop the database first.")] = False,
) -> None:
    """Run the development server on the database of DATABASE_URL."""
    settings = load_dev_settings(smtp_port)
    api_socket = open_listener(host, port, "API_PORT")
    smtp_socket = open_listener(SMTP_HOST, smtp_port, "SMTP_PORT")
    prepare_storage(settings, should_reset=reset)

    logging.config.dictConfig(LOG_CONFIG)
    logging.getLogger().setLevel(logging.WARNING)
    app = create_dev_app(settings, create_dev_services(settings))
    try:
        seed_catalogue(app.state.context)
    except ManifestError as error:
        exit_with_error(f"The lesson manifests are invalid:\n{error}")
    typer.echo(f"Windway API listening on http://{host}:{port}")
    with suppress(KeyboardInterrupt):
        asyncio.run(run_services(app, api_socket, smtp_socket))


async def run_services(app: FastAPI, api_socket: socket.socket, smtp_socket: socket.socket) -> None:
    """Run everything in this one process, until uvicorn receives SIGINT or SIGTERM."""
    app.state.inbox = Inbox(on_message=print_code)
    config = uvicorn.Config(app, log_config=None, timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SEC)
    async with await app.state.inbox.start_server(smtp_socket), anyio.create_task_group() as tasks:
        tasks.start_soon(run_worker, app.state.context)
        await uvicorn.Server(config).serve([api_socket])
        tasks.cancel_scope.cancel()


def print_code(message: InboxMessage) -> None:
    typer.echo(f"Sign-in code for {message.email}: {message.code}")


def load_dev_settings(smtp_port: int) -> Settings:
    database_url = os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
    try:
        return create_dev_settings(database_url, smtp_port=smtp_port)
    except ValidationError as error:
        exit_with_error(describe_invalid_settings(error))
    except (ArgumentError, ValueError):
        exit_with_error(f"DATABASE_URL is not a URL such as {DEFAULT_DATABASE_URL}.")


def open_listener(host: str, port: int, setting_name: str) -> socket.socket:
    try:
        listener = socket.create_server((host, port))
    except OSError as error:
        reason = os.strerror(error.errno) if error.errno else error
        exit_with_error(f"Cannot listen on {host}:{port} ({reason}); change {setting_name}.")
    # Accepted connections inherit this; without it each response waits for a delayed ACK.
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    return listener


def prepare_storage(settings: Settings, *, should_reset: bool) -> None:
    try:
        prepare_redis(settings, should_reset=should_reset)
    except RedisError as error:
        exit_with_error(f"Cannot use Redis ({error}); start it or set REDIS_URL.")
    try:
        prepare_database(settings.database_url, should_reset=should_reset)
    except DBAPIError as error:
        address = make_url(settings.database_url).render_as_string(hide_password=True)
        exit_with_error(
            f"Cannot use MySQL at {address} {error.orig}; start it or set DATABASE_URL."
        )


if __name__ == "__main__":
    typer.run(run_dev_server)
