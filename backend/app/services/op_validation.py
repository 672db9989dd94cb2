"""The checks of a pushed op that need no stored data."""

from collections.abc import Callable, Iterator
from typing import Any, NamedTuple, TypeVar

import orjson
from pydantic import TypeAdapter, ValidationError
from rfc8785 import CanonicalizationError

from app.errors import InvalidRecordError, OpRejectedError
from app.schemas.base import JsonObject
from app.schemas.errors import format_validation_errors
from app.schemas.records import METADATA_ADAPTERS, RECORD_ADAPTERS, Entity
from app.schemas.sync import PushOp, RejectionReason
from app.services import record_rules
from app.services.fingerprint import compute_fingerprint
from app.services.merge import is_signed_record

Fields = TypeVar("Fields")

OP_ADAPTER = TypeAdapter(PushOp)
RULES_BY_ENTITY: dict[Entity, Callable[[Any], Iterator[str]]] = {
    "rental": record_rules.find_rental_violations,
    "report": record_rules.find_report_violations,
    "addendum": record_rules.find_addendum_violations,
}


class ParsedOp(NamedTuple):
    id: str
    entity: Entity
    record_id: str
    payload: JsonObject
    payload_json: bytes


def parse_op(raw_op: JsonObject) -> ParsedOp:
    """Validate every field that merging reads. `validate_record` must pass before a commit."""
    op = validate_fields(OP_ADAPTER, raw_op)
    payload = op["payload"]
    metadata = validate_fields(METADATA_ADAPTERS[op["entity"]], payload)
    if metadata["id"] != op["entityId"]:
        raise InvalidRecordError("payload.id must equal entityId")
    # As an unknown field it would be unvalidated, yet make the record count as signed.
    if is_signed_record(payload) and "fingerprint" not in metadata:
        raise InvalidRecordError("signedContent is allowed only in a signed report or an addendum")
    try:
        payload_json = orjson.dumps(payload)
    except orjson.JSONEncodeError as error:
        detail = "payload contains a lone surrogate or is nested too deeply"
        raise InvalidRecordError(detail) from error
    return ParsedOp(op["id"], op["entity"], op["entityId"].lower(), payload, payload_json)


def validate_record(op: ParsedOp) -> None:
    """Validate all of `op.payload`: its fields, the rules between them and its fingerprint."""
    known_fields = validate_fields(RECORD_ADAPTERS[op.entity], op.payload)
    find_violations = RULES_BY_ENTITY.get(op.entity)
    if find_violations and (violation := next(find_violations(known_fields), None)):
        raise InvalidRecordError(violation)
    if is_signed_record(op.payload):
        check_fingerprint(op.payload)


def validate_fields(adapter: TypeAdapter[Fields], value: object) -> Fields:
    try:
        return adapter.validate_python(value)
    except ValidationError as error:
        detail = format_validation_errors(error.errors(include_url=False))
        raise InvalidRecordError(detail) from error


def check_fingerprint(record: JsonObject) -> None:
    try:
        expected_fingerprint = compute_fingerprint(record["signedContent"])
    except CanonicalizationError as error:
        raise InvalidRecordError(f"signedContent: {error}") from error
    if record["fingerprint"] != expected_fingerprint:
        raise OpRejectedError(
            RejectionReason.FINGERPRINT_MISMATCH,
            f"fingerprint must be {expected_fingerprint}, received {record['fingerprint']}",
        )
