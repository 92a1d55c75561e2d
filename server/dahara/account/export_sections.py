"""What an export holds. A table with a user column is in `SECTIONS` or in `EXCLUDED_MODELS`."""

from dataclasses import dataclass

from sqlalchemy import ColumnElement, Uuid, and_, bindparam, or_, select

from dahara.ads.models import Ad, AdFavorite
from dahara.articles.models import Article
from dahara.auth.models import TokenFamily
from dahara.businesses.models import Business, BusinessClaim
from dahara.chat.models import Conversation, Message, ReadMarker
from dahara.core.models import Base
from dahara.distress.models import DistressEvent, EmergencyContact
from dahara.editor.models import EditorAction
from dahara.events.models import Event, EventInterest
from dahara.friends.models import Block, FriendRequestQuota, Friendship, FriendshipStatus
from dahara.groups.models import Group, GroupMember, GroupRemoval
from dahara.hazards.models import HazardAnswer, HazardReport
from dahara.horses.models import CareRecord, Horse, HorseProfessional
from dahara.live_rides.models import LiveRide, LiveTrack, OverdueMessage
from dahara.media.models import Media
from dahara.moderation.models import ContentFlag, ModerationCase
from dahara.notifications.models import Notification
from dahara.participants.models import TripParticipant
from dahara.proposals.models import ProposalAnswer, RideProposal
from dahara.realtime.models import SocketConnection
from dahara.routes.models import Route
from dahara.trips.models import Trip
from dahara.users.models import User


@dataclass(frozen=True)
class Section:
    model: type[Base]
    # Selects the rows of the bound `account_id`.
    condition: ColumnElement[bool]
    omitted_columns: tuple[str, ...] = ()


_ACCOUNT_ID = bindparam("account_id", type_=Uuid)
_HORSE_IDS = select(Horse.id).where(Horse.owner_id == _ACCOUNT_ID)
_LIVE_RIDE_IDS = select(LiveRide.id).where(LiveRide.user_id == _ACCOUNT_ID)
_PROPOSAL_IDS = select(Message.proposal_id).where(Message.sender_id == _ACCOUNT_ID)
_ADMINISTERED_GROUP_IDS = select(GroupMember.group_id).where(
    GroupMember.user_id == _ACCOUNT_ID, GroupMember.is_admin
)
# An unaccepted request would reveal whether its addressee declined it.
_IS_FRIENDSHIP = and_(
    Friendship.status == FriendshipStatus.ACCEPTED,
    or_(Friendship.requester_id == _ACCOUNT_ID, Friendship.addressee_id == _ACCOUNT_ID),
)
_OUTLINE_COLUMNS = ("outline", "outline_start_indexes")
_TRIMMED_OUTLINE_COLUMNS = ("trimmed_outline", "trimmed_outline_start_indexes")

SECTIONS = [
    Section(User, User.id == _ACCOUNT_ID),
    Section(EmergencyContact, EmergencyContact.user_id == _ACCOUNT_ID),
    Section(DistressEvent, DistressEvent.user_id == _ACCOUNT_ID),
    Section(Horse, Horse.owner_id == _ACCOUNT_ID),
    Section(CareRecord, CareRecord.horse_id.in_(_HORSE_IDS)),
    Section(HorseProfessional, HorseProfessional.horse_id.in_(_HORSE_IDS)),
    Section(Trip, Trip.user_id == _ACCOUNT_ID, _OUTLINE_COLUMNS + _TRIMMED_OUTLINE_COLUMNS),
    Section(TripParticipant, TripParticipant.user_id == _ACCOUNT_ID),
    Section(Route, Route.author_id == _ACCOUNT_ID, _OUTLINE_COLUMNS),
    Section(LiveRide, LiveRide.user_id == _ACCOUNT_ID, ("share_token", "alert_token")),
    Section(LiveTrack, LiveTrack.ride_id.in_(_LIVE_RIDE_IDS)),
    Section(OverdueMessage, OverdueMessage.user_id == _ACCOUNT_ID),
    Section(HazardReport, HazardReport.user_id == _ACCOUNT_ID),
    Section(HazardAnswer, HazardAnswer.user_id == _ACCOUNT_ID),
    Section(Ad, Ad.user_id == _ACCOUNT_ID),
    Section(AdFavorite, AdFavorite.user_id == _ACCOUNT_ID),
    Section(Business, Business.owner_id == _ACCOUNT_ID),
    Section(BusinessClaim, BusinessClaim.user_id == _ACCOUNT_ID),
    Section(Friendship, _IS_FRIENDSHIP),
    Section(Block, Block.blocker_id == _ACCOUNT_ID),
    Section(Group, Group.id.in_(_ADMINISTERED_GROUP_IDS), ("creator_id",)),
    Section(GroupMember, GroupMember.user_id == _ACCOUNT_ID),
    Section(Message, Message.sender_id == _ACCOUNT_ID),
    Section(RideProposal, RideProposal.id.in_(_PROPOSAL_IDS)),
    Section(ProposalAnswer, ProposalAnswer.user_id == _ACCOUNT_ID),
    Section(EventInterest, EventInterest.user_id == _ACCOUNT_ID),
    Section(ContentFlag, ContentFlag.user_id == _ACCOUNT_ID, ("is_dismissed",)),
    Section(Notification, Notification.user_id == _ACCOUNT_ID),
    Section(Article, Article.author_id == _ACCOUNT_ID),
    Section(Event, Event.author_id == _ACCOUNT_ID),
    Section(Media, Media.uploader_id == _ACCOUNT_ID),
]

EXCLUDED_MODELS: list[type[Base]] = [
    # Credentials.
    TokenFamily,
    SocketConnection,
    # Bookkeeping that holds no content.
    Conversation,
    ReadMarker,
    FriendRequestQuota,
    # The decisions of admins and editors.
    GroupRemoval,
    ModerationCase,
    EditorAction,
]
