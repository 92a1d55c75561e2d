from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

_MIN_YEAR = 1970
_MAX_YEAR = 2200


class ApiModel(BaseModel):
    """A camelCase JSON body. Undeclared fields are ignored, so a client cannot set them."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


def _reject_nul(value: str) -> str:
    if "\x00" in value:
        raise ValueError("text must not contain U+0000")
    return value


def limit_text(max_length: int, *, min_length: int = 0) -> StringConstraints:
    """Return the constraints of a trimmed string; Pydantic rejects lone surrogates under them."""
    return StringConstraints(strip_whitespace=True, min_length=min_length, max_length=max_length)


# PostgreSQL cannot store U+0000. Every input string is `Annotated[str, limit_text(n), NO_NUL]`.
NO_NUL = AfterValidator(_reject_nul)

Name = Annotated[str, limit_text(60, min_length=1), NO_NUL]
Title = Annotated[str, limit_text(100, min_length=1), NO_NUL]
Description = Annotated[str, limit_text(2000), NO_NUL]
SearchQuery = Annotated[str, limit_text(100), NO_NUL]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


def _convert_to_utc(value: datetime) -> datetime:
    if not _MIN_YEAR <= value.year <= _MAX_YEAR:
        raise ValueError(f"year {value.year} is outside {_MIN_YEAR}..{_MAX_YEAR}")
    return value.astimezone(UTC)


Timestamp = Annotated[AwareDatetime, AfterValidator(_convert_to_utc)]
