"""A lesson at each stage: in a manifest, as published, and as the app receives it."""

from typing import Annotated, Literal

from pydantic import Field

from windway.catalogue.media.keys import ThumbnailKey, VideoKey
from windway.music.exercises import ExercisePreset
from windway.music.types import Instrument, Level
from windway.schemas import ApiModel

MAX_LESSON_COUNT = 10_000
MAX_ID_LENGTH = 128
PRACTICE_STEP_COUNT = 3

_PRINTABLE_PATTERN = r"^[^\x00-\x1f\x7f]*$"

Category = Literal["fundamentals", "technique", "repertoire"]
LessonId = Annotated[str, Field(max_length=MAX_ID_LENGTH, pattern=r"^[a-z0-9]+(-[a-z0-9]+)*$")]
PrintableText = Annotated[str, Field(min_length=1, pattern=_PRINTABLE_PATTERN)]
MediaPath = Annotated[PrintableText, Field(max_length=255)]


class LessonContent(ApiModel):
    """The fields that the content editor writes and players receive unchanged."""

    id: LessonId
    instrument: Instrument
    title: PrintableText = Field(max_length=120)
    level: Level
    category: Category
    order: int = Field(ge=1, le=100_000, description="Position within the instrument and level.")
    video_path: MediaPath = Field(description="The editor's file name. It is not a URL.")
    description: PrintableText = Field(max_length=2000)
    practice_steps: list[Annotated[PrintableText, Field(max_length=300)]] = Field(
        min_length=PRACTICE_STEP_COUNT, max_length=PRACTICE_STEP_COUNT
    )


class AuthoredLesson(LessonContent):
    exercise: ExercisePreset | None = None


class ManifestLesson(AuthoredLesson):
    thumb_path: MediaPath | None = None

    def attach_media(self, video_key: str, thumbnail_key: str) -> "PublishedLesson":
        return PublishedLesson(
            **self.model_dump(exclude={"thumb_path"}),
            video_key=video_key,
            thumbnail_key=thumbnail_key,
        )


class PartialLesson(ApiModel):
    """The checkable fields of an invalid ManifestLesson. A missing or invalid one is None."""

    id: str | None = None
    instrument: Instrument | None = None
    level: Level | None = None
    order: int | None = None
    video_path: str | None = None
    thumb_path: str | None = None
    exercise: ExercisePreset | None = None


class PublishedLesson(AuthoredLesson):
    video_key: VideoKey
    thumbnail_key: ThumbnailKey


class Lesson(LessonContent):
    duration_sec: int
    free: bool
    thumb_path: str = Field(description="Server-relative URL. It needs no token and never changes.")
    exercise: ExercisePreset | None = Field(
        description="Written pitch for the instrument's default transposition."
    )
