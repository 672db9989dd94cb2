"""Domain errors. `app.middleware.error_handling` maps each code to an HTTP status."""

from app.schemas.errors import ErrorCode
from app.schemas.sync import RejectionReason


class DomainError(Exception):
    def __init__(self, code: ErrorCode, detail: str) -> None:
        super().__init__(detail)
        self.code = code


class AuthenticationError(DomainError):
    """The bearer token grants no access."""


class AccountDeletedError(AuthenticationError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.ACCOUNT_DELETED, "the token's account was deleted")


class InvalidCodeError(DomainError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.INVALID_CODE, "code is wrong or expired")


class NotFoundError(DomainError):
    def __init__(self, detail: str) -> None:
        super().__init__(ErrorCode.NOT_FOUND, detail)


class RateLimitError(DomainError):
    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(
            ErrorCode.RATE_LIMITED, f"rate limit exceeded, retry after {retry_after_seconds} s"
        )
        self.retry_after_seconds = retry_after_seconds


class OpRejectedError(Exception):
    """One op of a push is refused. The rest of its batch continues."""

    def __init__(self, reason: RejectionReason, detail: str) -> None:
        super().__init__(detail)
        self.reason = reason


class InvalidRecordError(OpRejectedError):
    def __init__(self, detail: str) -> None:
        super().__init__(RejectionReason.INVALID_RECORD, detail)


class MailDeliveryError(Exception):
    """The SMTP server was unreachable or refused the message."""
