"""The Celery application, which the API sends to and `app.tasks.worker` consumes from."""

from celery import Celery

from app.settings import DatabaseSettings

SEND_CODE_TASK = "send_code"


def create_task_queue(settings: DatabaseSettings) -> Celery:
    database_broker_url = f"sqla+{settings.sqlalchemy_url.render_as_string(hide_password=False)}"
    return Celery("vanproof", broker=settings.broker_url or database_broker_url)


def declare_queue(settings: DatabaseSettings) -> None:
    """Create the broker's queue, and its tables in PostgreSQL, before processes race to do so."""
    with create_task_queue(settings) as task_queue, task_queue.connection_for_write() as connection:
        connection.SimpleQueue(task_queue.conf.task_default_queue).close()
