"""The Socket.IO events that clients send. Each one authorises the caller again."""

import asyncio
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from functools import partial

import socketio
from pydantic import ValidationError
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.auth.access_tokens import decode_access_token
from dahara.auth.dependencies import Caller, load_caller
from dahara.chat.access import require_open_conversation
from dahara.chat.sending import send_message
from dahara.core.clock import get_now
from dahara.core.context import AppContext
from dahara.core.errors import ApiError, InvalidInputError, NotFoundError, UnauthorizedError
from dahara.core.schemas import ApiModel
from dahara.groups.models import Group
from dahara.groups.predicates import is_group_open_to
from dahara.realtime.connections import register_connection, unregister_connection
from dahara.realtime.events import get_user_room
from dahara.realtime.schemas import JoinRequest, JoinResult, SendRequest, SocketCredentials

EventHandler = Callable[[AsyncSession, Caller, object], Awaitable[ApiModel]]


@dataclass(frozen=True)
class _Connection:
    token: str
    expiry_task: asyncio.Task[None]


def _serialize_error(error: ApiError) -> dict[str, str]:
    return {"code": error.code, "message": error.message}


async def _handle_join(session: AsyncSession, caller: Caller, payload: object) -> ApiModel:
    """Confirm access. Delivery does not depend on it: events go to per-user rooms."""
    request = JoinRequest.model_validate(payload)
    conversation_id = request.conversation_id or await session.scalar(
        select(Group.conversation_id).where(
            Group.id == request.group_id, is_group_open_to(caller.id)
        )
    )
    if conversation_id is None:
        raise NotFoundError("Group", request.group_id)
    conversation = await require_open_conversation(
        session, conversation_id=conversation_id, viewer_id=caller.id
    )
    return JoinResult(conversation_id=conversation_id, last_sequence=conversation.last_sequence)


async def _handle_send(session: AsyncSession, caller: Caller, payload: object) -> ApiModel:
    request = SendRequest.model_validate(payload)
    return await send_message(
        session, conversation_id=request.conversation_id, sender_id=caller.id, body=request
    )


class _SocketHandlers:
    def __init__(self, context: AppContext) -> None:
        self._context = context
        self._server = context.socket_server
        self._connections: dict[str, _Connection] = {}

    async def handle_connect(self, socket_id: str, _environ: object, auth: object = None) -> None:
        try:
            token = self._read_token(auth)
            claims = decode_access_token(self._context.settings, token)
            async with self._context.open_transaction() as session:
                await register_connection(session, socket_id=socket_id, claims=claims)
        except ApiError as error:
            raise socketio.exceptions.ConnectionRefusedError(
                error.message, _serialize_error(error)
            ) from None
        await self._server.enter_room(socket_id, get_user_room(claims.user_id))
        lifetime_s = (claims.expires_at - get_now()).total_seconds()
        expiry_task = asyncio.create_task(self._expire_connection(socket_id, lifetime_s))
        self._connections[socket_id] = _Connection(token, expiry_task)

    async def handle_disconnect(self, socket_id: str, _reason: str) -> None:
        if connection := self._connections.pop(socket_id, None):
            connection.expiry_task.cancel()
        async with self._context.open_transaction() as session:
            await unregister_connection(session, socket_id=socket_id)

    async def handle_event(
        self, handler: EventHandler, socket_id: str, payload: object = None, *_: object
    ) -> dict[str, object]:
        """Return the acknowledgement. A refusal is also emitted as an `error` event."""
        try:
            return (await self._run_handler(handler, socket_id, payload)).model_dump(mode="json")
        except ApiError as error:
            await self._server.emit("error", _serialize_error(error), to=socket_id)
            return {"error": _serialize_error(error)}

    async def _run_handler(
        self, handler: EventHandler, socket_id: str, payload: object
    ) -> ApiModel:
        connection = self._connections.get(socket_id)
        if connection is None:
            raise UnauthorizedError("unauthorized", "The socket is closing")
        claims = decode_access_token(self._context.settings, connection.token)
        try:
            async with self._context.open_transaction() as session:
                caller = await load_caller(session, claims)
                return await handler(session, caller, payload)
        except ValidationError as error:
            detail = error.errors()[0]
            field_name = ".".join(map(str, detail["loc"])) or "payload"
            raise InvalidInputError("invalid_input", f"{field_name}: {detail['msg']}") from None

    async def _expire_connection(self, socket_id: str, lifetime_s: float) -> None:
        await asyncio.sleep(lifetime_s)
        # Removed first, so that the disconnect handler does not cancel this task.
        del self._connections[socket_id]
        error = UnauthorizedError("unauthorized", "The token has expired")
        await self._server.emit("error", _serialize_error(error), to=socket_id, ignore_queue=True)
        await self._server.disconnect(socket_id, ignore_queue=True)

    @staticmethod
    def _read_token(auth: object) -> str:
        try:
            return SocketCredentials.model_validate(auth).token
        except ValidationError:
            raise UnauthorizedError("unauthorized", "auth.token is missing") from None


def register_socket_handlers(context: AppContext) -> None:
    handlers = _SocketHandlers(context)
    context.socket_server.on("connect", handlers.handle_connect)
    context.socket_server.on("disconnect", handlers.handle_disconnect)
    context.socket_server.on("join", partial(handlers.handle_event, _handle_join))
    context.socket_server.on("message:send", partial(handlers.handle_event, _handle_send))
