import pytest

from app.services.merge import merge_record
from tests.support.contracts import load_cases


@pytest.mark.parametrize("case", load_cases("mergeCases.json"))
def test_merge_agrees_with_the_app(case):
    assert merge_record(case["serverVersion"], case["deviceVersion"]) == case["expected"]
