"""The only table of what can be flagged. Its predicates use the bound `viewer_id`."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    SQLColumnExpression,
    Text,
    and_,
    cast,
    func,
    literal,
    null,
    select,
)
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import InstrumentedAttribute

from dahara.ads.models import Ad
from dahara.ads.predicates import is_ad_visible_to
from dahara.businesses.models import Business
from dahara.businesses.predicates import is_business_visible_to
from dahara.chat.access import IS_MESSAGE_VISIBLE, OPEN_CONVERSATIONS
from dahara.chat.models import Message
from dahara.core.statements import VIEWER_ID
from dahara.friends.predicates import UserColumn, is_rider_visible_to
from dahara.groups.models import Group
from dahara.groups.predicates import is_group_visible_to, select_admin_ids
from dahara.hazards.models import HazardReport
from dahara.hazards.predicates import is_report_visible_to
from dahara.moderation.models import FlagTargetType, ModerationCase
from dahara.proposals.models import RideProposal
from dahara.routes.models import Route
from dahara.routes.predicates import is_route_visible_to
from dahara.trips.models import Trip
from dahara.trips.predicates import is_trip_visible_to
from dahara.users.models import User

_NO_TEXT = literal("", Text)
_NO_MEDIA = cast(array([], type_=Text), ARRAY(Text))
_MEETING_POINT = select(RideProposal.meeting_point).where(RideProposal.id == Message.proposal_id)


@dataclass(frozen=True)
class FlagTarget:
    model: type[Ad | Route | Trip | Message | Group | Business | HazardReport | User]
    case_column: InstrumentedAttribute[UUID | None]
    is_visible: ColumnElement[bool]
    author_column: UserColumn
    # What an editor sees of the item. Never a track, which could reveal a home.
    title: SQLColumnExpression[str] = _NO_TEXT
    text: SQLColumnExpression[str] = _NO_TEXT
    media_urls: SQLColumnExpression[Any] = _NO_MEDIA
    # Replaces the comparison with `author_column` for an item that has several owners.
    is_co_owned: ColumnElement[bool] | None = None

    @property
    def is_owned(self) -> ColumnElement[bool]:
        if self.is_co_owned is not None:
            return self.is_co_owned
        return self.author_column.is_not_distinct_from(VIEWER_ID)


def _wrap_in_array(url_column: InstrumentedAttribute[str | None]) -> ColumnElement[Any]:
    return func.array_remove(array([url_column]), null(), type_=ARRAY(Text))


def _join_lines(*lines: SQLColumnExpression[str]) -> ColumnElement[str]:
    return func.concat_ws("\n", *(func.nullif(line, "") for line in lines), type_=Text)


FLAG_TARGETS = {
    FlagTargetType.AD: FlagTarget(
        Ad,
        ModerationCase.ad_id,
        is_visible=is_ad_visible_to(VIEWER_ID),
        author_column=Ad.user_id,
        title=Ad.title,
        text=_join_lines(Ad.breed.cast(Text), Ad.description),
        media_urls=Ad.photo_urls,
    ),
    FlagTargetType.ROUTE: FlagTarget(
        Route,
        ModerationCase.route_id,
        is_visible=is_route_visible_to(VIEWER_ID),
        author_column=Route.author_id,
        title=Route.title,
        text=Route.description,
        media_urls=Route.photo_urls,
    ),
    FlagTargetType.TRIP: FlagTarget(
        Trip,
        ModerationCase.trip_id,
        is_visible=is_trip_visible_to(VIEWER_ID),
        author_column=Trip.user_id,
        title=Trip.title,
        media_urls=Trip.photo_urls,
    ),
    FlagTargetType.MESSAGE: FlagTarget(
        Message,
        ModerationCase.message_id,
        is_visible=and_(
            Message.conversation_id.in_(select(OPEN_CONVERSATIONS.c.id)),
            Message.deleted_at.is_(None),
            IS_MESSAGE_VISIBLE,
        ),
        author_column=Message.sender_id,
        text=_join_lines(Message.text, _MEETING_POINT.scalar_subquery()),
        media_urls=_wrap_in_array(Message.media_url),
    ),
    FlagTargetType.GROUP: FlagTarget(
        Group,
        ModerationCase.group_id,
        is_visible=is_group_visible_to(VIEWER_ID),
        author_column=Group.creator_id,
        is_co_owned=VIEWER_ID.in_(select_admin_ids(Group.id)),
        title=Group.name,
        text=Group.description,
        media_urls=_wrap_in_array(Group.photo_url),
    ),
    FlagTargetType.BUSINESS: FlagTarget(
        Business,
        ModerationCase.business_id,
        is_visible=is_business_visible_to(VIEWER_ID),
        author_column=Business.owner_id,
        title=Business.name,
        text=_join_lines(Business.description, Business.service_area, Business.phone),
    ),
    FlagTargetType.HAZARD: FlagTarget(
        HazardReport,
        ModerationCase.hazard_id,
        is_visible=is_report_visible_to(VIEWER_ID),
        author_column=HazardReport.user_id,
        text=HazardReport.description,
        media_urls=HazardReport.media_urls,
    ),
    FlagTargetType.PROFILE: FlagTarget(
        User,
        ModerationCase.profile_id,
        is_visible=is_rider_visible_to(VIEWER_ID),
        author_column=User.id,
        title=User.display_name,
        media_urls=_wrap_in_array(User.avatar_url),
    ),
}
