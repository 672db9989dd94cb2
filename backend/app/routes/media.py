from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Path, Request, Response
from python_multipart.exceptions import FormParserError
from starlette.datastructures import UploadFile
from starlette.formparsers import MultiPartException, MultiPartParser

from app.errors import DomainError
from app.limits import MAX_MEDIA_BYTES
from app.models import Media
from app.routes.dependencies import AppResources, CurrentDevice, DatabaseSession
from app.routes.responses import AUTHENTICATION_ERRORS, BINARY_SCHEMA, BODY_ERRORS, document_errors
from app.schemas.errors import ErrorCode
from app.schemas.media import UploadResponse
from app.schemas.records.fields import Sha256
from app.services import media_service

router = APIRouter(tags=["media"], responses=document_errors(*AUTHENTICATION_ERRORS))

MediaId = Annotated[UUID, Path(alias="id")]

SHA256_HEADER = "X-Content-SHA256"
SHA256_HEADER_SCHEMA = {SHA256_HEADER: {"required": True, "schema": {"type": "string"}}}
FILE_SCHEMA = {**BINARY_SCHEMA, "maxLength": MAX_MEDIA_BYTES}
UPLOAD_SCHEMA = {"type": "object", "required": ["file"], "properties": {"file": FILE_SCHEMA}}
READ_ERRORS = document_errors(ErrorCode.NOT_FOUND, ErrorCode.INVALID_REQUEST)


class InMemoryMultiPartParser(MultiPartParser):
    """Keeps the upload out of temporary files, which would not be encrypted."""

    # Zero disables the rollover to disk. `BodyLimitMiddleware` bounds the size.
    spool_max_size = 0


async def read_file_field(request: Request) -> tuple[bytes, str | None]:
    """Return the content and declared MIME type of the multipart field `file`.

    An `UploadFile` parameter would make FastAPI read the body before it checks the token.
    """
    invalid_body_error = DomainError(
        ErrorCode.INVALID_REQUEST, "body must be multipart/form-data with one file named 'file'"
    )
    if "Content-Type" not in request.headers:
        raise invalid_body_error
    try:
        form = await InMemoryMultiPartParser(request.headers, request.stream(), max_files=1).parse()
    except (MultiPartException, FormParserError) as error:
        raise invalid_body_error from error
    try:
        file = form.get("file")
        if not isinstance(file, UploadFile):
            raise invalid_body_error
        return await file.read(), file.content_type
    finally:
        await form.close()


def build_media_headers(media: Media) -> dict[str, str]:
    return {
        "Content-Disposition": "attachment",
        "Content-Length": str(media.byte_count),
        "Content-Type": media.mime,
        SHA256_HEADER: media.sha256,
    }


@router.put(
    "/media/{id}",
    operation_id="uploadMedia",
    responses=document_errors(*BODY_ERRORS, ErrorCode.HASH_MISMATCH, ErrorCode.MEDIA_CONFLICT),
    openapi_extra={
        "requestBody": {
            "required": True,
            "content": {"multipart/form-data": {"schema": UPLOAD_SCHEMA}},
        }
    },
)
async def upload_media(
    media_id: MediaId,
    sha256: Annotated[Sha256, Header(alias=SHA256_HEADER)],
    request: Request,
    device: CurrentDevice,
    session: DatabaseSession,
    resources: AppResources,
) -> UploadResponse:
    """Store a file durably. Repeating the upload succeeds; different bytes conflict."""
    content, declared_mime = await read_file_field(request)
    upload = media_service.Upload(media_id, content, sha256, declared_mime)
    remote_key = await media_service.store_media(
        session, resources.media_store, device.account_id, upload
    )
    return UploadResponse(remote_key=remote_key)


@router.get(
    "/media/{id}",
    operation_id="downloadMedia",
    response_class=Response,
    responses={
        200: {"headers": SHA256_HEADER_SCHEMA, "content": {"*/*": {"schema": BINARY_SCHEMA}}},
        **READ_ERRORS,
    },
)
async def download_media(
    media_id: MediaId, device: CurrentDevice, session: DatabaseSession, resources: AppResources
) -> Response:
    """Return the file's original bytes."""
    media, content = await media_service.read_media(
        session, resources.media_store, device.account_id, media_id
    )
    return Response(content, headers=build_media_headers(media))


@router.head(
    "/media/{id}",
    operation_id="checkMedia",
    response_class=Response,
    responses={200: {"headers": SHA256_HEADER_SCHEMA}, **READ_ERRORS},
)
async def check_media(
    media_id: MediaId, device: CurrentDevice, session: DatabaseSession, resources: AppResources
) -> Response:
    """Answer 200 only if the file is intact, since a device may then delete its own copy."""
    media, _ = await media_service.read_media(
        session, resources.media_store, device.account_id, media_id
    )
    return Response(headers=build_media_headers(media))
