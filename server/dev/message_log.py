"""Every e-mail and SMS of the development stack, in a file that its processes share."""

import json
from dataclasses import asdict, dataclass
from pathlib import Path

from dahara.core.gateways import Gateways
from dahara.core.settings import Settings
from dahara.gateways import SmtpGateway
from dev.gateways import SentMessage
from dev.settings import get_state_path


@dataclass(frozen=True)
class MessageLog:
    path: Path

    def append_message(self, message: SentMessage) -> None:
        self.path.parent.mkdir(parents=True, exist_ok=True)
        # One unbuffered write in append mode does not interleave with other processes.
        with self.path.open("ab", buffering=0) as file:
            file.write(f"{json.dumps(asdict(message))}\n".encode())
        first_line, _, _ = message.text.partition("\n")
        print(f"Message to {message.to}: {first_line}", flush=True)

    def read_messages(self) -> list[SentMessage]:
        """Return the messages, newest first."""
        lines = self.path.read_text().splitlines() if self.path.exists() else []
        return [SentMessage(**json.loads(line)) for line in reversed(lines)]


@dataclass(frozen=True)
class FakeSmsGateway:
    log: MessageLog

    async def send_sms(self, *, to: str, text: str) -> None:
        self.log.append_message(SentMessage(to=to, text=text))


def get_message_log() -> MessageLog:
    return MessageLog(get_state_path("messages"))


def create_dev_gateways(settings: Settings, log: MessageLog) -> Gateways:
    """E-mail takes the real SMTP path to `dev.smtp_sink`, which appends it to the same log."""
    return Gateways(email=SmtpGateway(settings), sms=FakeSmsGateway(log))
