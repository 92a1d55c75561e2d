import secrets

from dahara.core.settings import Settings

_TOKEN_BYTE_COUNT = 16


def create_token() -> str:
    """Hexadecimal, because messaging apps cut a trailing `-` or `_` off a link."""
    return secrets.token_hex(_TOKEN_BYTE_COUNT)


def build_page_url(settings: Settings, token: str) -> str:
    return f"{settings.public_url}/live/{token}"
