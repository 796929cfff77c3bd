from dataclasses import dataclass, replace
from pathlib import Path
from typing import Self


@dataclass(frozen=True)
class Location:
    """A position in a manifest, as precise as is known."""

    file: Path
    line: int | None = None
    lesson: str | None = None
    field: str | None = None

    def with_field(self, name: str, line: int | None = None) -> Self:
        """Return the location of `name` inside this lesson or field."""
        field = f"{self.field}.{name}" if self.field else name
        return replace(self, field=field, line=line or self.line)

    def __str__(self) -> str:
        position = f"{self.file}:{self.line}" if self.line else str(self.file)
        lesson = f"lesson {self.lesson}" if self.lesson else None
        return ": ".join(part for part in (position, lesson, self.field) if part)


@dataclass(frozen=True)
class Problem:
    location: Location
    message: str

    def __str__(self) -> str:
        return f"{self.location}: {self.message}"


class ManifestError(Exception):
    """Every problem found in a set of manifests, in file and line order."""

    def __init__(self, problems: list[Problem]) -> None:
        self.problems = sorted(
            problems, key=lambda problem: (problem.location.file, problem.location.line or 0)
        )
        super().__init__("\n".join(str(problem) for problem in self.problems))
