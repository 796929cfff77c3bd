"""The error hierarchy, and the one JSON shape in which every error is sent."""

from collections.abc import Iterable, Mapping
from http import HTTPStatus
from typing import Any, ClassVar

from pydantic import Field

from windway.schemas import ApiModel

MAX_ERROR_DETAILS = 20


class ErrorDetail(ApiModel):
    field: str = Field(description="Dotted path of the invalid value, such as body.email.")
    message: str


class ErrorBody(ApiModel):
    code: str = Field(description="Stable identifier that clients act on.")
    message: str = Field(description="Technical description, not meant for display.")
    details: list[ErrorDetail] | None = None


def list_error_details(validation_errors: Iterable[Mapping[str, Any]]) -> list[ErrorDetail]:
    """Convert pydantic's errors, leaving out the input values that they carry."""
    return [
        ErrorDetail(field=".".join(str(part) for part in error["loc"]), message=error["msg"])
        for error in list(validation_errors)[:MAX_ERROR_DETAILS]
    ]


class ApiError(Exception):
    """Base class. A subclass sets the status, the code and the default message."""

    status: ClassVar[HTTPStatus] = HTTPStatus.INTERNAL_SERVER_ERROR
    code: ClassVar[str] = "internal_error"
    default_message: ClassVar[str] = "The server failed to handle the request."

    def __init__(
        self,
        message: str | None = None,
        *,
        details: list[ErrorDetail] | None = None,
        retry_after_sec: int | None = None,
    ) -> None:
        self.message = message or self.default_message
        self.details = details
        self.retry_after_sec = retry_after_sec
        super().__init__(self.message)


class InvalidTokenError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "invalid_token"
    default_message = "The bearer token is missing, expired or revoked."


class AccountDeletedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "account_deleted"
    default_message = "The account of this token has been deleted."


class PremiumRequiredError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "premium_required"
    default_message = "This request needs an active premium entitlement."


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND
    code = "not_found"
    default_message = "The resource does not exist."


class InvalidRequestError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_request"
    default_message = "The request has invalid values."


class RateLimitedError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"
    default_message = "The request rate limit is exceeded; see the Retry-After header."


class ServiceUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "service_unavailable"
    default_message = "A service that this request needs is unavailable."
