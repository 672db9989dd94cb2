"""The background jobs. Run them with `celery --app app.tasks.worker worker --beat`.

The PostgreSQL broker loses the jobs that a killed worker had fetched, so each job is either
periodic or repeatable by the user.
"""

from uuid import UUID

from celery.schedules import crontab

from app.database import run_with_session
from app.errors import MailDeliveryError
from app.repositories.media_store import MediaStore
from app.services import challenge_service, maintenance_service, media_service
from app.settings import Settings
from app.task_queue import SEND_CODE_TASK, create_task_queue

settings = Settings()
media_store = MediaStore(settings)

app = create_task_queue(settings)
app.conf.update(
    # The jobs wait on the network and the disk, and mail must not queue behind a recheck.
    worker_pool="threads",
    worker_concurrency=4,
    # A crontab needs no record of the previous run, so the scheduler needs no state file.
    beat_scheduler="celery.beat:Scheduler",
    beat_schedule={
        name: {"task": name, "schedule": crontab(minute="*/10")}
        for name in ("purge_expired_data", "recheck_media_hashes")
    },
)


@app.task(name=SEND_CODE_TASK, autoretry_for=(MailDeliveryError,), retry_backoff=5, max_retries=3)
def send_code(challenge_id: str) -> None:
    run_with_session(
        settings, lambda session: challenge_service.send_code(session, settings, UUID(challenge_id))
    )


@app.task(name="purge_expired_data")
def purge_expired_data() -> None:
    run_with_session(
        settings,
        lambda session: maintenance_service.purge_expired_data(session, settings, media_store),
    )


@app.task(name="recheck_media_hashes")
def recheck_media_hashes() -> None:
    run_with_session(
        settings, lambda session: media_service.recheck_media_hashes(session, media_store)
    )
