import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import socketio
from fastapi import FastAPI

from dahara.api import BODY_LIMIT_BYTES_BY_PATH, ROUTERS
from dahara.core.body_limit import BodyLimitMiddleware
from dahara.core.context import AppContext
from dahara.core.error_handlers import ErrorResponse, register_error_handlers
from dahara.core.gateways import Gateways
from dahara.core.settings import Settings
from dahara.realtime.handlers import register_socket_handlers

_GC_ALLOCATION_THRESHOLD = 50_000


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    # A response allocates thousands of short-lived lists. With the defaults, they trigger full
    # collections of every imported module's objects, which pause all requests for 100 ms.
    gc.freeze()
    gc.set_threshold(_GC_ALLOCATION_THRESHOLD)
    yield
    await app.state.context.engine.dispose()


def create_api() -> FastAPI:
    """Build the HTTP interface alone; the OpenAPI export needs no settings."""
    app = FastAPI(
        title="Dahara",
        version="0.2.0",
        lifespan=manage_lifespan,
        # The function's name becomes the name of the generated client's endpoint.
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        responses={"4XX": {"model": ErrorResponse}},
    )
    app.add_middleware(BodyLimitMiddleware, limit_bytes_by_path=BODY_LIMIT_BYTES_BY_PATH)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, gateways: Gateways) -> FastAPI:
    context = AppContext(settings, gateways)
    register_socket_handlers(context)
    app = create_api()
    app.state.context = context
    app.mount("/socket.io", socketio.ASGIApp(context.socket_server))
    return app
