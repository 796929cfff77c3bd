from dataclasses import dataclass

from windway.music.exercises import ExercisePreset


@dataclass(frozen=True)
class Answer:
    paragraphs: tuple[str, ...]
    """Empty strings are left out of `text`."""
    why: str = ""
    more: str = ""
    exercises: tuple[ExercisePreset, ...] = ()
    """In the player's written pitch."""
    lesson_words: tuple[str, ...] = ()
    is_verbatim: bool = False
    """The text is sent as it is, and the question never reaches a language model."""

    @property
    def text(self) -> str:
        return "\n\n".join(paragraph for paragraph in self.paragraphs if paragraph)
