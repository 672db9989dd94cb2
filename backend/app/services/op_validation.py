"""The checks of a pushed op that need no stored data."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass
from typing import Any
from uuid import UUID

import orjson
from pydantic import TypeAdapter, ValidationError
from rfc8785 import CanonicalizationError

from app.errors import OpRejectedError
from app.schemas.base import JsonObject
from app.schemas.errors import format_validation_errors
from app.schemas.records import RECORD_ADAPTERS, Entity
from app.schemas.sync import PushOp, RejectionReason
from app.services import record_rules
from app.services.fingerprint import compute_fingerprint
from app.services.merge import is_signed_record

OP_ADAPTER = TypeAdapter(PushOp)
RULES_BY_ENTITY: dict[Entity, Callable[[Any], Iterator[str]]] = {
    "rental": record_rules.find_rental_violations,
    "report": record_rules.find_report_violations,
    "addendum": record_rules.find_addendum_violations,
}


@dataclass(frozen=True)
class ValidOp:
    id: str
    entity: Entity
    record_id: UUID
    payload: JsonObject
    payload_json: bytes


def validate_op(raw_op: JsonObject) -> ValidOp:
    try:
        op = OP_ADAPTER.validate_python(raw_op)
        payload = op["payload"]
        known_fields = RECORD_ADAPTERS[op["entity"]].validate_python(payload)
        payload_json = orjson.dumps(payload)
    except ValidationError as error:
        detail = format_validation_errors(error.errors(include_url=False))
        raise OpRejectedError(RejectionReason.INVALID_RECORD, detail) from error
    except orjson.JSONEncodeError as error:
        detail = "payload contains a lone surrogate or is nested too deeply"
        raise OpRejectedError(RejectionReason.INVALID_RECORD, detail) from error

    if violation := next(find_violations(op, known_fields), None):
        raise OpRejectedError(RejectionReason.INVALID_RECORD, violation)
    if is_signed_record(payload):
        check_fingerprint(payload)
    return ValidOp(op["id"], op["entity"], UUID(op["entityId"]), payload, payload_json)


def find_violations(op: PushOp, known_fields: JsonObject) -> Iterator[str]:
    if known_fields["id"] != op["entityId"]:
        yield "payload.id must equal entityId"
    # As an unknown field it would be unvalidated, yet make the record count as signed.
    if is_signed_record(op["payload"]) and not is_signed_record(known_fields):
        yield "signedContent is allowed only in a signed report or an addendum"
    if find_rule_violations := RULES_BY_ENTITY.get(op["entity"]):
        yield from find_rule_violations(known_fields)


def check_fingerprint(record: JsonObject) -> None:
    try:
        expected_fingerprint = compute_fingerprint(record["signedContent"])
    except CanonicalizationError as error:
        raise OpRejectedError(RejectionReason.INVALID_RECORD, f"signedContent: {error}") from error
    if record["fingerprint"] != expected_fingerprint:
        raise OpRejectedError(
            RejectionReason.FINGERPRINT_MISMATCH,
            f"fingerprint must be {expected_fingerprint}, received {record['fingerprint']}",
        )
