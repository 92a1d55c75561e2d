"""Errors that reach the client as `{code, message, fields?}`. The app translates `code`."""

import math
from datetime import timedelta


class ApiError(Exception):
    status_code = 400

    def __init__(self, code: str, message: str, *, fields: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.fields = fields
        self.headers: dict[str, str] = {}

    def __reduce__(self) -> tuple[object, ...]:
        """Support pickling, so that a worker process can raise the error to the API."""
        return type(self).__new__, (type(self), self.message), self.__dict__


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    """The item does not exist, or the caller may not see it."""

    status_code = 404

    def __init__(self, item_name: str, item_id: object) -> None:
        super().__init__("not_found", f"{item_name} {item_id} was not found")


class ConflictError(ApiError):
    status_code = 409


class TooLargeError(ApiError):
    status_code = 413


class InvalidInputError(ApiError):
    status_code = 422


class RateLimitError(ApiError):
    status_code = 429

    def __init__(self, code: str, message: str, *, retry_after: timedelta) -> None:
        super().__init__(code, message)
        self.headers["Retry-After"] = str(max(1, math.ceil(retry_after.total_seconds())))


class UnavailableError(ApiError):
    status_code = 503
