import hashlib
import json
import re
from contextlib import suppress

import orjson
import rfc8785
from pydantic_core import SchemaValidator, core_schema

from app.schemas.base import JsonObject

# RFC 8785 writes `1.0` as `1`, and starts to use an exponent at other magnitudes than orjson.
# Pydantic's regex engine searches a report for these five times faster than `re`.
NON_CANONICAL_NUMBER = SchemaValidator(core_schema.str_schema(pattern=r"(\.0|e[-+][0-9]+)[,\]}]"))
# A key with a character from U+E000 to U+FFFF, which UTF-16 sorts after emoji. There is one
# pattern for each lead byte, because `re` is fast only with a literal prefix.
NON_CANONICAL_KEYS = {
    b"\xee": re.compile(rb'\xee(?:[^"\\\xee]|\\.)*+":'),
    b"\xef": re.compile(rb'\xef(?:[^"\\\xef]|\\.)*+":'),
}


def is_canonical(sorted_json: bytes) -> bool:
    """Tell whether sorted orjson output is RFC 8785. A match inside a string only costs time."""
    if NON_CANONICAL_NUMBER.isinstance_python(sorted_json):
        return False
    return not any(
        lead_byte in sorted_json and pattern.search(sorted_json)
        for lead_byte, pattern in NON_CANONICAL_KEYS.items()
    )


def canonicalise_json(content: JsonObject) -> bytes:
    """Return `content` as RFC 8785 JSON, using the much faster orjson where the two agree."""
    with suppress(orjson.JSONEncodeError):
        sorted_json = orjson.dumps(content, option=orjson.OPT_SORT_KEYS | orjson.OPT_STRICT_INTEGER)
        if is_canonical(sorted_json):
            return sorted_json
    # RFC 8785 treats every number as a double, but the library refuses an `int` above 2**53.
    return rfc8785.dumps(json.loads(json.dumps(content), parse_int=float))


def compute_fingerprint(signed_content: JsonObject) -> str:
    return hashlib.sha256(canonicalise_json(signed_content)).hexdigest()
