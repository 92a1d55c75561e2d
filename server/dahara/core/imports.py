"""What the import commands share: reading the file and describing what was rejected."""

from dataclasses import dataclass
from pathlib import Path

from pydantic import ValidationError

_MAX_QUOTED_LENGTH = 60


class ImportFileError(Exception):
    """The file as a whole is unusable, so nothing is imported."""


@dataclass(frozen=True)
class ImportResult:
    imported_count: int
    rejections: list[str]


def read_import_text(path: Path) -> str:
    try:
        return path.read_text(encoding="utf-8-sig")
    except UnicodeDecodeError as error:
        raise ImportFileError(
            f'{path.name} is not UTF-8 text; in Excel, save it as "CSV UTF-8"'
        ) from error


def describe_validation_error(error: ValidationError) -> str:
    causes = []
    for detail in error.errors():
        name = ".".join(map(str, detail["loc"]))
        message = detail["msg"].removeprefix("Value error, ")
        if detail["type"] == "missing":
            causes.append(f"{name} is missing")
        elif name:
            causes.append(f"{name} {detail['input']!r:.{_MAX_QUOTED_LENGTH}}: {message}")
        else:
            causes.append(message)
    return "; ".join(causes)
