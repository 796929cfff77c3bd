"""The committed curriculum in content/lessons."""

from collections import Counter
from itertools import product
from typing import get_args

import pytest

from dev.settings import CONTENT_DIRECTORY
from windway.catalogue.lessons import Category
from windway.catalogue.manifest.loader import load_manifests
from windway.catalogue.rules import derive_free_ids
from windway.music.types import Instrument, Level


@pytest.fixture(scope="module")
def manifests(instruments):
    return load_manifests([CONTENT_DIRECTORY / "lessons"], instruments)


@pytest.fixture(scope="module")
def lessons(manifests):
    return [entry.lesson for entry in manifests.entries]


def test_fields_ids_orders_and_presets_are_valid(manifests):
    assert [str(problem) for problem in manifests.problems] == []


def test_there_are_630_lessons(lessons):
    assert len(lessons) == 630


def test_each_instrument_level_and_category_has_seven_lessons(lessons):
    groups = product(get_args(Instrument), get_args(Level), get_args(Category))

    counts = Counter((lesson.instrument, lesson.level, lesson.category) for lesson in lessons)

    assert counts == dict.fromkeys(groups, 7)


def test_orders_run_from_1_to_21(lessons):
    assert Counter(lesson.order for lesson in lessons) == dict.fromkeys(range(1, 22), 30)


def test_each_level_starts_with_fundamentals(lessons):
    assert {lesson.category for lesson in lessons if lesson.order == 1} == {"fundamentals"}


def test_titles_are_unique_per_instrument(lessons):
    counts = Counter((lesson.instrument, lesson.title.casefold()) for lesson in lessons)

    assert [title for title, count in counts.items() if count > 1] == []


def test_no_description_is_repeated(lessons):
    counts = Counter(lesson.description for lesson in lessons)

    assert [description for description, count in counts.items() if count > 1] == []


def test_id_and_media_paths_share_one_slug(lessons):
    for lesson in lessons:
        stem = lesson.id.replace(f"{lesson.instrument}-", f"{lesson.instrument}/", 1)
        assert (lesson.video_path, lesson.thumb_path) == (f"{stem}.mp4", f"{stem}.jpg")


def test_nine_lessons_per_instrument_are_free(lessons):
    free_ids = derive_free_ids(lessons)

    counts = Counter(lesson.instrument for lesson in lessons if lesson.id in free_ids)

    assert counts == dict.fromkeys(get_args(Instrument), 9)
