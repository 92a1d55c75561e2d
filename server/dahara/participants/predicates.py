from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, or_, select, union_all

from dahara.core.statements import ViewerId, is_among
from dahara.friends.predicates import is_unblocked_for, select_friend_ids
from dahara.groups.models import GroupMember, MemberStatus
from dahara.groups.predicates import select_joined_group_ids
from dahara.participants.models import TripParticipant
from dahara.trips.models import Trip
from dahara.users.models import User


def select_joined_trip_ids(user_id: ViewerId) -> Select[tuple[UUID]]:
    return select(TripParticipant.trip_id).where(
        TripParticipant.user_id == user_id, ~TripParticipant.has_left
    )


def is_trip_joined_by(viewer_id: ViewerId) -> ColumnElement[bool]:
    return and_(
        Trip.id.in_(select_joined_trip_ids(viewer_id)),
        is_unblocked_for(Trip.user_id, viewer_id=viewer_id),
    )


def select_shown_participant_ids(viewer_id: ViewerId) -> Select[tuple[UUID]]:
    """Correlates with `Trip`. Only those who rode learn who else did, even on a public trip."""
    return (
        select(TripParticipant.user_id)
        .where(
            TripParticipant.trip_id == Trip.id,
            ~TripParticipant.has_left,
            is_unblocked_for(TripParticipant.user_id, viewer_id=viewer_id),
            or_(Trip.user_id == viewer_id, is_trip_joined_by(viewer_id)),
        )
        .order_by(TripParticipant.user_id)
    )


def is_friend_or_fellow_member_of(user_id: ViewerId) -> ColumnElement[bool]:
    fellow_member_ids = select(GroupMember.user_id).where(
        GroupMember.group_id.in_(select_joined_group_ids(user_id)),
        GroupMember.status == MemberStatus.MEMBER,
    )
    return is_among(User.id, union_all(*select_friend_ids(user_id).selects, fellow_member_ids))
