import subprocess
import sys
from pathlib import Path

import pytest

from app.cli import OPENAPI_PATH

UNREACHABLE_LIMIT = 100_000


@pytest.mark.environment(
    CODE_REQUESTS_PER_EMAIL_PER_HOUR=UNREACHABLE_LIMIT,
    CODE_REQUESTS_PER_IP_PER_HOUR=UNREACHABLE_LIMIT,
    PDF_LOOKUPS_PER_IP_PER_HOUR=UNREACHABLE_LIMIT,
)
async def test_schemathesis_finds_no_server_error(api_process, client, tmp_path):
    command = [
        # `poetry -C` writes a relative shebang, which fails in another working directory.
        sys.executable,
        Path(sys.executable).with_name("schemathesis"),
        "run",
        OPENAPI_PATH,
        f"--url=http://{api_process.address}",
        f"--header=Authorization: {client.headers['Authorization']}",
        "--checks=not_a_server_error,status_code_conformance,response_schema_conformance",
        # It takes no input, and would revoke the token for the remaining operations.
        "--exclude-operation-id=revokeCurrentDevice",
        "--phases=fuzzing",
        "--max-examples=25",
        "--seed=1",
        "--suppress-health-check=all",
    ]

    result = subprocess.run(command, cwd=tmp_path, capture_output=True, text=True, timeout=300)

    assert result.returncode == 0, result.stdout + result.stderr
