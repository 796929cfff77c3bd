from typing import Any

from sqlalchemy import JSON, Text
from sqlmodel import Field, SQLModel

from windway.catalogue.lessons import MAX_ID_LENGTH

MAX_MEDIA_KEY_LENGTH = 80


class CatalogueVersion(SQLModel, table=True):
    """One row. Each publication locks it and sets a new random `version`, which workers poll."""

    __tablename__ = "catalogue_version"

    id: int = Field(default=1, primary_key=True, sa_column_kwargs={"autoincrement": False})
    version: str = Field(max_length=32)


class MediaFile(SQLModel, table=True):
    """An uploaded file that passed the server's own checks."""

    __tablename__ = "media_file"

    media_key: str = Field(primary_key=True, max_length=MAX_MEDIA_KEY_LENGTH)
    duration_sec: int | None


class LessonRow(SQLModel, table=True):
    """Progress has no foreign key to this table, so it outlives a withdrawn lesson."""

    __tablename__ = "lesson"

    id: str = Field(primary_key=True, max_length=MAX_ID_LENGTH)
    instrument: str = Field(max_length=16, index=True)
    title: str
    level: str = Field(max_length=16)
    category: str = Field(max_length=16)
    order: int
    video_path: str
    description: str = Field(sa_type=Text)
    practice_steps: list[str] = Field(sa_type=JSON)
    exercise: dict[str, Any] | None = Field(sa_type=JSON)
    video_key: str = Field(max_length=MAX_MEDIA_KEY_LENGTH)
    thumbnail_key: str = Field(max_length=MAX_MEDIA_KEY_LENGTH)
    duration_sec: int
