import re
from typing import Annotated

import phonenumbers
from phonenumbers import PhoneNumberType
from pydantic import AfterValidator

from dahara.core.phones import normalize_phone
from dahara.core.schemas import limit_text
from dahara.core.text import remove_format_characters

# Hebrew text often has the star last, so that right-to-left layout draws it on the left.
_STAR_NUMBER = re.compile(r"\*([0-9]{4})|([0-9]{4})\*")
_MOBILE_TYPES = {PhoneNumberType.MOBILE, PhoneNumberType.FIXED_LINE_OR_MOBILE}


def normalize_business_phone(text: str) -> str:
    """Return a star number as `*3639`, and any other number in E.164."""
    match = _STAR_NUMBER.fullmatch(re.sub(r"[\s-]", "", remove_format_characters(text)))
    return f"*{match[1] or match[2]}" if match else normalize_phone(text)


def is_mobile_phone(phone: str) -> bool:
    return phonenumbers.number_type(phonenumbers.parse(phone, "IL")) in _MOBILE_TYPES


BusinessPhone = Annotated[
    str, limit_text(40, min_length=1), AfterValidator(normalize_business_phone)
]
