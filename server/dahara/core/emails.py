from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator

from dahara.core.schemas import limit_text
from dahara.core.text import remove_format_characters


def normalize_email(text: str) -> str:
    """Return `text` as a lower-case ASCII address."""
    address = validate_email(
        remove_format_characters(text).strip(), check_deliverability=False, allow_smtputf8=False
    )
    return str(address.ascii_email).lower()


Email = Annotated[str, limit_text(254, min_length=1), AfterValidator(normalize_email)]
