"""`windway publish`. It runs on the editor's computer and needs no database settings."""

import os
from collections.abc import Iterable
from contextlib import closing
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import typer
from pydantic import HttpUrl, ValidationError
from rich.console import Console
from rich.progress import (
    DownloadColumn,
    MofNCompleteColumn,
    Progress,
    ProgressColumn,
    TransferSpeedColumn,
)

from windway.catalogue.manifest.loader import load_manifests
from windway.catalogue.manifest.problems import ManifestError
from windway.catalogue.publisher import report
from windway.catalogue.publisher.client import PublishingClient, PublishingError
from windway.catalogue.publisher.media_directory import MediaDirectory
from windway.catalogue.publisher.preparation import LocalFile, PreparedLesson, prepare_lessons
from windway.catalogue.schemas import Publication
from windway.command_support import exit_with_error
from windway.music.instruments import load_instruments
from windway.settings import DEFAULT_CONTENT_DIRECTORY


def publish_manifests(
    manifests: Annotated[list[Path], typer.Argument(help="YAML files, or directories of them.")],
    media: Annotated[
        Path,
        typer.Option(exists=True, file_okay=False, help="Root of videoPath and thumbPath."),
    ],
    server: Annotated[str | None, typer.Option(help="Base URL of the API.")] = None,
    dry_run: Annotated[
        bool, typer.Option("--dry-run", help="Validate and, with --server, list the changes.")
    ] = False,
    allow_withdrawals: Annotated[
        bool, typer.Option("--withdraw", help="Withdraw lessons that the manifests omit.")
    ] = False,
) -> None:
    """Replace the lessons of each instrument in the manifests. The key is in EDITOR_KEY."""
    if server is None and not dry_run:
        exit_with_error("--server is required, unless --dry-run is given.")
    client = _create_client(server) if server is not None else None
    with TemporaryDirectory() as thumbnail_directory:
        lessons = _validate_manifests(manifests, media, Path(thumbnail_directory))
        if client is None:
            _print_lines(report.describe_lessons(lessons))
            typer.echo("Dry run: nothing was published. Add --server to list the changes.")
            return
        with closing(client):
            try:
                _publish_lessons(client, lessons, dry_run, allow_withdrawals)
            except PublishingError as error:
                exit_with_error("\n".join(report.describe_refusal(error, lessons)))


def _create_client(server_url: str) -> PublishingClient:
    editor_key = os.environ.get("EDITOR_KEY", "").strip()
    if not (editor_key and editor_key.isascii() and editor_key.isprintable()):
        exit_with_error("Set the environment variable EDITOR_KEY to the server's editor key.")
    try:
        return PublishingClient(str(HttpUrl(server_url)), editor_key)
    except ValidationError:
        exit_with_error(f"--server {server_url!r} is not a URL such as https://api.example.com.")


def _validate_manifests(
    paths: list[Path], media_directory: Path, thumbnail_directory: Path
) -> list[PreparedLesson]:
    content_directory = os.environ.get("CONTENT_DIRECTORY") or DEFAULT_CONTENT_DIRECTORY
    manifests = load_manifests(paths, load_instruments(Path(content_directory)))
    try:
        with _create_progress(MofNCompleteColumn()) as progress:
            task = progress.add_task("Checking media", total=len(manifests.entries))
            lessons = prepare_lessons(
                manifests,
                MediaDirectory(media_directory),
                thumbnail_directory,
                on_lesson_checked=lambda: progress.advance(task),
            )
    except ManifestError as error:
        problem_count = report.format_count(len(error.problems), "problem")
        exit_with_error(f"{error}\n{problem_count}; nothing was published.")
    _print_lines(report.describe_validation(lessons))
    return lessons


def _publish_lessons(
    client: PublishingClient,
    lessons: list[PreparedLesson],
    is_dry_run: bool,
    allow_withdrawals: bool,
) -> None:
    publication = Publication(
        lessons=[lesson.to_published_lesson() for lesson in lessons],
        allow_withdrawals=allow_withdrawals,
    )
    plan = client.plan_publication(publication)
    files = {file.info.key: file for item in lessons for file in (item.video, item.thumbnail)}
    uploads = [files[key] for key in plan.missing_media_keys]
    _print_lines(report.describe_changes(plan.changes))
    typer.echo(report.describe_uploads(uploads, len(files)))
    if plan.changes.withdrawn_ids and not allow_withdrawals:
        withdrawn_count = report.format_count(len(plan.changes.withdrawn_ids), "published lesson")
        exit_with_error(
            f"The manifests omit {withdrawn_count}; nothing was published. "
            "List every lesson of each instrument, or pass --withdraw."
        )
    if is_dry_run:
        typer.echo("Dry run: nothing was published.")
        return
    _upload_files(client, uploads)
    typer.echo(f"Published: {report.summarize_changes(client.publish_catalogue(publication))}.")


def _upload_files(client: PublishingClient, uploads: list[LocalFile]) -> None:
    with _create_progress(DownloadColumn(binary_units=True), TransferSpeedColumn()) as progress:
        for number, upload in enumerate(uploads, start=1):
            label = f"Uploading {number} of {len(uploads)}"
            task = progress.add_task(label, total=upload.info.size_bytes)
            try:
                with progress.open(upload.path, "rb", task_id=task) as file:
                    client.upload_file(upload.info.key, file)
            except (PublishingError, OSError) as error:
                raise PublishingError(
                    f"{upload.path}: {error}\nNothing was published. "
                    "Run the command again to continue with the remaining files."
                ) from error
            progress.remove_task(task)
            progress.console.out(f"{label}: {upload.path.name} done", highlight=False)


def _create_progress(*columns: ProgressColumn) -> Progress:
    console = Console(stderr=True)
    return Progress(
        *Progress.get_default_columns(),
        *columns,
        console=console,
        transient=True,
        disable=not console.is_terminal,
    )


def _print_lines(lines: Iterable[str]) -> None:
    for line in lines:
        typer.echo(line)
