"""Single-use codes that prove control of an e-mail address."""

import asyncio
import hmac
import secrets
from datetime import timedelta
from uuid import UUID

from celery import Celery
from sqlalchemy.ext.asyncio import AsyncSession

from app.database import begin_transaction
from app.errors import DomainError, InvalidCodeError
from app.models import Challenge
from app.repositories import challenge_repository
from app.schemas.auth import CodeRequest, CodeSubmission
from app.schemas.errors import ErrorCode
from app.services import mail_service
from app.services.rate_limit_service import DAY, HOUR, RateLimit, consume_quota, refund_quota
from app.services.tokens import compute_hmac
from app.settings import Settings
from app.task_queue import SEND_CODE_TASK
from app.translations import DEFAULT_LANGUAGE

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5


def compute_code_hmac(settings: Settings, challenge_id: UUID, code: str) -> bytes:
    return compute_hmac(settings, "code", f"{challenge_id}:{code}")


async def create_challenge(
    session: AsyncSession,
    settings: Settings,
    task_queue: Celery,
    request: CodeRequest,
    client_ip: str,
) -> UUID:
    async with begin_transaction(session):
        await consume_quota(
            session,
            settings,
            RateLimit("code-request", client_ip, settings.code_requests_per_ip_per_hour, HOUR),
            RateLimit(
                "code-request", request.email, settings.code_requests_per_email_per_hour, HOUR
            ),
        )
        challenge_id = await challenge_repository.create_challenge(
            session, request.email, request.language or DEFAULT_LANGUAGE, CODE_LIFETIME
        )
    await asyncio.to_thread(task_queue.send_task, SEND_CODE_TASK, [str(challenge_id)])
    return challenge_id


async def send_code(session: AsyncSession, settings: Settings, challenge_id: UUID) -> None:
    """Generate the code in the mail job, so that the broker never stores it."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    async with begin_transaction(session):
        challenge = await challenge_repository.set_code_hmac(
            session, challenge_id, compute_code_hmac(settings, challenge_id, code)
        )
    if challenge is not None:
        await mail_service.send_code_mail(
            settings, challenge.email, challenge.language, code, CODE_LIFETIME
        )


async def redeem_code(
    session: AsyncSession, settings: Settings, submission: CodeSubmission, client_ip: str
) -> str:
    """Consume the challenge and return the address that its code was sent to."""
    # The attempt is committed as a wrong code before the comparison, so that concurrent
    # guesses cannot exceed a limit. A correct code is refunded.
    async with begin_transaction(session):
        challenge = await consume_attempt(session, submission.challenge_id)
        limits = (
            RateLimit("wrong-code", client_ip, settings.wrong_codes_per_ip_per_day, DAY),
            RateLimit("wrong-code", challenge.email, settings.wrong_codes_per_email_per_day, DAY),
        )
        await consume_quota(session, settings, *limits)

    submitted_hmac = compute_code_hmac(settings, challenge.id, submission.code)
    if not hmac.compare_digest(submitted_hmac, challenge.code_hmac or b""):
        raise InvalidCodeError

    async with begin_transaction(session):
        if not await challenge_repository.delete_challenge(session, challenge.id):
            raise InvalidCodeError
        await refund_quota(session, settings, *limits)
    return challenge.email


async def consume_attempt(session: AsyncSession, challenge_id: UUID) -> Challenge:
    challenge = await challenge_repository.increment_attempt_count(
        session, challenge_id, MAX_ATTEMPT_COUNT
    )
    if challenge is not None:
        return challenge
    if await challenge_repository.has_unexpired_challenge(session, challenge_id):
        raise DomainError(
            ErrorCode.TOO_MANY_ATTEMPTS,
            f"challengeId has used its {MAX_ATTEMPT_COUNT} attempts, request a new code",
        )
    raise InvalidCodeError
