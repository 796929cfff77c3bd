import unicodedata

import pytest

from tests.catalogue.factories import create_lesson, write_manifest
from windway.catalogue.manifest.document import MAX_MANIFEST_BYTES
from windway.catalogue.manifest.loader import load_manifests

MANIFEST = """\
lessons:
  - id: flute-bourree
    instrument: flute
    title: Bourrée
    level: beginner
    category: repertoire
    order: 1
    videoPath: flute/bourree.mp4
    description: A dance in two.
    practiceSteps:
      - Clap it.
      - Sing it.
      - Play it.
    exercise:
      kind: longTone
      note: Bb4
      durationSec: 8
      dynamic: mf
"""


@pytest.fixture
def load_content(tmp_path, instruments):
    def load_manifest_content(content):
        path = tmp_path / "flute.yaml"
        path.write_bytes(content.encode() if isinstance(content, str) else content)
        return load_manifests([path], instruments)

    return load_manifest_content


def get_lesson(manifests):
    assert manifests.problems == []
    return manifests.entries[0].lesson


def list_positions(manifests):
    return [(item.location.line, item.location.field) for item in manifests.problems]


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(MANIFEST.replace("\n", "\r\n"), id="crlf"),
        pytest.param(MANIFEST.encode("utf-8-sig"), id="utf-8 bom"),
        pytest.param(MANIFEST.encode("utf-16"), id="utf-16 bom"),
        pytest.param(unicodedata.normalize("NFD", MANIFEST), id="decomposed accents"),
        pytest.param(MANIFEST.replace(" ", "\u00a0"), id="no-break spaces"),
        pytest.param(MANIFEST.replace("\n", "  \n"), id="trailing spaces"),
    ],
)
def test_file_encoding_makes_no_difference(load_content, content):
    assert get_lesson(load_content(content)) == get_lesson(load_content(MANIFEST))


@pytest.mark.parametrize(
    ("original", "replacement"),
    [
        ("lessons:", "Lessons:"),
        ("videoPath", "Video Path"),
        ("practiceSteps", "practice_steps"),
        ("flute-bourree", "Flute Bourrée"),
        ("instrument: flute", "instrument: Flûte"),
        ("beginner", '" BEGINNER "'),
        ("order: 1", 'order: "01"'),
        ("order: 1", "order: 1  # the first lesson"),
        ("flute/bourree.mp4", r"flute\bourree.mp4"),
        ("title: Bourrée", "title: “Bourrée”"),
        ("A dance in two.", ">\n      A dance\n      in\u00a0two."),
        ("longTone", "Long tone"),
        ("Bb4", "B♭4"),
        ("Bb4", "BB4"),
        ("Bb4", "b flat 4"),
        ("mf", "MF"),
    ],
)
def test_spelling_makes_no_difference(load_content, original, replacement):
    variant = load_content(MANIFEST.replace(original, replacement))

    assert get_lesson(variant) == get_lesson(load_content(MANIFEST))


@pytest.mark.parametrize("title", ["1812", "No", "3.10", "2024-01-01", "6:8", "F# major"])
def test_title_stays_text(load_content, title):
    assert get_lesson(load_content(MANIFEST.replace("Bourrée", title))).title == title


@pytest.mark.parametrize(
    ("original", "replacement", "line", "field", "expected_text"),
    [
        ("order: 1", "order: 1\n    Order: 2", 8, "order", "first set on line 7"),
        ("order: 1", "order: 1.5", 7, "order", "'1.5'"),
        ("order: 1", "order: 1\n    free: true", 8, "free", "derived"),
        ("order: 1", "order: 1\n    thumbPat: a.jpg", 8, "thumbPat", "did you mean thumbPath"),
        ("beginner", "easy", 5, "level", "'easy'"),
        ("    title: Bourrée\n", "", 2, "title", "is required"),
        ("Bourrée", "Study #3", 4, "title", "comment"),
        ("Bourrée", "x" * 121, 4, "title", "120 characters"),
        ("Bourrée", '"a\\0b"', 4, "title", "control characters"),
        ("Sing it.", "Then: sing it.", 12, "practiceSteps", "double quotes"),
        ("      - Sing it.\n", "", 11, "practiceSteps", "3 items"),
        ("Bb4", "H4", 16, "exercise.note", "such as Bb3"),
        ("Bb4", "C3", 15, "exercise", "B3 to D7"),
        ("durationSec: 8", "durationSec: 31", 17, "exercise.durationSec", "30"),
        ("dynamic: mf", "dynamic: mf\n      tempo: 80", 19, "exercise.tempo", "does not apply"),
        ("longTone", "arpeggio", 15, "exercise", "scale or longTone"),
    ],
)
def test_problem_names_line_lesson_and_field(
    load_content, tmp_path, original, replacement, line, field, expected_text
):
    (problem,) = load_content(MANIFEST.replace(original, replacement)).problems

    position = f"{tmp_path / 'flute.yaml'}:{line}: lesson flute-bourree: {field}: "
    assert str(problem).startswith(position)
    assert expected_text in problem.message


