from typing import Annotated, Self

from pydantic import StringConstraints, model_validator

from dahara.core.emails import Email
from dahara.core.phones import Phone
from dahara.core.schemas import NO_NUL, ApiModel, limit_text


class SignInMethods(ApiModel):
    email: bool
    phone: bool


class CodeRequest(ApiModel):
    """Exactly one of `email` and `phone`."""

    email: Email | None = None
    phone: Phone | None = None

    @model_validator(mode="after")
    def require_one_destination(self) -> Self:
        if (self.email is None) == (self.phone is None):
            raise ValueError("exactly one of email and phone is required")
        return self

    @property
    def destination(self) -> str:
        return str(self.email or self.phone)


class SentCode(ApiModel):
    """`destination` is the normalised e-mail address or phone number."""

    destination: str


class CodeVerification(CodeRequest):
    code: Annotated[
        str, StringConstraints(strip_whitespace=True, max_length=6, pattern=r"^[0-9]{6}$")
    ]


class RefreshRequest(ApiModel):
    refresh_token: Annotated[str, limit_text(1000), NO_NUL]


class TokenPair(ApiModel):
    access_token: str
    refresh_token: str
