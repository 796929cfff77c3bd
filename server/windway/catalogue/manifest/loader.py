"""Validation of a set of manifests as one publication."""

from collections.abc import Iterable
from dataclasses import dataclass
from pathlib import Path

from windway.catalogue.lessons import ManifestLesson
from windway.catalogue.manifest.entries import ManifestEntry, ValidEntry, read_entries
from windway.catalogue.manifest.problems import Location, Problem
from windway.catalogue.rules import find_violations
from windway.music.instruments import InstrumentTable

MANIFEST_SUFFIXES = (".yaml", ".yml")


@dataclass(frozen=True)
class Manifests:
    entries: list[ManifestEntry]
    problems: list[Problem]

    def list_valid_lessons(self) -> list[ManifestLesson]:
        return [entry.lesson for entry in self.entries if isinstance(entry, ValidEntry)]


def load_manifests(paths: Iterable[Path], instruments: InstrumentTable) -> Manifests:
    """Read and validate `paths`, each a manifest or a directory of manifests."""
    entries: list[ManifestEntry] = []
    problems: list[Problem] = []
    files_by_real_path: dict[Path, Path] = {}
    for path in paths:
        files = _list_manifests(path) if path.is_dir() else [path]
        if not files:
            problems.append(Problem(Location(path), "contains no .yaml or .yml file"))
        files_by_real_path |= {file.resolve(): file for file in files}

    for file in files_by_real_path.values():
        file_entries, file_problems = read_entries(file)
        entries += file_entries
        problems += file_problems

    for violation in find_violations([entry.lesson for entry in entries], instruments):
        message = violation.message
        if violation.conflict_index is not None:
            conflict = entries[violation.conflict_index].locate_field(violation.field)
            message += f" ({conflict.file}:{conflict.line})"
        problems.append(Problem(entries[violation.index].locate_field(violation.field), message))
    return Manifests(entries, problems)


def _list_manifests(directory: Path) -> list[Path]:
    """List manifests without hidden files, such as the `._name` files that macOS leaves."""
    return sorted(
        path
        for path in directory.iterdir()
        if path.suffix.lower() in MANIFEST_SUFFIXES and not path.name.startswith(".")
    )
