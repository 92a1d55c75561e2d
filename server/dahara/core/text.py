import unicodedata


def remove_format_characters(text: str) -> str:
    """Remove invisible characters, such as the bidi marks that pasting from Hebrew text adds."""
    return "".join(character for character in text if unicodedata.category(character) != "Cf")
