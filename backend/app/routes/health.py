from fastapi import APIRouter

from app.routes.dependencies import DatabaseSession
from app.schemas.health import HealthResponse
from app.services import maintenance_service

router = APIRouter(tags=["health"])


@router.get("/health", operation_id="checkHealth")
async def check_health(session: DatabaseSession) -> HealthResponse:
    """Answer 200 when the server can query its database."""
    await maintenance_service.check_database(session)
    return HealthResponse(status="ok")
