import asyncio
from collections.abc import AsyncIterator
from dataclasses import dataclass
from uuid import UUID

import orjson
from sqlalchemy.ext.asyncio import AsyncSession

from app.database import begin_transaction
from app.errors import NotFoundError
from app.models import Media, RecordPdf
from app.repositories import media_repository, pdf_repository, record_repository
from app.repositories.media_store import MediaStore
from app.repositories.record_repository import StoredRecord
from app.schemas.records import RECORD_ADAPTERS
from app.services import evidence_layout
from app.services.fingerprint import canonicalise_json
from app.services.media_service import EXTENSION_BY_MIME, compute_sha256, read_verified_content
from app.services.zip_stream import ZipStream

MISSING_FILES_HEADING = "The server holds no intact copy of these files:"

ArchiveFiles = AsyncIterator[tuple[str, bytes]]


@dataclass(frozen=True)
class EvidenceArchive:
    file_name: str
    chunks: AsyncIterator[bytes]


@dataclass(frozen=True)
class RecordDirectory:
    name: str
    canonical_json: bytes
    media_entries: list[evidence_layout.MediaEntry]


async def export_evidence(
    session: AsyncSession, store: MediaStore, account_id: UUID, rental_id: UUID
) -> EvidenceArchive:
    """Run every query first, so that a slow download holds no database connection."""
    async with begin_transaction(session):
        records = await record_repository.list_signed_records(session, account_id, rental_id)
        if not records:
            raise NotFoundError(f"rental {rental_id} has no signed report")
        pdfs = await pdf_repository.list_pdfs(
            session, account_id, [record.id for record in records]
        )
        directories = [
            build_directory(record, number, pdfs)
            for number, record in enumerate(sorted(records, key=get_signing_time), start=1)
        ]
        media_ids = {
            entry.media_id for directory in directories for entry in directory.media_entries
        }
        media_rows = await media_repository.list_media(session, account_id, media_ids)

    files = read_files(store, directories, {media.id: media for media in media_rows})
    file_name = evidence_layout.build_archive_name(orjson.loads(records[0].payload))
    return EvidenceArchive(file_name, stream_archive(files))


def get_signing_time(record: StoredRecord) -> str:
    return str(orjson.loads(record.payload)["signedContent"]["signedAt"])


def build_directory(record: StoredRecord, number: int, pdfs: list[RecordPdf]) -> RecordDirectory:
    payload = orjson.loads(record.payload)
    # Unknown fields are part of the fingerprint, but only validated fields may name a file.
    known_fields = RECORD_ADAPTERS[record.entity].validate_python(payload)
    name = evidence_layout.build_directory_name(known_fields, number)
    record_pdfs = [pdf for pdf in pdfs if pdf.record_id == record.id]
    return RecordDirectory(
        name=name,
        canonical_json=canonicalise_json(payload["signedContent"]),
        media_entries=evidence_layout.list_media_entries(name, known_fields, record_pdfs),
    )


async def read_files(
    store: MediaStore, directories: list[RecordDirectory], media_by_id: dict[UUID, Media]
) -> ArchiveFiles:
    missing_file_lines = []
    for directory in directories:
        yield f"{directory.name}/signed-content.json", directory.canonical_json
        for entry in directory.media_entries:
            media = media_by_id.get(entry.media_id)
            if (
                media is not None
                and entry.signed_sha256 in (None, media.sha256)
                and (content := await read_verified_content(store, media)) is not None
            ):
                yield entry.path_stem + EXTENSION_BY_MIME[media.mime], content
            else:
                description = f"SHA-256 {entry.signed_sha256}" if entry.signed_sha256 else "PDF"
                missing_file_lines.append(f"{entry.path_stem} ({description})\n")
    if missing_file_lines:
        yield "MISSING.txt", f"{MISSING_FILES_HEADING}\n\n{''.join(missing_file_lines)}".encode()


async def stream_archive(files: ArchiveFiles) -> AsyncIterator[bytes]:
    archive = ZipStream()
    checksum_lines = []
    async for path, content in files:
        checksum_lines.append(f"{await compute_sha256(content)}  {path}\n")
        yield await asyncio.to_thread(archive.add_file, path, content)
    yield archive.add_file("SHA256SUMS", "".join(checksum_lines).encode())
    yield archive.finish_archive()
