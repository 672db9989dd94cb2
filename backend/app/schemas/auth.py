from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from app.limits import MAX_EMAIL_LENGTH, MAX_NAME_LENGTH
from app.schemas.base import ApiModel, UtcDatetime
from app.schemas.records.fields import Language

# Narrower than RFC 5322, as in the app's form. Without quoting, comments or encoded words,
# no mail server can deliver a code to another mailbox than the one that is recorded.
EMAIL_PATTERN = (
    r"^[A-Za-z0-9_'+-]+(\.[A-Za-z0-9_'+-]+)*@([A-Za-z0-9][A-Za-z0-9-]*\.)+[A-Za-z][A-Za-z0-9-]+$"
)

Email = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, to_lower=True, max_length=MAX_EMAIL_LENGTH, pattern=EMAIL_PATTERN
    ),
]
DeviceName = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_NAME_LENGTH, pattern=r"^[^\x00]*$"),
]


class CodeRequest(ApiModel):
    email: Email
    language: Language | None = None


class CodeResponse(ApiModel):
    challenge_id: UUID


class CodeSubmission(ApiModel):
    challenge_id: UUID
    code: Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]


class SignInRequest(CodeSubmission):
    device_name: DeviceName


class AccountResponse(ApiModel):
    id: UUID
    provider_uid: str
    email: str
    created_at: UtcDatetime


class SignInResponse(ApiModel):
    token: str
    account: AccountResponse


class DeviceResponse(ApiModel):
    id: UUID
    name: str
    created_at: UtcDatetime
    last_seen_at: UtcDatetime
    is_current: bool
