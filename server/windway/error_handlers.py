"""Conversion of exceptions to error responses."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

import redis.exceptions
import sqlalchemy.exc
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from windway.errors import (
    ApiError,
    ErrorBody,
    InvalidRequestError,
    ServiceUnavailableError,
    list_error_details,
)

logger = logging.getLogger(__name__)

# SQLAlchemy's TimeoutError means that the connection pool is exhausted.
DATABASE_OUTAGE_ERRORS = (
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.InterfaceError,
    sqlalchemy.exc.TimeoutError,
)
HTTP_ERROR_CODES: dict[int, str] = {
    HTTPStatus.NOT_FOUND: "not_found",
    HTTPStatus.METHOD_NOT_ALLOWED: "method_not_allowed",
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: "body_too_large",
}


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_error)
    app.exception_handler(redis.exceptions.RedisError)(handle_redis_outage)
    for error_type in DATABASE_OUTAGE_ERRORS:
        app.exception_handler(error_type)(handle_database_outage)
    app.exception_handler(Exception)(handle_unexpected_error)


async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
    headers = {}
    if error.retry_after_sec is not None:
        headers["Retry-After"] = str(error.retry_after_sec)
    if error.status == HTTPStatus.UNAUTHORIZED:
        headers["WWW-Authenticate"] = "Bearer"
    body = ErrorBody(code=error.code, message=error.message, details=error.details)
    return create_error_response(error.status, body, headers)


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    details = list_error_details(error.errors())
    return await handle_api_error(request, InvalidRequestError(details=details))


async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
    code = HTTP_ERROR_CODES.get(error.status_code, InvalidRequestError.code)
    body = ErrorBody(code=code, message=error.detail)
    return create_error_response(error.status_code, body, error.headers)


async def handle_database_outage(request: Request, error: Exception) -> JSONResponse:
    logger.error("MySQL is unavailable: %s", getattr(error, "orig", error))
    return await handle_api_error(request, ServiceUnavailableError("The database is unavailable."))


async def handle_redis_outage(request: Request, error: Exception) -> JSONResponse:
    logger.error("Redis is unavailable: %s", type(error).__name__)
    return await handle_api_error(request, ServiceUnavailableError("Redis is unavailable."))


async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
    # Starlette raises the error again after this response, and uvicorn logs the traceback.
    return await handle_api_error(request, ApiError())


def create_error_response(
    status_code: int, body: ErrorBody, headers: Mapping[str, str] | None
) -> JSONResponse:
    return JSONResponse(body.model_dump(exclude_none=True), status_code, headers)
