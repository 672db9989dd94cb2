import ssl
import traceback
from datetime import timedelta

import pytest

from app.errors import MailDeliveryError
from app.services.mail_service import send_code_mail
from app.settings import Settings
from tests.support.api import OWNER_EMAIL
from tests.support.mail import run_smtp_server

CODE = "481926"

# An empty variable selects the default.
pytestmark = [pytest.mark.usefixtures("environment"), pytest.mark.environment(SMTP_SECURITY="")]


@pytest.fixture
def server_context(certificate_authority):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


@pytest.fixture
def trusted_authority(certificate_authority, monkeypatch):
    with certificate_authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        yield


async def send_mail(inbox, **overrides):
    settings = Settings(smtp_port=inbox.port, **overrides)
    await send_code_mail(settings, OWNER_EMAIL, "en", CODE, timedelta(minutes=10))


async def test_mail_is_delivered_with_starttls_by_default(server_context, trusted_authority):
    with run_smtp_server(tls_context=server_context, require_starttls=True) as inbox:
        await send_mail(inbox)

    assert inbox.get_latest_code() == CODE


async def test_mail_is_delivered_with_implicit_tls(server_context, trusted_authority):
    with run_smtp_server(ssl_context=server_context) as inbox:
        await send_mail(inbox, smtp_security="tls")

    assert inbox.get_latest_code() == CODE


async def test_server_without_tls_is_refused_by_default(inbox):
    with pytest.raises(MailDeliveryError, match="STARTTLS"):
        await send_mail(inbox)

    assert inbox.messages == []


async def test_untrusted_certificate_is_refused(server_context):
    with (
        run_smtp_server(tls_context=server_context) as inbox,
        pytest.raises(MailDeliveryError, match="CERTIFICATE_VERIFY_FAILED"),
    ):
        await send_mail(inbox)


async def test_delivery_error_omits_a_reply_that_quotes_the_code(inbox):
    inbox.reply = f"554 Rejected content: {CODE}"

    with pytest.raises(MailDeliveryError) as failure:
        await send_mail(inbox)

    assert CODE not in "".join(traceback.format_exception(failure.value))
