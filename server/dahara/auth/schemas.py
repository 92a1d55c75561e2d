from dahara.core.schemas import ApiModel


class TokenPair(ApiModel):
    access_token: str
    refresh_token: str
