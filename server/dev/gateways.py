from dataclasses import dataclass, field

from dahara.core.gateways import DeliveryError


@dataclass(frozen=True)
class SentMessage:
    to: str
    text: str
    subject: str = ""


@dataclass
class RecordingGateway:
    """An e-mail and SMS gateway that keeps messages in memory instead of sending them."""

    messages: list[SentMessage] = field(default_factory=list)
    is_available: bool = True

    async def send_email(self, *, to: str, subject: str, text: str) -> None:
        self._record_message(SentMessage(to=to, text=text, subject=subject))

    async def send_sms(self, *, to: str, text: str) -> None:
        self._record_message(SentMessage(to=to, text=text))

    def _record_message(self, message: SentMessage) -> None:
        if not self.is_available:
            raise DeliveryError("RecordingGateway.is_available is False")
        self.messages.append(message)
