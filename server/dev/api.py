"""The development entry of the API: `python -m dev.api`."""

import uvicorn
from fastapi.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from dahara.core.emails import Email
from dahara.core.phones import Phone
from dahara.core.settings import Settings
from dahara.main import create_app
from dev.gateways import SentMessage
from dev.message_log import MessageLog, create_dev_gateways, get_message_log
from dev.settings import LOOPBACK_HOST, build_dev_settings, get_api_port

MAX_LISTED_MESSAGES = 100


def create_dev_app(settings: Settings, log: MessageLog) -> ASGIApp:
    app = create_app(settings, create_dev_gateways(settings, log))

    @app.get("/dev/messages")
    def list_sent_messages(to: Email | Phone | None = None) -> dict[str, list[SentMessage]]:
        messages = [item for item in log.read_messages() if to in (None, item.to.lower())]
        return {"items": messages[:MAX_LISTED_MESSAGES]}

    # Wrapped around the app, so that the preview can also read a 500.
    return CORSMiddleware(
        app,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After", "Content-Disposition"],
    )


if __name__ == "__main__":
    uvicorn.run(
        create_dev_app(build_dev_settings(), get_message_log()),
        host=LOOPBACK_HOST,
        port=get_api_port(),
        access_log=False,
        log_level="warning",
        timeout_graceful_shutdown=2,
    )
