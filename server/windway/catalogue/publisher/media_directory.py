"""Resolution of a manifest's paths inside the editor's media directory."""

import os
from collections import defaultdict
from pathlib import Path, PurePosixPath, PureWindowsPath

from windway.catalogue.manifest.normalization import fold_text


class MediaPathError(Exception):
    """The message is a predicate: it completes a sentence that starts with the path."""


class MediaNotFoundError(MediaPathError):
    pass


class MediaDirectory:
    """Finds files regardless of letter case and of how, or whether, accents are written.

    A manifest written on macOS or Windows therefore resolves in the same way on Linux.
    """

    def __init__(self, root: Path) -> None:
        self._root = root.resolve()
        self._listings: dict[Path, dict[str, list[str]]] = {}

    def resolve_file(self, media_path: str) -> Path:
        """Return the real path of `media_path`, or raise MediaPathError."""
        parts = PurePosixPath(media_path).parts
        if PureWindowsPath(media_path).anchor or ".." in parts:
            raise MediaPathError("is outside the media directory; use a relative path without `..`")
        path = self._root
        for part in parts:
            path = self._find_child(path, part)
            if not path.exists():
                raise MediaPathError("is a broken symbolic link")
            path = path.resolve()
            if not path.is_relative_to(self._root):
                raise MediaPathError("is a symbolic link to a file outside the media directory")
        if not path.is_file():
            raise MediaPathError("is not a regular file")
        return path

    def _find_child(self, directory: Path, name: str) -> Path:
        candidates = self._list_directory(directory).get(fold_text(name), [])
        if not candidates:
            raise MediaNotFoundError(f"does not exist in {self._root}")
        if name in candidates:
            return directory / name
        if len(candidates) > 1:
            raise MediaPathError(f"is ambiguous: it matches {' and '.join(sorted(candidates))}")
        return directory / candidates[0]

    def _list_directory(self, directory: Path) -> dict[str, list[str]]:
        if directory not in self._listings:
            names_by_folded_name = defaultdict(list)
            for child in directory.iterdir() if directory.is_dir() else ():
                # File names are read as UTF-8, whatever the locale.
                utf8_name = os.fsencode(child.name).decode(errors="replace")
                names_by_folded_name[fold_text(utf8_name)].append(child.name)
            self._listings[directory] = names_by_folded_name
        return self._listings[directory]
