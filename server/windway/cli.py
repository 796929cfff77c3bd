"""The `windway` command."""

import asyncio
import json
import logging.config
from pathlib import Path
from typing import Annotated

import typer
import uvicorn

from windway.app import create_api
from windway.catalogue.commands import publish_manifests
from windway.command_support import exit_with_error, load_settings, open_context
from windway.entitlements.commands import grant_premium, revoke_premium
from windway.live.router import MAX_MESSAGE_BYTES
from windway.logs import LOG_CONFIG
from windway.migrations import upgrade_database
from windway.worker import run_worker

# At uvicorn's default of 5 s, a busy machine kills each worker while it is still importing.
WORKER_HEALTH_TIMEOUT_SEC = 60
# Longer than a proxy's usual 60 s, so the proxy never reuses a connection that is being closed.
KEEP_ALIVE_TIMEOUT_SEC = 75

app = typer.Typer(
    help="Run and administer the Windway server. Settings come from environment variables.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
app.command("publish")(publish_manifests)
app.command("grant")(grant_premium)
app.command("revoke")(revoke_premium)


@app.command("migrate")
def migrate_database() -> None:
    """Bring the database of DATABASE_URL up to the current schema."""
    with open_context() as context:
        upgrade_database(context.settings.database_url)
    typer.echo("The database schema is up to date.")


@app.command("serve")
def serve_api(
    host: str = "127.0.0.1",
    port: int = 8000,
    workers: Annotated[int, typer.Option(min=1, help="Number of processes.")] = 1,
) -> None:
    """Serve the HTTP API."""
    load_settings()
    uvicorn.run(
        "windway.app:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_config=LOG_CONFIG,
        ws_max_size=MAX_MESSAGE_BYTES,
        timeout_worker_healthcheck=WORKER_HEALTH_TIMEOUT_SEC,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SEC,
    )


@app.command("worker")
def start_worker() -> None:
    """Run the background jobs: sign-in mail, Apple revocations and the hourly purge."""
    logging.config.dictConfig(LOG_CONFIG)
    with open_context() as context:
        asyncio.run(run_worker(context))


@app.command("openapi")
def write_openapi(
    path: Annotated[Path, typer.Argument()] = Path("openapi.json"),
    check: Annotated[bool, typer.Option("--check", help="Fail if the file is stale.")] = False,
) -> None:
    """Write the OpenAPI document of the production routes."""
    document = json.dumps(create_api().openapi(), indent=2, ensure_ascii=False) + "\n"
    if not check:
        path.write_text(document, encoding="utf-8")
    elif not path.exists() or path.read_text(encoding="utf-8") != document:
        exit_with_error(f"{path} is stale; run `windway openapi`.")
