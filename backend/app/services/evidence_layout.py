"""Names the files of an evidence archive. User text enters a path only as an ASCII slug."""

from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass
from uuid import UUID

from slugify import slugify

from app.models import RecordPdf
from app.schemas.base import JsonObject

MAX_SLUG_LENGTH = 40
LABEL_BY_REPORT_TYPE = {"checkin": "check-in", "checkout": "check-out"}


@dataclass(frozen=True)
class MediaEntry:
    """`path_stem` lacks the extension, which the stored MIME type decides."""

    path_stem: str
    media_id: UUID
    # None for a PDF, which is built after signing.
    signed_sha256: str | None


def build_slug(text: str) -> str:
    return slugify(text, max_length=MAX_SLUG_LENGTH)


def build_archive_name(record: JsonObject) -> str:
    plate = record["signedContent"]["vehicle"]["plate"]
    return build_slug(f"evidence {plate} {record['rentalId'][:8]}") + ".zip"


def get_record_label(record: JsonObject) -> str:
    return LABEL_BY_REPORT_TYPE[record["type"]] if "type" in record else "addendum"


def build_directory_name(record: JsonObject, number: int) -> str:
    """End with the reference that is printed on each page of the record's PDF."""
    return f"{number:02d}-{get_record_label(record)}-{record['id'][:8].upper()}"


def list_media_entries(
    directory: str, record: JsonObject, pdfs: list[RecordPdf]
) -> list[MediaEntry]:
    entries = []
    name_counts: Counter[str] = Counter()
    for pdf in pdfs:
        name = "comparison" if pdf.is_differential else get_record_label(record)
        name_counts[name] += 1
        suffix = f"-{name_counts[name]}" if name_counts[name] > 1 else ""
        entries.append(MediaEntry(f"{directory}/{name}{suffix}", pdf.media_id, None))

    entries.extend(
        MediaEntry(f"{directory}/{name}", UUID(image["mediaId"]), image["sha256"])
        for name, image in name_images(record["signedContent"])
        if image is not None
    )
    return entries


def name_images(content: JsonObject) -> Iterator[tuple[str, JsonObject | None]]:
    zone_entries = content.get("zoneEntries", [])
    subject_names = {entry["id"]: entry["zoneNameSnapshot"] for entry in zone_entries} | {
        entry["id"]: entry["nameSnapshot"] for entry in content.get("equipmentEntries", [])
    }
    for number, photo in enumerate(content["photos"], start=1):
        subject_name = subject_names.get(photo["equipmentEntryId"] or photo["zoneEntryId"], "")
        default_slug = "odometer" if photo["kind"] == "odometer" else "photo"
        yield f"photos/{number:03d}-{build_slug(subject_name) or default_slug}", photo

    for number, entry in enumerate(zone_entries, start=1):
        if entry["knownDamage"]:
            slug = build_slug(entry["zoneNameSnapshot"]) or "zone"
            yield f"known-damage/{number:02d}-{slug}", entry["knownDamage"]["photo"]

    yield "signatures/owner", content.get("ownerSignature")
    yield "signatures/renter", content.get("renterSignature")
    yield "signatures/author", content.get("signature")
    if declaration := content.get("declaration"):
        yield "signatures/declaration", declaration["signature"]
    yield "logo", content["branding"]["logo"]
