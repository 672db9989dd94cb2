from alembic import context
from sqlalchemy import NullPool, create_engine

from app.models import Base
from app.settings import DatabaseSettings


def is_managed_name(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Celery creates and owns the tables of its PostgreSQL broker."""
    return not (object_type == "table" and str(name).startswith("kombu_"))


with create_engine(DatabaseSettings().sqlalchemy_url, poolclass=NullPool).connect() as connection:
    context.configure(connection, target_metadata=Base.metadata, include_name=is_managed_name)
    with context.begin_transaction():
        context.run_migrations()
