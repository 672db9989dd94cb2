import hashlib
from io import BytesIO
from uuid import UUID
from zipfile import ZipFile

from httpx import AsyncClient

from app.main import app
from app.services import challenge_service
from tests.support.factories import create_id
from tests.support.processes import TIMEOUT_SECONDS

OWNER_EMAIL = "hello@alpine-vans.example"


def get_error(response):
    return response.status_code, response.json()["code"]


def compute_sha256(content):
    return hashlib.sha256(content).hexdigest()


async def create_challenge(client, email=OWNER_EMAIL, **fields):
    return await client.post("/auth/request", json={"email": email, **fields})


async def request_code(client, inbox, email=OWNER_EMAIL, **fields):
    """Request a code, run the mail job in this process and return the mailed submission."""
    challenge_id = (await create_challenge(client, email, **fields)).json()["challengeId"]
    resources = app.state.resources
    async with resources.create_session() as session:
        await challenge_service.send_code(session, resources.settings, UUID(challenge_id))
    return {"challengeId": challenge_id, "code": inbox.get_latest_code()}


def build_wrong_submission(submission):
    return submission | {"code": f"{(int(submission['code']) + 1) % 1_000_000:06d}"}


async def verify_code(client, submission, device_name="Pixel 9"):
    return await client.post("/auth/verify", json=submission | {"deviceName": device_name})


async def delete_account(client, inbox):
    return await client.post("/account/deletion", json=await request_code(client, inbox))


async def get_device_id(client):
    devices = (await client.get("/devices")).json()
    return next(device["id"] for device in devices if device["isCurrent"])


def build_op(entity, record):
    return {
        "id": create_id(),
        "entity": entity,
        "entityId": record["id"],
        "op": "delete" if record["deleted"] else "upsert",
        "payload": record,
    }


async def push_ops(client, ops):
    return (await client.post("/sync/push", json={"ops": ops})).raise_for_status().json()["results"]


async def push_record(client, entity, record):
    (result,) = await push_ops(client, [build_op(entity, record)])
    return result


async def pull_page(client, since=None):
    response = await client.get("/sync/pull", params={"since": since} if since else None)
    return response.raise_for_status().json()


def list_page_records(page):
    return [change["record"] for change in page["changes"]]


async def pull_records(client, since=None):
    page = await pull_page(client, since)
    remaining_records = await pull_records(client, page["nextCursor"]) if page["hasMore"] else []
    return list_page_records(page) + remaining_records


async def upload_media(client, content=b"photo", media_id=None, mime="image/jpeg", sha256=None):
    return await client.put(
        f"/media/{media_id or create_id()}",
        files={"file": ("file", content, mime)},
        headers={"X-Content-SHA256": sha256 or compute_sha256(content)},
    )


async def create_media(client, content=b"photo", mime="image/jpeg"):
    """Upload `content` and return its media reference."""
    reference = {"mediaId": create_id(), "sha256": compute_sha256(content)}
    (await upload_media(client, content, reference["mediaId"], mime)).raise_for_status()
    return reference


async def push_with_pdf(client, entity, record, pdf, field="pdfMediaId"):
    reference = await create_media(client, pdf, "application/pdf")
    return await push_record(
        client, entity, record | {"status": "finalised", field: reference["mediaId"]}
    )


async def post_push_body(client, body):
    return await client.post(
        "/sync/push", content=body, headers={"Content-Type": "application/json"}
    )


async def get_cursor(client):
    return (await pull_page(client))["nextCursor"]


async def download_evidence(client, report):
    response = (await client.get(f"/rentals/{report['rentalId']}/evidence")).raise_for_status()
    with ZipFile(BytesIO(response.content)) as archive:
        return {path: archive.read(path) for path in archive.namelist()}


def create_network_client(base_url, client, **options):
    """Return a client for a server process, with the token of the in-process `client`."""
    return AsyncClient(
        base_url=base_url,
        headers=client.headers,
        timeout=TIMEOUT_SECONDS,
        trust_env=False,
        **options,
    )
