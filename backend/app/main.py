"""The API. Run it with `uvicorn app.main:app`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from app.database import open_database
from app.middleware.body_limit import BodyLimitMiddleware
from app.middleware.error_handling import UnexpectedErrorMiddleware, add_error_handlers
from app.middleware.security_headers import SecurityHeadersMiddleware
from app.repositories.media_store import MediaStore
from app.routes import account, auth, devices, evidence, health, live, media, sync, verification
from app.routes.dependencies import Resources
from app.services.hint_hub import open_hint_hub
from app.settings import Settings
from app.task_queue import create_task_queue

# One push allocates thousands of containers without a cycle. At Python's default threshold,
# the collector scans them several times in each request.
GC_THRESHOLD_OBJECT_COUNT = 50_000


@asynccontextmanager
async def open_resources(app: FastAPI) -> AsyncIterator[None]:
    gc.set_threshold(GC_THRESHOLD_OBJECT_COUNT)
    settings = Settings()
    async with open_database(settings) as create_session, open_hint_hub(settings) as hint_hub:
        with create_task_queue(settings) as task_queue:
            app.state.resources = Resources(
                settings, create_session, MediaStore(settings), hint_hub, task_queue
            )
            yield


app = FastAPI(title="Vanproof", version="1.0.0", lifespan=open_resources, openapi_url=None)

for routes in (sync, media, live, auth, devices, account, evidence, verification, health):
    app.include_router(routes.router)
app.mount("/verify/assets", verification.page_assets)

add_error_handlers(app)
app.add_middleware(BodyLimitMiddleware)
app.add_middleware(UnexpectedErrorMiddleware)
app.add_middleware(SecurityHeadersMiddleware)
