from uuid import UUID

from dahara.core.schemas import ApiModel
from dahara.moderation.models import FlagReason, FlagTargetType


class ContentFlagCreate(ApiModel):
    target_type: FlagTargetType
    target_id: UUID
    reason: FlagReason


class HiddenReason(ApiModel):
    """Why the caller's own item is hidden. It never identifies who flagged it."""

    reason: FlagReason
    is_reviewed: bool
