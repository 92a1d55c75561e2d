"""The only definitions of friendship, blocking and visibility, for every query to use."""

from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, and_, or_, select, union_all
from sqlalchemy.orm import InstrumentedAttribute

from dahara.core.enums import Visibility
from dahara.core.statements import ViewerId
from dahara.friends.models import Block, Friendship, FriendshipStatus
from dahara.moderation.hiding import is_unhidden_for
from dahara.users.models import User

UserColumn = InstrumentedAttribute[UUID] | InstrumentedAttribute[UUID | None]


def select_friend_ids(user_id: ViewerId) -> CompoundSelect[tuple[UUID]]:
    is_accepted = Friendship.status == FriendshipStatus.ACCEPTED
    return union_all(
        select(Friendship.addressee_id).where(Friendship.requester_id == user_id, is_accepted),
        select(Friendship.requester_id).where(Friendship.addressee_id == user_id, is_accepted),
    )


def select_blocked_ids(user_id: ViewerId) -> CompoundSelect[tuple[UUID]]:
    """Select the users whom `user_id` blocked, and those who blocked `user_id`."""
    return union_all(
        select(Block.blocked_id).where(Block.blocker_id == user_id),
        select(Block.blocker_id).where(Block.blocked_id == user_id),
    )


def is_unblocked_for(user_column: UserColumn, *, viewer_id: ViewerId) -> ColumnElement[bool]:
    """A null `user_column` is a deleted account or imported data, which nobody has blocked."""
    return or_(user_column.is_(None), user_column.not_in(select_blocked_ids(viewer_id)))


def is_rider_visible_to(viewer_id: ViewerId) -> ColumnElement[bool]:
    """Match the users with a complete profile who are not suspended, hidden or blocked."""
    return and_(
        User.terms_accepted_at.is_not(None),
        User.suspended_at.is_(None),
        is_unhidden_for(User, owner_column=User.id, viewer_id=viewer_id),
        is_unblocked_for(User.id, viewer_id=viewer_id),
    )


def is_shared_with(
    visibility_column: InstrumentedAttribute[Visibility],
    *,
    owner_column: UserColumn,
    viewer_id: ViewerId,
) -> ColumnElement[bool]:
    return or_(
        owner_column == viewer_id,
        and_(
            visibility_column == Visibility.PUBLIC,
            is_unblocked_for(owner_column, viewer_id=viewer_id),
        ),
        and_(
            visibility_column == Visibility.FRIENDS, owner_column.in_(select_friend_ids(viewer_id))
        ),
    )
