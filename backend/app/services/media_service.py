import asyncio
import hashlib
import logging
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from app.database import begin_transaction
from app.errors import AccountDeletedError, DomainError, NotFoundError
from app.limits import MAX_MEDIA_BYTES
from app.models import Media
from app.repositories import media_repository
from app.repositories.media_store import MediaStore, build_remote_key
from app.schemas.errors import ErrorCode

logger = logging.getLogger(__name__)

# Any other declared type is stored as `OPAQUE_MIME`: a refusal would block a signed report,
# and serving it as declared could run a script.
OPAQUE_MIME = "application/octet-stream"
EXTENSION_BY_MIME = {
    "application/pdf": ".pdf",
    "image/avif": ".avif",
    "image/bmp": ".bmp",
    "image/gif": ".gif",
    "image/heic": ".heic",
    "image/heif": ".heif",
    "image/jpeg": ".jpg",
    "image/png": ".png",
    "image/webp": ".webp",
    OPAQUE_MIME: ".bin",
}

CHECK_INTERVAL = timedelta(days=7)
CHECK_BATCH_SIZE = 2_000


@dataclass(frozen=True)
class Upload:
    media_id: UUID
    content: bytes
    declared_sha256: str
    declared_mime: str | None


async def compute_sha256(content: bytes) -> str:
    return (await asyncio.to_thread(hashlib.sha256, content)).hexdigest()


def normalise_mime(declared_mime: str | None) -> str:
    mime = (declared_mime or "").partition(";")[0].strip().lower()
    return mime if mime in EXTENSION_BY_MIME else OPAQUE_MIME


async def validate_upload(upload: Upload) -> None:
    if len(upload.content) > MAX_MEDIA_BYTES:
        raise DomainError(
            ErrorCode.PAYLOAD_TOO_LARGE,
            f"file must be at most {MAX_MEDIA_BYTES} bytes, received {len(upload.content)}",
        )
    sha256 = await compute_sha256(upload.content)
    if sha256 != upload.declared_sha256:
        raise DomainError(
            ErrorCode.HASH_MISMATCH, f"file has SHA-256 {sha256}, expected {upload.declared_sha256}"
        )


async def store_media(
    session: AsyncSession, store: MediaStore, account_id: UUID, upload: Upload
) -> str:
    """Return the remote key. A repeated upload rewrites the file, which repairs a corrupt one."""
    await validate_upload(upload)
    remote_key = build_remote_key(account_id, upload.media_id)
    # The row is locked before the file is published, and committed after. A conflicting
    # upload therefore never replaces a file, and a committed row always has one.
    async with (
        store.stage_file(remote_key, upload.content) as partial_path,
        begin_transaction(session),
    ):
        await register_upload(session, account_id, upload)
        await store.publish_file(partial_path, remote_key)
    return remote_key


async def register_upload(session: AsyncSession, account_id: UUID, upload: Upload) -> None:
    try:
        is_registered = await media_repository.upsert_media(
            session,
            account_id,
            upload.media_id,
            upload.declared_sha256,
            normalise_mime(upload.declared_mime),
            len(upload.content),
        )
    except IntegrityError as error:
        # The only constraint left to violate is the foreign key to the account.
        raise AccountDeletedError from error
    if not is_registered:
        raise DomainError(
            ErrorCode.MEDIA_CONFLICT, f"media {upload.media_id} exists with a different SHA-256"
        )


async def read_media(
    session: AsyncSession, store: MediaStore, account_id: UUID, media_id: UUID
) -> tuple[Media, bytes]:
    async with begin_transaction(session):
        media = await media_repository.find_media(session, account_id, media_id)
    if media is None or (content := await read_verified_content(store, media)) is None:
        raise NotFoundError(f"media {media_id} is not stored")
    return media, content


async def read_verified_content(store: MediaStore, media: Media) -> bytes | None:
    """Return the content, or None if the file is missing or does not have `media.sha256`."""
    remote_key = build_remote_key(media.account_id, media.id)
    content = await store.read_file(remote_key)
    if content is None or await compute_sha256(content) != media.sha256:
        logger.error("Media file %s is missing or corrupt", remote_key)
        return None
    return content


async def recheck_media_hashes(session: AsyncSession, store: MediaStore) -> None:
    async with begin_transaction(session):
        due_media = await media_repository.list_media_due_for_check(
            session, CHECK_INTERVAL, CHECK_BATCH_SIZE
        )
    for media in due_media:
        is_intact = await read_verified_content(store, media) is not None
        async with begin_transaction(session):
            await media_repository.save_check_result(session, media, is_intact)
