"""Conversion of one manifest file into validated lessons."""

from dataclasses import dataclass, replace
from pathlib import Path

from pydantic import ValidationError
from pydantic_core import ErrorDetails
from yaml import MappingNode, Node, ScalarNode, SequenceNode

from windway.catalogue.lessons import MAX_LESSON_COUNT, ManifestLesson, PartialLesson
from windway.catalogue.manifest.document import ManifestDocument, get_line
from windway.catalogue.manifest.normalization import (
    EXERCISE_NORMALIZERS,
    LESSON_NORMALIZERS,
    Normalizer,
    fold_keyword,
    normalize_id,
    normalize_text,
)
from windway.catalogue.manifest.problems import Location, ManifestError, Problem

_LESSON_FIELDS = (*LESSON_NORMALIZERS, "practiceSteps", "exercise")
_MAX_QUOTED_LENGTH = 60
_PATTERN_MESSAGES = {
    "id": "use only letters, digits and hyphens",
    "exercise.note": "expected a note name with its octave, such as Bb3 or F#4",
}


@dataclass(frozen=True)
class EntryPosition:
    """The location of a lesson and of its fields in the manifest."""

    location: Location
    field_lines: dict[str, int]

    def locate_field(self, name: str) -> Location:
        return self.location.with_field(name, self.field_lines.get(name))


@dataclass(frozen=True)
class ValidEntry(EntryPosition):
    lesson: ManifestLesson


@dataclass(frozen=True)
class InvalidEntry(EntryPosition):
    lesson: PartialLesson


ManifestEntry = ValidEntry | InvalidEntry


def read_entries(path: Path) -> tuple[list[ManifestEntry], list[Problem]]:
    """Return the lessons in `path`, and the problems of their own fields."""
    try:
        document = ManifestDocument(path)
    except ManifestError as error:
        return [], error.problems
    entries = [
        _read_entry(document, node, Location(path, get_line(node), _label_lesson(node, index)))
        for index, node in enumerate(_read_lesson_nodes(document, Location(path)))
    ]
    return [entry for entry in entries if entry], document.problems


def _read_lesson_nodes(document: ManifestDocument, location: Location) -> list[Node]:
    lessons = None
    if isinstance(document.root, MappingNode):
        lessons = document.read_mapping(document.root, ["lessons"], location).get("lessons")
    if not isinstance(lessons, SequenceNode) or not lessons.value:
        document.add_problem(location, "expected `lessons:` followed by a list of lessons")
        return []
    if len(lessons.value) > MAX_LESSON_COUNT:
        document.add_problem(location, f"has more than the limit of {MAX_LESSON_COUNT} lessons")
        return []
    return list(lessons.value)


def _label_lesson(node: Node, index: int) -> str:
    """Return the lesson's id, or its position in the file if it has none."""
    pairs = node.value if isinstance(node, MappingNode) else []
    for key, value in pairs:
        is_scalar_pair = isinstance(key, ScalarNode) and isinstance(value, ScalarNode)
        if is_scalar_pair and fold_keyword(key.value) == "id" and value.value:
            return normalize_id(value.value)[:_MAX_QUOTED_LENGTH]
    return f"#{index + 1}"


def _read_entry(document: ManifestDocument, node: Node, location: Location) -> ManifestEntry | None:
    first_problem_index = len(document.problems)
    nodes = document.read_mapping(node, _LESSON_FIELDS, location)
    if not isinstance(node, MappingNode):
        return None
    field_lines = {name: get_line(value) for name, value in nodes.items()}
    fields = _read_scalars(document, nodes, LESSON_NORMALIZERS, location)
    if steps := nodes.get("practiceSteps"):
        steps_location = location.with_field("practiceSteps", get_line(steps))
        fields["practiceSteps"] = _read_steps(document, steps, steps_location)
    if exercise := nodes.get("exercise"):
        exercise_location = location.with_field("exercise", get_line(exercise))
        exercise_nodes = document.read_mapping(exercise, EXERCISE_NORMALIZERS, exercise_location)
        field_lines |= {f"exercise.{name}": get_line(n) for name, n in exercise_nodes.items()}
        fields["exercise"] = _read_scalars(
            document, exercise_nodes, EXERCISE_NORMALIZERS, exercise_location
        )

    try:
        return ValidEntry(location, field_lines, ManifestLesson.model_validate(fields))
    except ValidationError as error:
        reported_fields = {p.location.field for p in document.problems[first_problem_index:]}
        for details in error.errors():
            field = _get_field_name(details)
            if field not in reported_fields:
                line = field_lines.get(field) or field_lines.get(str(details["loc"][0]))
                message = _describe_error(field, details)
                document.add_problem(location.with_field(field, line), message)
        invalid_names = {details["loc"][0] for details in error.errors()}
        valid_fields = {name: value for name, value in fields.items() if name not in invalid_names}
        return InvalidEntry(location, field_lines, PartialLesson.model_validate(valid_fields))


def _read_scalars(
    document: ManifestDocument,
    nodes: dict[str, Node],
    normalizers: dict[str, Normalizer],
    location: Location,
) -> dict[str, object]:
    return {
        name: normalizers[name](
            document.read_scalar(node, location.with_field(name, get_line(node)))
        )
        for name, node in nodes.items()
        if name in normalizers
    }


def _read_steps(document: ManifestDocument, node: Node, location: Location) -> list[str]:
    if not isinstance(node, SequenceNode):
        document.add_problem(location, "expected a list, with `- ` before each step")
        return []
    return [
        normalize_text(document.read_scalar(step, replace(location, line=get_line(step))))
        for step in node.value
    ]


def _get_field_name(details: ErrorDetails) -> str:
    """Return the manifest's name for a pydantic location, without union tags and indexes."""
    match details["loc"]:
        case ("exercise", _, name):
            return f"exercise.{name}"
        case location:
            return str(location[0])


def _describe_error(field: str, details: ErrorDetails) -> str:
    match details["type"]:
        case "missing":
            return "is required"
        case "extra_forbidden":
            return f"does not apply to a {details['loc'][1]} exercise"
        case "union_tag_invalid" | "union_tag_not_found":
            return "kind must be scale or longTone"
        case "string_pattern_mismatch":
            message = _PATTERN_MESSAGES.get(field, "must not contain control characters")
        case _:
            message = details["msg"].removeprefix("Value error, ")
    value = details["input"]
    is_quotable = isinstance(value, str | int) and len(str(value)) <= _MAX_QUOTED_LENGTH
    return f"{message} (found {value!r})" if is_quotable else message
