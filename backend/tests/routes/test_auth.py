import asyncio
from collections import Counter

import pytest

from tests.support.api import (
    OWNER_EMAIL,
    build_wrong_submission,
    create_challenge,
    get_error,
    request_code,
    verify_code,
)
from tests.support.factories import (
    create_id,
)


async def submit_wrong_codes(client, submission, attempt_count):
    """Submit concurrently, and return the number of responses with each error code."""
    wrong_submission = build_wrong_submission(submission)
    responses = await asyncio.gather(
        *(verify_code(client, wrong_submission) for _ in range(attempt_count))
    )
    return Counter(response.json()["code"] for response in responses)


async def test_mailed_code_signs_in(anonymous_client, inbox):
    submission = await request_code(anonymous_client, inbox)

    response = await verify_code(anonymous_client, submission)

    assert response.json()["account"]["email"] == inbox.messages[0]["To"] == OWNER_EMAIL


async def test_request_creates_no_account(anonymous_client, inbox, database):
    await request_code(anonymous_client, inbox)

    assert database.execute("SELECT id FROM accounts").fetchall() == []


async def test_address_is_trimmed_and_lower_cased(client, sign_in_device):
    await sign_in_device(f" {OWNER_EMAIL.upper()}\n")

    assert len((await client.get("/devices")).json()) == 2


@pytest.mark.parametrize(
    "email",
    [
        "",
        "hello",
        "a@b",
        "a@b.example, c@d.example",
        "a@b.example\r\nBcc: c@d.example",
        "=?utf-8?q?a?=@b.example",
        "a" * 250 + "@b.example",
    ],
)
async def test_invalid_address_is_refused(anonymous_client, email):
    assert get_error(await create_challenge(anonymous_client, email)) == (422, "invalidRequest")


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [(None, "Your Vanproof code"), ("fr", "Votre code Vanproof"), ("de", "Ihr Vanproof-Code")],
)
async def test_mail_uses_the_requested_language(
    anonymous_client, inbox, language, expected_subject
):
    await request_code(anonymous_client, inbox, language=language)

    assert inbox.messages[0]["Subject"] == expected_subject


async def test_known_and_unknown_addresses_get_the_same_response(client, anonymous_client):
    known_response = await create_challenge(anonymous_client, OWNER_EMAIL)
    unknown_response = await create_challenge(anonymous_client, "unknown@b.example")

    assert known_response.headers == unknown_response.headers
    assert list(known_response.json()) == list(unknown_response.json()) == ["challengeId"]


async def test_wrong_expired_and_unknown_codes_get_the_same_response(
    anonymous_client, inbox, database
):
    submission = await request_code(anonymous_client, inbox)

    wrong_response = await verify_code(anonymous_client, build_wrong_submission(submission))
    unknown_response = await verify_code(
        anonymous_client, submission | {"challengeId": create_id()}
    )
    database.execute("UPDATE challenges SET expires_at = expires_at - interval '10 minutes'")
    expired_response = await verify_code(anonymous_client, submission)

    assert get_error(wrong_response) == (400, "invalidCode")
    assert wrong_response.text == expired_response.text == unknown_response.text


async def test_no_code_is_valid_before_the_mail_job_runs(anonymous_client):
    challenge = (await create_challenge(anonymous_client)).json()

    response = await verify_code(anonymous_client, challenge | {"code": "000000"})

    assert get_error(response) == (400, "invalidCode")


async def test_code_is_single_use_under_concurrency(anonymous_client, inbox):
    submission = await request_code(anonymous_client, inbox)

    responses = await asyncio.gather(*(verify_code(anonymous_client, submission) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


async def test_second_request_leaves_the_first_code_valid(anonymous_client, inbox):
    first_submission = await request_code(anonymous_client, inbox)
    await request_code(anonymous_client, inbox)

    assert (await verify_code(anonymous_client, first_submission)).status_code == 200


async def test_challenge_row_does_not_contain_the_code(anonymous_client, inbox, database):
    submission = await request_code(anonymous_client, inbox)

    assert submission["code"] not in str(database.execute("SELECT * FROM challenges").fetchone())


async def test_challenge_allows_five_attempts_under_concurrency(anonymous_client, inbox):
    submission = await request_code(anonymous_client, inbox)

    error_counts = await submit_wrong_codes(anonymous_client, submission, 20)

    assert error_counts == {"invalidCode": 5, "tooManyAttempts": 15}


async def test_correct_code_is_refused_after_five_attempts(anonymous_client, inbox):
    submission = await request_code(anonymous_client, inbox)
    await submit_wrong_codes(anonymous_client, submission, 5)

    assert get_error(await verify_code(anonymous_client, submission)) == (429, "tooManyAttempts")


async def test_address_allows_ten_wrong_codes_a_day(anonymous_client, inbox):
    submissions = [await request_code(anonymous_client, inbox) for _ in range(3)]

    error_counts = await asyncio.gather(
        *(submit_wrong_codes(anonymous_client, submission, 5) for submission in submissions)
    )

    assert sum(error_counts, Counter()) == {"invalidCode": 10, "rateLimited": 5}


@pytest.mark.environment(WRONG_CODES_PER_EMAIL_PER_DAY=1)
async def test_correct_code_does_not_count_as_wrong(client, inbox):
    assert (await verify_code(client, await request_code(client, inbox))).status_code == 200


@pytest.mark.environment(WRONG_CODES_PER_IP_PER_DAY=2)
async def test_wrong_codes_are_limited_per_ip(anonymous_client, inbox):
    await submit_wrong_codes(anonymous_client, await request_code(anonymous_client, inbox), 2)
    submission = await request_code(anonymous_client, inbox, "second@b.example")

    assert get_error(await verify_code(anonymous_client, submission)) == (429, "rateLimited")


async def test_address_allows_five_requests_an_hour(create_client):
    responses = [
        await create_challenge(await create_client(f"192.0.2.{host}")) for host in range(6)
    ]

    assert [response.status_code for response in responses] == [200] * 5 + [429]
    assert int(responses[-1].headers["Retry-After"]) == pytest.approx(3600, abs=60)


@pytest.mark.environment(CODE_REQUESTS_PER_EMAIL_PER_HOUR=1)
async def test_limit_resets_after_its_window(anonymous_client, database):
    await create_challenge(anonymous_client)
    database.execute("UPDATE rate_limit_counters SET expires_at = expires_at - interval '1 hour'")

    assert (await create_challenge(anonymous_client)).status_code == 200


@pytest.mark.environment(CODE_REQUESTS_PER_IP_PER_HOUR=1)
@pytest.mark.parametrize(
    ("first_ip", "second_ip", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 200),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 200),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
    ],
)
async def test_requests_are_limited_per_ip(create_client, first_ip, second_ip, expected_status):
    await create_challenge(await create_client(first_ip), "first@b.example")

    response = await create_challenge(await create_client(second_ip), "second@b.example")

    assert response.status_code == expected_status


@pytest.mark.environment(CODE_REQUESTS_PER_EMAIL_PER_HOUR=1)
async def test_limit_does_not_affect_a_signed_in_device(client):
    assert (await create_challenge(client)).status_code == 429

    assert (await client.get("/sync/pull")).status_code == 200
