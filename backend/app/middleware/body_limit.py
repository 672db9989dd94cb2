from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.limits import MAX_MEDIA_BYTES, MAX_PUSH_BYTES

DEFAULT_LIMIT_BYTES = 16_000
MULTIPART_OVERHEAD_BYTES = 16_000


def get_limit_bytes(route_path: str) -> int:
    if route_path.startswith("/media/"):
        return MAX_MEDIA_BYTES + MULTIPART_OVERHEAD_BYTES
    return MAX_PUSH_BYTES if route_path == "/sync/push" else DEFAULT_LIMIT_BYTES


def check_body_size(byte_count: int, limit_bytes: int) -> None:
    # FastAPI's body parser replaces every exception type but this one with a 400.
    if byte_count > limit_bytes:
        raise HTTPException(413, f"request body must be at most {limit_bytes} bytes")


class BodyLimitMiddleware:
    """Refuses an oversized body by its declared length before reading it, else as it arrives."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        limit_bytes = get_limit_bytes(scope["path"].removeprefix(scope.get("root_path", "")))
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_message() -> Message:
            nonlocal received_bytes
            check_body_size(declared_bytes, limit_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_body_size(received_bytes, limit_bytes)
            return message

        await self.app(scope, receive_message, send)
