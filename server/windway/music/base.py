from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class MusicModel(BaseModel):
    """Immutable value with camelCase JSON keys. Unknown keys are an error."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        populate_by_name=True,
        serialize_by_alias=True,
        frozen=True,
        extra="forbid",
    )
