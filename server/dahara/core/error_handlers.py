from http import HTTPStatus

import structlog
from asyncpg import (
    InsufficientResourcesError,
    InterfaceError,
    OperatorInterventionError,
    PostgresConnectionError,
)
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from dahara.core.errors import ApiError, InvalidInputError, UnavailableError
from dahara.core.schemas import ApiModel

MAX_REPORTED_FIELDS = 20

logger = structlog.get_logger()


class ErrorResponse(ApiModel):
    code: str
    message: str
    fields: dict[str, str] | None = None


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message, fields=error.fields)
    return JSONResponse(body.model_dump(exclude_none=True), error.status_code, error.headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        fields = {
            ".".join(map(str, detail["loc"][1:] or detail["loc"])): detail["msg"]
            for detail in error.errors()[:MAX_REPORTED_FIELDS]
        }
        message = "; ".join(f"{name}: {reason}" for name, reason in fields.items())
        return build_error_response(InvalidInputError("invalid_input", message, fields=fields))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_: Request, error: HTTPException) -> JSONResponse:
        # FastAPI wraps any error raised while it reads the body, such as the body limit's.
        if isinstance(error.__cause__, ApiError):
            return build_error_response(error.__cause__)
        body = {"code": HTTPStatus(error.status_code).name.lower(), "message": error.detail}
        return JSONResponse(body, error.status_code, error.headers)

    @app.exception_handler(OSError)
    @app.exception_handler(PoolTimeoutError)
    # SQLAlchemy wraps neither a refusal at connection time nor an error of `fetch_rows`.
    @app.exception_handler(InsufficientResourcesError)
    @app.exception_handler(InterfaceError)
    @app.exception_handler(OperatorInterventionError)
    @app.exception_handler(PostgresConnectionError)
    @app.exception_handler(DBAPIError)
    async def handle_backend_failure(_: Request, error: Exception) -> JSONResponse:
        if isinstance(error, DBAPIError) and not error.connection_invalidated:
            raise error
        logger.error("backend_unavailable", error_type=type(error).__name__)
        return build_error_response(
            UnavailableError("unavailable", "The database or the media storage is unavailable")
        )

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        return JSONResponse({"code": "server_error", "message": "Internal server error"}, 500)
