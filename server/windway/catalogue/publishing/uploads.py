"""Verification and storage of uploaded media."""

import os
from collections.abc import Callable, Mapping
from pathlib import Path

import aiofiles
from fastapi import UploadFile
from fastapi.concurrency import run_in_threadpool
from sqlalchemy.dialects.mysql import insert

from windway.catalogue.media.limits import MEBIBYTE
from windway.catalogue.media.probe import InvalidMediaError, MediaInfo
from windway.catalogue.models import MediaFile
from windway.context import Context
from windway.errors import InvalidRequestError

Probe = Callable[[Path], MediaInfo]


async def store_upload(context: Context, key: str, upload: UploadFile, probe: Probe) -> None:
    """Store `upload` as `key` if `probe` accepts it and computes the same key."""
    staging_path = await run_in_threadpool(context.services.media_storage.create_staging_path)
    try:
        async with aiofiles.open(staging_path, "wb") as file:
            while chunk := await upload.read(MEBIBYTE):
                await file.write(chunk)
            # A stored key is never uploaded again, so the content must survive a power failure.
            await file.flush()
            await run_in_threadpool(os.fsync, file.fileno())
        await run_in_threadpool(_store_staged_file, context, key, staging_path, probe)
    finally:
        staging_path.unlink(missing_ok=True)


def record_media(context: Context, durations_sec_by_key: Mapping[str, int | None]) -> None:
    """Make stored files available to publications. A thumbnail's duration is None."""
    rows = [
        {"media_key": key, "duration_sec": duration_sec}
        for key, duration_sec in durations_sec_by_key.items()
    ]
    statement = insert(MediaFile)
    with context.database.begin() as session:
        session.connection().execute(
            statement.on_duplicate_key_update(duration_sec=statement.inserted.duration_sec), rows
        )


def _store_staged_file(context: Context, key: str, staging_path: Path, probe: Probe) -> None:
    try:
        info = probe(staging_path)
    except InvalidMediaError as error:
        raise InvalidRequestError(f"The file {error}.") from error
    if info.key != key:
        raise InvalidRequestError(
            f"The file's key is {info.key}, not {key}; it changed before or during the upload."
        )
    context.services.media_storage.store_file(staging_path, key)
    record_media(context, {key: info.duration_sec})
