from dahara.auth.access_tokens import create_access_token
from dahara.auth.models import TokenFamily


def build_token_family(user):
    """The sign-in that `build_access_token` refers to. It shares its id with `user`."""
    return TokenFamily(id=user.id, user_id=user.id)


def build_access_token(settings, user, **options):
    return create_access_token(settings, user_id=user.id, family_id=user.id, **options)
