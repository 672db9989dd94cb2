from collections import defaultdict
from collections.abc import Mapping
from typing import Any

import orjson
from fastapi import Response

from app.middleware.error_handling import STATUS_BY_ERROR_CODE
from app.schemas.base import format_timestamp
from app.schemas.errors import ErrorCode, ErrorResponse

AUTHENTICATION_ERRORS = (
    ErrorCode.TOKEN_INVALID,
    ErrorCode.TOKEN_EXPIRED,
    ErrorCode.DEVICE_REVOKED,
    ErrorCode.ACCOUNT_DELETED,
)
BODY_ERRORS = (ErrorCode.INVALID_REQUEST, ErrorCode.PAYLOAD_TOO_LARGE)
CODE_ERRORS = (ErrorCode.INVALID_CODE, ErrorCode.TOO_MANY_ATTEMPTS, ErrorCode.RATE_LIMITED)

BINARY_SCHEMA = {"type": "string", "format": "binary"}


def document_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Build the OpenAPI `responses` of a route that can fail with `codes`."""
    codes_by_status = defaultdict(list)
    for code in codes:
        codes_by_status[STATUS_BY_ERROR_CODE[code]].append(code)
    return {
        status: {"model": ErrorResponse, "description": ", ".join(status_codes)}
        for status, status_codes in sorted(codes_by_status.items())
    }


def build_verbatim_response(body: Mapping[str, object]) -> Response:
    """Serialise with orjson, which copies each `orjson.Fragment` in without parsing it."""
    content = orjson.dumps(body, default=format_timestamp, option=orjson.OPT_PASSTHROUGH_DATETIME)
    return Response(content, media_type="application/json")
