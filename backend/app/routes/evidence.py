from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path
from fastapi.responses import StreamingResponse

from app.routes.dependencies import AppResources, CurrentDevice, DatabaseSession
from app.routes.responses import AUTHENTICATION_ERRORS, BINARY_SCHEMA, document_errors
from app.schemas.errors import ErrorCode
from app.services import evidence_service

router = APIRouter(tags=["evidence"], responses=document_errors(*AUTHENTICATION_ERRORS))


@router.get(
    "/rentals/{id}/evidence",
    operation_id="exportEvidence",
    response_class=StreamingResponse,
    responses={
        200: {"content": {"application/zip": {"schema": BINARY_SCHEMA}}},
        **document_errors(ErrorCode.NOT_FOUND, ErrorCode.INVALID_REQUEST),
    },
)
async def export_evidence(
    rental_id: Annotated[UUID, Path(alias="id")],
    device: CurrentDevice,
    session: DatabaseSession,
    resources: AppResources,
) -> StreamingResponse:
    """Stream a ZIP of the rental's signed reports and addenda, or answer 404 if it has none."""
    archive = await evidence_service.export_evidence(
        session, resources.media_store, device.account_id, rental_id
    )
    return StreamingResponse(
        archive.chunks,
        media_type="application/zip",
        headers={"Content-Disposition": f'attachment; filename="{archive.file_name}"'},
    )
