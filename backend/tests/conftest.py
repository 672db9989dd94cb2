import secrets
from contextlib import AsyncExitStack
from uuid import uuid4

import psycopg
import pytest
import trustme
from httpx import ASGITransport, AsyncClient
from psycopg import sql
from sqlalchemy.orm import close_all_sessions

from app import cli
from app.main import app, open_resources
from app.settings import DatabaseSettings
from tests.support.api import OWNER_EMAIL, request_code, verify_code
from tests.support.mail import run_smtp_server
from tests.support.processes import run_api

DEFAULT_IP = "192.0.2.1"


@pytest.fixture(scope="session")
def database_url():
    name = f"vanproof_test_{uuid4().hex}"
    url = DatabaseSettings().sqlalchemy_url.set(drivername="postgresql", database=name)
    url = url.render_as_string(hide_password=False)
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setenv("DATABASE_URL", url)
        monkeypatch.delenv("BROKER_URL", raising=False)
        # No result may depend on the database's time zone.
        monkeypatch.setenv("PGTZ", "Europe/Paris")
        cli.prepare_database()
        yield url
    # Celery's PostgreSQL transport leaves its sessions open.
    close_all_sessions()
    with psycopg.connect(url, dbname="postgres", autocommit=True) as connection:
        connection.execute(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(name)))


@pytest.fixture
def database(database_url):
    """A connection to the emptied test database."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute(
            "DELETE FROM accounts; DELETE FROM deleted_accounts; DELETE FROM challenges;"
            "DELETE FROM rate_limit_counters; DELETE FROM kombu_message"
        )
        yield connection


@pytest.fixture
def inbox():
    with run_smtp_server() as inbox:
        yield inbox


@pytest.fixture
def media_directory(tmp_path):
    return tmp_path / "media"


@pytest.fixture
def environment(request, monkeypatch, database, inbox, media_directory):
    """Sets the server's variables, with the overrides of a test's `environment` marker."""
    marker = request.node.get_closest_marker("environment")
    variables = {
        "AUTH_SECRET": secrets.token_hex(),
        "MEDIA_SECRET": secrets.token_hex(),
        "MEDIA_DIRECTORY": media_directory,
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": inbox.port,
        "SMTP_SECURITY": "none",
        "MAIL_FROM": "Vanproof <no-reply@vanproof.example>",
    } | (marker.kwargs if marker else {})
    for name, value in variables.items():
        monkeypatch.setenv(name, str(value))


@pytest.fixture
async def resources(environment):
    async with open_resources(app):
        yield app.state.resources


@pytest.fixture
async def session(resources):
    async with resources.create_session() as session:
        yield session


@pytest.fixture
async def create_client(resources):
    async with AsyncExitStack() as stack:

        async def create_client(ip=DEFAULT_IP):
            client = AsyncClient(
                transport=ASGITransport(app, client=(ip, 1)), base_url="http://api"
            )
            return await stack.enter_async_context(client)

        yield create_client


@pytest.fixture
async def anonymous_client(create_client):
    return await create_client()


@pytest.fixture
def sign_in_device(create_client, inbox):
    async def sign_in_device(email=OWNER_EMAIL, device_name="Pixel 9"):
        client = await create_client()
        response = await verify_code(client, await request_code(client, inbox, email), device_name)
        client.headers["Authorization"] = f"Bearer {response.json()['token']}"
        return client

    return sign_in_device


@pytest.fixture
async def client(sign_in_device):
    return await sign_in_device()


@pytest.fixture
async def other_account_client(sign_in_device):
    return await sign_in_device("other@coast-campers.example")


@pytest.fixture
def api_process(environment, tmp_path):
    """A uvicorn process on the same database and secrets as the in-process clients."""
    with run_api(tmp_path) as process:
        yield process


@pytest.fixture(scope="session")
def certificate_authority():
    return trustme.CA()
