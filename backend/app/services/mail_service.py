from datetime import timedelta
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

import aiosmtplib

from app.errors import MailDeliveryError
from app.settings import Settings
from app.translations import TRANSLATIONS

SMTP_TIMEOUT_SECONDS = 20


async def send_code_mail(
    settings: Settings, recipient: str, language: str, code: str, lifetime: timedelta
) -> None:
    text = TRANSLATIONS[language]["mail"]
    message = EmailMessage()
    message["From"] = settings.mail_from
    message["To"] = recipient
    message["Subject"] = text["subject"]
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(
        text["body"].format(code=code, minutes=lifetime // timedelta(minutes=1)),
        cte="quoted-printable",
    )
    await send_message(settings, message)


async def send_message(settings: Settings, message: EmailMessage) -> None:
    try:
        await aiosmtplib.send(
            message,
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
    except (aiosmtplib.SMTPException, OSError) as error:
        # A reply to the recipient or the content can quote either, and Celery logs this error.
        can_quote_message = isinstance(
            error, aiosmtplib.SMTPDataError | aiosmtplib.SMTPRecipientsRefused
        )
        cause = type(error).__name__ if can_quote_message else repr(error)
        raise MailDeliveryError(
            f"delivery through {settings.smtp_host}:{settings.smtp_port} failed: {cause}"
        ) from None
