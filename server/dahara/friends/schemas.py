from datetime import datetime
from enum import StrEnum

from dahara.core.enums import Region
from dahara.core.pagination import PageQuery
from dahara.core.schemas import SearchQuery
from dahara.users.models import RiderLevel, UserRole
from dahara.users.schemas import UserSummary


class FriendshipState(StrEnum):
    """The viewer's relation to a rider. A declined request still looks `outgoing` to its sender."""

    NONE = "none"
    OUTGOING = "outgoing"
    INCOMING = "incoming"
    FRIENDS = "friends"


class Rider(UserSummary):
    region: Region
    level: RiderLevel
    friendship_state: FriendshipState


class RiderProfile(Rider):
    """The counts and the distance cover only what the viewer may see."""

    roles: list[UserRole]
    created_at: datetime
    trip_count: int
    distance_km: float
    route_count: int


class RiderListQuery(PageQuery):
    q: SearchQuery | None = None
    region: Region | None = None


class RequestDirection(StrEnum):
    INCOMING = "incoming"
    OUTGOING = "outgoing"


class FriendRequestListQuery(PageQuery):
    direction: RequestDirection = RequestDirection.INCOMING
