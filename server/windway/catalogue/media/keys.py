"""Media keys: a file's SHA-256 digest and the extension of its verified format.

A key identifies content, so an unchanged file is uploaded once and a URL is cacheable forever.
"""

import hashlib
from pathlib import Path
from typing import Annotated

from pydantic import StringConstraints

VIDEO_EXTENSION = "mp4"

VideoKey = Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{64}\.mp4$")]
ThumbnailKey = Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{64}\.(jpg|png|webp)$")]

_MEDIA_TYPES = {"mp4": "video/mp4", "jpg": "image/jpeg", "png": "image/png", "webp": "image/webp"}


def compute_key(path: Path, extension: str) -> str:
    with path.open("rb") as file:
        return f"{hashlib.file_digest(file, 'sha256').hexdigest()}.{extension}"


def is_video_key(key: str) -> bool:
    return key.endswith(f".{VIDEO_EXTENSION}")


def get_media_type(key: str) -> str:
    return _MEDIA_TYPES[key.rpartition(".")[2]]
