"""Turns every failure into a `{code, detail}` response."""

import logging
import traceback
from collections.abc import Mapping

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.errors import DomainError, RateLimitError
from app.schemas.errors import ErrorCode, ErrorResponse, format_validation_errors

logger = logging.getLogger(__name__)

STATUS_BY_ERROR_CODE = {
    ErrorCode.INVALID_CODE: 400,
    ErrorCode.TOKEN_INVALID: 401,
    ErrorCode.TOKEN_EXPIRED: 401,
    ErrorCode.DEVICE_REVOKED: 401,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.MEDIA_CONFLICT: 409,
    ErrorCode.ACCOUNT_DELETED: 410,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.HASH_MISMATCH: 422,
    ErrorCode.TOO_MANY_ATTEMPTS: 429,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
}
ERROR_CODE_BY_FRAMEWORK_STATUS = {
    STATUS_BY_ERROR_CODE[code]: code
    for code in (ErrorCode.NOT_FOUND, ErrorCode.METHOD_NOT_ALLOWED, ErrorCode.PAYLOAD_TOO_LARGE)
}


def build_error_response(
    code: ErrorCode, detail: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    body = ErrorResponse(code=code, detail=detail)
    return JSONResponse(body.model_dump(), STATUS_BY_ERROR_CODE[code], headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(_request: Request, error: DomainError) -> JSONResponse:
        response = build_error_response(error.code, str(error))
        if isinstance(error, RateLimitError):
            response.headers["Retry-After"] = str(error.retry_after_seconds)
        if response.status_code == 401:
            response.headers["WWW-Authenticate"] = "Bearer"
        return response

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        detail = format_validation_errors(error.errors())
        return build_error_response(ErrorCode.INVALID_REQUEST, detail)

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = ERROR_CODE_BY_FRAMEWORK_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        return build_error_response(code, error.detail, error.headers)


class UnexpectedErrorMiddleware:
    """Answers 500, and keeps the exception from uvicorn, which would log its message."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            await self.app(scope, receive, send)
            return

        has_response_started = False

        async def send_message(message: Message) -> None:
            nonlocal has_response_started
            has_response_started = True
            await send(message)

        try:
            await self.app(scope, receive, send_message)
        except ClientDisconnect:
            logger.info("Client disconnected during a request to %r", scope["path"])
        except Exception as error:
            log_redacted_error(error, scope["path"])
            if not has_response_started:
                response = build_error_response(ErrorCode.INTERNAL_ERROR, "unexpected server error")
                await response(scope, receive, send)


def log_redacted_error(error: Exception, path: str) -> None:
    """Log the type and stack only: SQL and validation messages quote the offending data."""
    error_type = type(error.orig if isinstance(error, DBAPIError) else error)
    logger.error(
        "Unhandled %s.%s%s in a request to %r\n%s",
        error_type.__module__,
        error_type.__name__,
        f" (errno {error.errno})" if isinstance(error, OSError) else "",
        path,
        "".join(traceback.format_tb(error.__traceback__)),
    )
