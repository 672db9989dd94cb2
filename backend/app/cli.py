"""Maintenance commands. Run them with `python -m app.cli`."""

import argparse
import json
import sys
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config

from app.database import create_database_if_absent, run_with_session
from app.main import app
from app.services import maintenance_service
from app.settings import DatabaseSettings
from app.task_queue import declare_queue

PROJECT_DIRECTORY = Path(__file__).parent.parent
OPENAPI_PATH = PROJECT_DIRECTORY / "openapi.json"
ALEMBIC_CONFIG = Config(toml_file=PROJECT_DIRECTORY / "pyproject.toml")


def prepare_database() -> None:
    """Create the database at DATABASE_URL if it is absent, and apply the migrations."""
    settings = DatabaseSettings()
    try:
        create_database_if_absent(settings)
    except psycopg.Error as error:
        sys.exit(
            f"Cannot prepare {settings.sqlalchemy_url}: start PostgreSQL or correct "
            f"DATABASE_URL ({str(error).splitlines()[0]})"
        )
    command.upgrade(ALEMBIC_CONFIG, "head")
    declare_queue(settings)


def complete_restore() -> None:
    """Assign a new epoch and revoke every token. Run it after restoring a backup."""
    run_with_session(DatabaseSettings(), maintenance_service.complete_restore)
    print("Assigned a new epoch and revoked every token.")


def export_openapi() -> None:
    """Write openapi.json."""
    OPENAPI_PATH.write_text(json.dumps(app.openapi(), indent=2) + "\n")


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m app.cli")
    subparsers = parser.add_subparsers(required=True)
    for run_command in (prepare_database, complete_restore, export_openapi):
        name = run_command.__name__.replace("_", "-")
        subparsers.add_parser(name, help=run_command.__doc__).set_defaults(run_command=run_command)
    parser.parse_args().run_command()


if __name__ == "__main__":
    main()
