import json

import pytest

from app.cli import PROJECT_DIRECTORY


def load_cases(file_name):
    """Load cases that the app's tests read too."""
    cases = json.loads((PROJECT_DIRECTORY.parent / "test" / "contracts" / file_name).read_bytes())
    return [pytest.param(case, id=case["name"]) for case in cases]
