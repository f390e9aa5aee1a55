from datetime import timedelta
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

import aiosmtplib
import structlog

from innerleaf.auth.errors import MailUnavailableError
from innerleaf.settings import Settings

SMTP_TIMEOUT_SECONDS = 8

logger = structlog.get_logger()


async def send_verification_code(
    settings: Settings, email: str, verification_code: str, lifetime: timedelta
) -> None:
    message = EmailMessage()
    message["From"] = settings.mail_from
    message["To"] = email
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=parseaddr(settings.mail_from)[1].rpartition("@")[2])
    message["Subject"] = "Your Innerleaf sign-in code"
    message.set_content(
        f"Your Innerleaf code is {verification_code}.\n\n"
        f"It works once, for {lifetime // timedelta(minutes=1)} minutes.\n"
        "If you did not ask for it, you can ignore this email.\n"
    )
    try:
        await aiosmtplib.send(
            message,
            recipients=[email],
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_tls == "tls",
            start_tls=settings.smtp_tls == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
    except (aiosmtplib.SMTPException, OSError) as error:
        logger.error("mail_not_sent", error_type=type(error).__name__)
        raise MailUnavailableError from None
