from pydantic import ConfigDict

from windway.schemas import ApiModel


class MusicModel(ApiModel):
    """An immutable value. Unknown keys are an error."""

    model_config = ConfigDict(frozen=True, extra="forbid")
