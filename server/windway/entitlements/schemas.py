from pydantic import Field

from windway.schemas import ApiModel, Timestamp


class Entitlement(ApiModel):
    active: bool
    product_id: str | None
    expires_at: Timestamp | None = Field(description="Null when there is no end date.")
    checked_at: Timestamp = Field(description="Server time of this answer.")
