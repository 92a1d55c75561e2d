"""The production entry of the API: `uvicorn dahara.asgi:app`."""

from dahara.core.logs import configure_logging
from dahara.core.request_logs import RequestLogMiddleware
from dahara.core.settings import Settings
from dahara.gateways import create_gateways
from dahara.main import create_app
from dahara.startup import check_database_locale, load_settings

settings = load_settings(Settings)
check_database_locale(settings.database_url)
configure_logging()
app = RequestLogMiddleware(create_app(settings, create_gateways(settings)))
