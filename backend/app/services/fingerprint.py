import hashlib
import json
import re
from contextlib import suppress

import orjson
import rfc8785

from app.schemas.base import JsonObject

# Sorted orjson output is RFC 8785 unless it contains one of these. A match inside a string
# only costs time. They are separate patterns because `re` scans for a literal prefix quickly.
NON_CANONICAL_PATTERNS = (
    # A whole float: RFC 8785 writes `1.0` as `1`.
    re.compile(rb"\.0[,\]}]"),
    # An exponent: RFC 8785 starts to use one at other magnitudes.
    re.compile(rb"e[-+][0-9]+[,\]}]"),
    # A key with a character from U+E000 to U+FFFF, which UTF-16 sorts after emoji.
    re.compile(rb'\xee(?:[^"\\\xee]|\\.)*+":'),
    re.compile(rb'\xef(?:[^"\\\xef]|\\.)*+":'),
)


def canonicalise_json(content: JsonObject) -> bytes:
    """Return `content` as RFC 8785 JSON, using the much faster orjson where the two agree."""
    with suppress(orjson.JSONEncodeError):
        sorted_json = orjson.dumps(content, option=orjson.OPT_SORT_KEYS | orjson.OPT_STRICT_INTEGER)
        if not any(pattern.search(sorted_json) for pattern in NON_CANONICAL_PATTERNS):
            return sorted_json
    # RFC 8785 treats every number as a double, but the library refuses an `int` above 2**53.
    return rfc8785.dumps(json.loads(json.dumps(content), parse_int=float))


def compute_fingerprint(signed_content: JsonObject) -> str:
    return hashlib.sha256(canonicalise_json(signed_content)).hexdigest()
