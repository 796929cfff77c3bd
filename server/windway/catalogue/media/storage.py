from pathlib import Path
from typing import Protocol
from uuid import uuid4


class MediaStorage(Protocol):
    """Immutable files by media key. Every method may block."""

    def has_file(self, key: str) -> bool: ...

    def find_file(self, key: str) -> Path | None:
        """Return a local path from which `key` can be served, or None if it is not stored."""

    def create_staging_path(self) -> Path:
        """Return an unused path at which to write a file for `store_file`."""

    def store_file(self, staging_path: Path, key: str) -> None:
        """Move a complete file into the storage, atomically."""


class DirectoryMediaStorage:
    """Files in one directory, which every worker of a deployment must share."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory
        # Inside `directory`, because a rename is atomic only within one file system.
        self._staging_directory = directory / "staging"

    def has_file(self, key: str) -> bool:
        return (self._directory / key).is_file()

    def find_file(self, key: str) -> Path | None:
        return self._directory / key if self.has_file(key) else None

    def create_staging_path(self) -> Path:
        self._staging_directory.mkdir(parents=True, exist_ok=True)
        return self._staging_directory / uuid4().hex

    def store_file(self, staging_path: Path, key: str) -> None:
        staging_path.replace(self._directory / key)
