from dahara.authorities.models import AuthorityKind
from dahara.core.schemas import ApiModel, Latitude, Longitude
from dahara.hazards.models import HazardCategory


class AuthorityLookupQuery(ApiModel):
    category: HazardCategory
    lat: Latitude
    lng: Longitude


class Authority(ApiModel):
    """`code` is null for the editors. Without `hasAddress`, a report waits for the editors."""

    kind: AuthorityKind
    code: str | None
    name_he: str
    name_en: str
    has_address: bool
