import ssl

import pytest

from tests.support.api import (
    create_network_client,
    pull_records,
    push_with_pdf,
)
from tests.support.processes import TIMEOUT_SECONDS, find_free_port, run_api, run_module
from tests.support.report_factories import (
    build_signed_report,
)


@pytest.mark.environment(AUTH_SECRET="", MEDIA_SECRET="short-secret")
def test_server_refuses_to_start_without_valid_secrets(environment, tmp_path):
    log_path = tmp_path / "api.log"

    with run_module(log_path, "uvicorn", "app.main:app", f"--port={find_free_port()}") as process:
        exit_code = process.wait(TIMEOUT_SECONDS)

    log = log_path.read_text()
    assert exit_code != 0
    assert "auth_secret" in log
    assert "media_secret" in log
    assert "short-secret" not in log


async def test_sync_works_over_tls(client, certificate_authority, tmp_path):
    pem_path = tmp_path / "server.pem"
    certificate = certificate_authority.issue_cert("127.0.0.1")
    certificate.private_key_and_cert_chain_pem.write_to_path(pem_path)
    client_context = ssl.create_default_context()
    certificate_authority.configure_trust(client_context)

    with run_api(tmp_path, f"--ssl-certfile={pem_path}") as api_process:
        base_url = f"https://{api_process.address}"
        async with create_network_client(base_url, client, verify=client_context) as tls_client:
            await push_with_pdf(tls_client, "report", build_signed_report(), b"%PDF")
            (report,) = await pull_records(tls_client)
            response = await tls_client.get(f"/media/{report['pdfMediaId']}")

    assert response.content == b"%PDF"
