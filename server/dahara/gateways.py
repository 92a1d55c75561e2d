"""The real implementations of the interfaces in `core/gateways.py`."""

from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from urllib.parse import urlsplit

import aiosmtplib
import httpx

from dahara.core.gateways import DeliveryError, Gateways
from dahara.core.settings import Settings

DELIVERY_TIMEOUT_S = 10


@dataclass(frozen=True)
class SmtpGateway:
    settings: Settings

    async def send_email(self, *, to: str, subject: str, text: str) -> None:
        settings = self.settings
        message = EmailMessage()
        message["From"] = settings.smtp_sender
        message["To"] = to
        # A subject can quote a user's text, and a header cannot hold a line break.
        message["Subject"] = " ".join(subject.split())
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=urlsplit(settings.public_url).hostname)
        message.set_content(text, cte="quoted-printable")
        password = settings.smtp_password
        try:
            await aiosmtplib.send(
                message,
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                start_tls=settings.smtp_start_tls,
                timeout=DELIVERY_TIMEOUT_S,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            # The text of the error can name the recipient, which must stay out of logs.
            raise DeliveryError(f"SMTP delivery failed with {type(error).__name__}") from error


@dataclass(frozen=True)
class HttpSmsGateway:
    """Sends `{"to": "+972…", "text": "…"}` to `url`; a 2xx status means accepted."""

    url: str

    async def send_sms(self, *, to: str, text: str) -> None:
        try:
            async with httpx.AsyncClient(timeout=DELIVERY_TIMEOUT_S) as client:
                response = await client.post(self.url, json={"to": to, "text": text})
        except httpx.HTTPError as error:
            raise DeliveryError(f"SMS delivery failed with {type(error).__name__}") from error
        if not response.is_success:
            raise DeliveryError(f"SMS_GATEWAY_URL returned status {response.status_code}")


def create_gateways(settings: Settings) -> Gateways:
    sms = HttpSmsGateway(settings.sms_gateway_url) if settings.sms_gateway_url else None
    return Gateways(email=SmtpGateway(settings), sms=sms)
