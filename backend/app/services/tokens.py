"""The uses of AUTH_SECRET: device tokens and keyed hashes."""

import hmac
from dataclasses import dataclass
from functools import lru_cache
from uuid import UUID

import jwt

from app.errors import AuthenticationError
from app.schemas.errors import ErrorCode
from app.settings import Settings

JWT_ALGORITHM = "HS256"
MAX_CACHED_TOKEN_COUNT = 10_000


@dataclass(frozen=True)
class DeviceIdentity:
    account_id: UUID
    device_id: UUID


def compute_hmac(settings: Settings, purpose: str, message: str) -> bytes:
    """`purpose` keeps a value computed for one use from being valid for another."""
    secret = settings.auth_secret.get_secret_value().encode()
    return hmac.digest(secret, f"{purpose}:{message}".encode(), "sha256")


def derive_token_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(compute_hmac(settings, "token", JWT_ALGORITHM), JWT_ALGORITHM)


def encode_token(settings: Settings, identity: DeviceIdentity) -> str:
    """The token has no `exp` claim: its device row decides when it expires."""
    claims = {
        "sub": str(identity.account_id),
        "jti": str(identity.device_id),
    }
    return jwt.encode(claims, derive_token_key(settings), JWT_ALGORITHM)


@lru_cache(MAX_CACHED_TOKEN_COUNT)
def decode_token(settings: Settings, token: str) -> DeviceIdentity:
    """Verify the signature only, whose result never changes. The device may be revoked."""
    try:
        claims = jwt.decode(token, derive_token_key(settings), algorithms=[JWT_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise AuthenticationError(
            ErrorCode.TOKEN_INVALID, "bearer token is missing or invalid"
        ) from error
    return DeviceIdentity(account_id=UUID(claims["sub"]), device_id=UUID(claims["jti"]))
