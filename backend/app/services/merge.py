"""The conflict rule. `test/contracts/mergeCases.json` keeps it equal to the app's."""

from app.schemas.base import JsonObject

WRITE_ONCE_FIELDS = ("pdfMediaId", "diffPdfMediaId", "sentAt")


def is_signed_record(record: JsonObject) -> bool:
    return "signedContent" in record


def merge_record(server_version: JsonObject, device_version: JsonObject) -> JsonObject:
    if is_signed_record(server_version) and is_signed_record(device_version):
        return merge_signed_record(server_version, device_version)
    if get_precedence(device_version) > get_precedence(server_version):
        return device_version
    return server_version


def get_precedence(record: JsonObject) -> tuple[bool, str, bool]:
    """Signed beats unsigned, then later beats earlier, then live beats deleted."""
    return is_signed_record(record), record["updatedAt"], not record["deleted"]


def merge_signed_record(server_version: JsonObject, device_version: JsonObject) -> JsonObject:
    merged = dict(server_version)
    merged["updatedAt"] = max(server_version["updatedAt"], device_version["updatedAt"])
    if device_version["status"] == "finalised":
        merged["status"] = "finalised"
    for field in WRITE_ONCE_FIELDS:
        if field in merged and merged[field] is None:
            merged[field] = device_version.get(field)
    return merged