@pytest.mark.parametrize(
    ("content", "line", "expected_text"),
    [
        (MANIFEST.replace("    level", "\tlevel"), 5, "not tabs"),
        (MANIFEST.replace("Bourrée", "Bach: Bourrée"), 4, "colon"),
        (MANIFEST.replace("Bourrée", "“Bach: Bourrée”"), 4, "straight quotes"),
        (MANIFEST.replace("flute/bourree.mp4", '"flute\\study.mp4"'), 8, "with /"),
        (MANIFEST.replace("Clap", "Cl\x07ap"), 11, "U+0007"),
        (MANIFEST.encode("cp1252"), 4, "UTF-8"),
        (f"```yaml\n{MANIFEST}```", 1, "code fence"),
        ("", None, "`lessons:`"),
        ("lessons: []", None, "`lessons:`"),
        ("- id: flute-bourree", None, "`lessons:`"),
    ],
    ids=lambda value: str(value)[-20:],
)
def test_unreadable_file_names_the_cause(load_content, content, line, expected_text):
    (problem,) = load_content(content).problems

    assert problem.location.line == line
    assert expected_text in problem.message


def test_oversized_manifest_is_refused(load_content):
    (problem,) = load_content(b"#" * (MAX_MANIFEST_BYTES + 1)).problems

    assert "limit of 10 MiB" in problem.message


def test_every_problem_of_a_lesson_is_listed(load_content):
    content = MANIFEST.replace("beginner", "easy").replace("order: 1", "order: 0")

    assert list_positions(load_content(content)) == [(5, "level"), (7, "order")]


@pytest.mark.parametrize("titles", [("", "Valid"), ("Valid", "")])
def test_lesson_with_an_invalid_field_gets_the_other_checks(tmp_path, instruments, titles):
    exercise = {"kind": "longTone", "note": "C2", "durationSec": 8, "dynamic": "mf"}
    lessons = [create_lesson(title=titles[0]), create_lesson(title=titles[1], exercise=exercise)]
    path = write_manifest(tmp_path / "lessons.yaml", lessons)

    problems = load_manifests([path], instruments).problems

    assert [problem.location.field for problem in problems] == ["title", "id", "order", "exercise"]


def test_invalid_values_are_not_reported_as_duplicates(tmp_path, instruments):
    path = write_manifest(tmp_path / "lessons.yaml", [create_lesson(0, id="!") for _ in range(2)])

    problems = load_manifests([path], instruments).problems

    assert [problem.location.field for problem in problems] == ["id", "order", "id", "order"]


def test_duplicate_id_across_files_names_both_files(tmp_path, instruments):
    write_manifest(tmp_path / "a.yaml", [create_lesson(1, id="shared")])
    write_manifest(tmp_path / "b.YML", [create_lesson(2, id="Shared")])

    (problem,) = load_manifests([tmp_path], instruments).problems

    assert (problem.location.file.name, problem.location.field) == ("b.YML", "id")
    assert "a.yaml:2" in problem.message


def test_order_is_unique_within_instrument_and_level(tmp_path, instruments):
    lessons = [
        create_lesson(1),
        create_lesson(1, instrument="horn"),
        create_lesson(1, id="other-level", level="advanced"),
        create_lesson(1, id="other-category", category="technique"),
    ]
    path = write_manifest(tmp_path / "lessons.yaml", lessons)

    (problem,) = load_manifests([path], instruments).problems

    assert (problem.location.lesson, problem.location.field) == ("other-category", "order")


def test_file_given_twice_is_read_once(tmp_path, instruments):
    path = write_manifest(tmp_path / "trumpet.yaml", [create_lesson()])

    assert len(load_manifests([tmp_path, path], instruments).entries) == 1


@pytest.mark.parametrize("name", ["missing.yaml", "."])
def test_path_without_a_manifest_is_a_problem(tmp_path, instruments, name):
    (problem,) = load_manifests([tmp_path / name], instruments).problems

    assert problem.location.file == tmp_path / name
