from typing import Annotated

import phonenumbers
from pydantic import AfterValidator

from dahara.core.schemas import limit_text
from dahara.core.text import remove_format_characters


def normalize_phone(text: str) -> str:
    """Return `text` in E.164; a number without a country code is Israeli."""
    try:
        number = phonenumbers.parse(remove_format_characters(text), "IL")
    except phonenumbers.NumberParseException as error:
        raise ValueError("value is not a phone number") from error
    if not phonenumbers.is_valid_number(number):
        raise ValueError("value is not a valid phone number")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


Phone = Annotated[str, limit_text(40, min_length=1), AfterValidator(normalize_phone)]
