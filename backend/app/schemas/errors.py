from collections.abc import Mapping, Sequence
from enum import StrEnum
from typing import Any

from app.schemas.base import ApiModel

MAX_REPORTED_ERROR_COUNT = 5


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalidRequest"
    INVALID_CODE = "invalidCode"
    TOO_MANY_ATTEMPTS = "tooManyAttempts"
    RATE_LIMITED = "rateLimited"
    TOKEN_INVALID = "tokenInvalid"  # noqa: S105
    TOKEN_EXPIRED = "tokenExpired"  # noqa: S105
    DEVICE_REVOKED = "deviceRevoked"
    ACCOUNT_DELETED = "accountDeleted"
    NOT_FOUND = "notFound"
    METHOD_NOT_ALLOWED = "methodNotAllowed"
    PAYLOAD_TOO_LARGE = "payloadTooLarge"
    HASH_MISMATCH = "hashMismatch"
    MEDIA_CONFLICT = "mediaConflict"
    INTERNAL_ERROR = "internalError"


class ErrorResponse(ApiModel):
    code: ErrorCode
    detail: str


def format_validation_errors(errors: Sequence[Mapping[str, Any]]) -> str:
    """Name each invalid field and its constraint, without the value, which may be personal."""
    return "; ".join(
        f"{'.'.join(map(str, error['loc'])) or 'record'}: {error['msg']}"
        for error in errors[:MAX_REPORTED_ERROR_COUNT]
    )
