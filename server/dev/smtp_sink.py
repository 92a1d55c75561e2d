"""A local SMTP server that logs e-mail instead of delivering it: `python -m dev.smtp_sink`."""

import asyncio
from contextlib import suppress
from dataclasses import dataclass
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.gateways import SentMessage
from dev.message_log import MessageLog, get_message_log
from dev.settings import LOOPBACK_HOST, get_smtp_port


@dataclass(frozen=True)
class LoggingHandler:
    log: MessageLog

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        text = message.get_content().replace("\r\n", "\n")
        for recipient in envelope.rcpt_tos:
            self.log.append_message(SentMessage(recipient, text, subject=str(message["Subject"])))
        return "250 OK"


async def start_smtp_sink(log: MessageLog, *, port: int) -> asyncio.Server:
    return await asyncio.get_running_loop().create_server(
        lambda: SMTP(LoggingHandler(log), hostname="localhost"), LOOPBACK_HOST, port
    )


async def serve_smtp_sink() -> None:
    port = get_smtp_port()
    try:
        server = await start_smtp_sink(get_message_log(), port=port)
    except OSError as error:
        raise SystemExit(f"Cannot listen on SMTP_PORT {port}: {error.strerror}") from error
    print(f"SMTP sink listening on {LOOPBACK_HOST}:{port}", flush=True)
    await server.serve_forever()


if __name__ == "__main__":
    with suppress(KeyboardInterrupt):
        asyncio.run(serve_smtp_sink())
