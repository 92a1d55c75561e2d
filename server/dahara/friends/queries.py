"""Reads of riders: search, profiles, friends, requests and shared rides."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, case, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from dahara.core.errors import NotFoundError
from dahara.core.pagination import Page, PagedStatement, PageQuery
from dahara.core.rows import find_row
from dahara.core.statements import VIEWER_ID, is_among
from dahara.friends.models import Friendship, FriendshipStatus
from dahara.friends.predicates import is_rider_visible_to, select_friend_ids
from dahara.friends.schemas import FriendshipState, RequestDirection, Rider, RiderProfile
from dahara.routes.models import Route
from dahara.routes.predicates import is_route_visible_to
from dahara.trips.models import Trip
from dahara.trips.predicates import is_trip_visible_to
from dahara.trips.queries import define_trip_list
from dahara.users.models import User

_Sent = aliased(Friendship)
_Received = aliased(Friendship)

_FRIENDSHIP_STATE = case(
    (_Sent.status == FriendshipStatus.ACCEPTED, FriendshipState.FRIENDS.value),
    (_Received.status == FriendshipStatus.ACCEPTED, FriendshipState.FRIENDS.value),
    (_Received.status == FriendshipStatus.PENDING, FriendshipState.INCOMING.value),
    (_Sent.id.is_not(None), FriendshipState.OUTGOING.value),
    else_=FriendshipState.NONE.value,
)

_SELECT_RIDERS = (
    select(
        User.id,
        User.display_name,
        User.avatar_url,
        User.region,
        User.level,
        _FRIENDSHIP_STATE.label("friendship_state"),
    )
    .select_from(User)
    .outerjoin(_Sent, and_(_Sent.requester_id == VIEWER_ID, _Sent.addressee_id == User.id))
    .outerjoin(
        _Received, and_(_Received.requester_id == User.id, _Received.addressee_id == VIEWER_ID)
    )
    .where(is_rider_visible_to(VIEWER_ID))
)


def define_rider_list(
    condition: ColumnElement[bool], *, is_newest_first: bool = False
) -> PagedStatement:
    """Declare a list of the other visible riders who match `condition`, by name by default."""
    return PagedStatement(
        _SELECT_RIDERS.where(User.id != VIEWER_ID, condition),
        sort_keys=[User.created_at if is_newest_first else User.display_name, User.id],
        filters={"region": User.region == bindparam("region")},
        search_column=User.search_text,
        is_descending=is_newest_first,
    )


# In name order the matches of a common name lie together, so a search would read far to find them.
ALL_RIDERS = define_rider_list(true(), is_newest_first=True)
FRIENDS = define_rider_list(is_among(User.id, select_friend_ids(VIEWER_ID)))
REQUESTS_BY_DIRECTION = {
    RequestDirection.INCOMING: PagedStatement(
        _SELECT_RIDERS.where(_Received.status == FriendshipStatus.PENDING),
        sort_keys=[_Received.created_at, _Received.id],
    ),
    RequestDirection.OUTGOING: PagedStatement(
        _SELECT_RIDERS.where(_Sent.status != FriendshipStatus.ACCEPTED),
        sort_keys=[_Sent.created_at, _Sent.id],
    ),
}

_RIDER_ID = bindparam("rider_id", type_=User.id.type)

FRIENDS_TRIPS = define_trip_list(
    and_(Trip.user_id.in_(select_friend_ids(VIEWER_ID)), is_rider_visible_to(VIEWER_ID))
)
RIDER_TRIPS = define_trip_list(and_(Trip.user_id == _RIDER_ID, is_rider_visible_to(VIEWER_ID)))

_TRIP_TOTALS = (
    select(
        func.count().label("trip_count"),
        func.coalesce(func.sum(Trip.distance_km), 0).label("distance_km"),
    )
    .where(Trip.user_id == _RIDER_ID, is_trip_visible_to(VIEWER_ID))
    .subquery()
)
_ROUTE_COUNT = select(func.count()).where(
    Route.author_id == _RIDER_ID, is_route_visible_to(VIEWER_ID)
)
_SELECT_PROFILE = (
    _SELECT_RIDERS.add_columns(
        User.roles,
        User.created_at,
        *_TRIP_TOTALS.c,
        _ROUTE_COUNT.scalar_subquery().label("route_count"),
    )
    .join(_TRIP_TOTALS, true())
    .where(User.id == _RIDER_ID)
)


async def list_riders(
    session: AsyncSession, statement: PagedStatement, *, viewer_id: UUID, query: PageQuery
) -> Page[Rider]:
    rows, next_cursor = await statement.fetch_page(session, query=query, viewer_id=viewer_id)
    return Page[Rider].model_validate({"items": rows, "next_cursor": next_cursor})


async def get_rider_profile(
    session: AsyncSession, *, rider_id: UUID, viewer_id: UUID
) -> RiderProfile:
    values = {"rider_id": rider_id, "viewer_id": viewer_id}
    row = await find_row(session, _SELECT_PROFILE, values)
    if row is None:
        raise NotFoundError("Rider", rider_id)
    return RiderProfile.model_validate(row)
