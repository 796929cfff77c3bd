from pydantic import Field

from windway.catalogue.lessons import MAX_LESSON_COUNT, Lesson, PublishedLesson
from windway.schemas import ApiModel, Timestamp


class Catalogue(ApiModel):
    lessons: list[Lesson] = Field(description="Sorted by instrument, level and order.")


class LessonStream(ApiModel):
    url: str = Field(description="Server-relative signed URL of the video. It needs no token.")
    expires_at: Timestamp


class Publication(ApiModel):
    """The complete list of lessons of each instrument that occurs in it."""

    lessons: list[PublishedLesson] = Field(min_length=1, max_length=MAX_LESSON_COUNT)
    allow_withdrawals: bool = False


class ChangedLesson(ApiModel):
    id: str
    fields: list[str]


class CatalogueChanges(ApiModel):
    added_ids: list[str]
    changed_lessons: list[ChangedLesson]
    withdrawn_ids: list[str]
    unchanged_count: int


class PublicationPlan(ApiModel):
    changes: CatalogueChanges
    missing_media_keys: list[str] = Field(description="Files to upload before publishing.")
