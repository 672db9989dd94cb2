import pytest

from tests.support.api import (
    OWNER_EMAIL,
    build_op,
    create_network_client,
    get_error,
    push_record,
    request_code,
    verify_code,
)
from tests.support.factories import (
    build_renter,
    create_id,
)


@pytest.fixture
async def network_client(api_process, client):
    async with create_network_client(f"http://{api_process.address}", client) as network_client:
        yield network_client


@pytest.fixture
def failing_constraint(database):
    """Makes PostgreSQL refuse each record with a message that quotes the row."""
    database.execute("ALTER TABLE records ADD CONSTRAINT failing CHECK (payload::int > 0)")
    yield
    database.execute("ALTER TABLE records DROP CONSTRAINT failing")


@pytest.mark.parametrize(
    ("path", "expected_error"),
    [("/unknown", (404, "notFound")), ("/sync/push", (405, "methodNotAllowed"))],
)
async def test_routing_error_has_a_code(anonymous_client, path, expected_error):
    assert get_error(await anonymous_client.get(path)) == expected_error


async def test_validation_error_does_not_echo_the_value(anonymous_client):
    response = await verify_code(anonymous_client, {"challengeId": create_id(), "code": "4819265"})

    assert response.json()["detail"].startswith("body.code: ")
    assert "4819265" not in response.text


async def test_sql_error_is_logged_without_renter_data(
    network_client, api_process, failing_constraint
):
    ops = [build_op("renter", build_renter(fullName="Camille Martin"))]

    response = await network_client.post("/sync/push", json={"ops": ops})

    log = api_process.log_path.read_text()
    assert get_error(response) == (500, "internalError")
    assert "InvalidTextRepresentation" in log
    assert "Camille" not in log + response.text


async def test_validation_errors_log_no_renter_data(network_client, api_process):
    await push_record(network_client, "renter", build_renter(fullName="Camille" * 20))
    await network_client.post("/sync/push", json={"ops": ["Camille"]})

    log = api_process.log_path.read_text()
    assert log.count("/sync/push") == 2
    assert "Camille" not in log


async def test_sign_in_logs_no_code_token_or_address(network_client, api_process, inbox):
    submission = await request_code(network_client, inbox)
    token = (await verify_code(network_client, submission)).json()["token"]
    await network_client.get("/devices", headers={"Authorization": f"Bearer {token}"})

    log = api_process.log_path.read_text()
    assert "/auth/verify" in log
    assert [secret for secret in (submission["code"], token, OWNER_EMAIL) if secret in log] == []
