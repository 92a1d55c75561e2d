from dahara.core.context import AppContext


def register_socket_handlers(context: AppContext) -> None:
    context.socket_server.on("connect", lambda *_: False)
