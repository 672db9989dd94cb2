import pytest
import rfc8785
from hypothesis import HealthCheck, given, settings, strategies

from app.services.fingerprint import canonicalise_json, compute_fingerprint
from tests.support.contracts import load_cases

TEXTS = strategies.text() | strategies.text('a"\\:é\ue000\ufb33😀', max_size=3)
NUMBERS = (
    strategies.floats(allow_nan=False, allow_infinity=False)
    | strategies.floats(-0.001, 0.001)
    | strategies.integers(-(2**53) + 1, 2**53 - 1)
)
VALUES = NUMBERS | TEXTS | strategies.none() | strategies.lists(NUMBERS, max_size=2)


@pytest.mark.parametrize("case", load_cases("fingerprintCases.json"))
def test_fingerprint_agrees_with_the_app(case):
    assert canonicalise_json(case["signedContent"]).decode() == case["canonicalJson"]
    assert compute_fingerprint(case["signedContent"]) == case["fingerprint"]


@settings(max_examples=1_000, deadline=None, suppress_health_check=[HealthCheck.too_slow])
@given(strategies.dictionaries(TEXTS, VALUES, max_size=3))
def test_canonical_json_equals_the_reference_implementation(content):
    assert canonicalise_json(content) == rfc8785.dumps(content)
