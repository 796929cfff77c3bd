from http import HTTPStatus

from windway.errors import ApiError


class QuotaExceededError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "quota_exceeded"
    default_message = "The daily message quota is used; see the Retry-After header."


class MessageConflictError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "message_conflict"
    default_message = "The message id was already answered for another text or context."


class ReplyRefusedError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "reply_refused"
    default_message = "The language model refused to answer this message."
