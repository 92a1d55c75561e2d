from uuid import UUID

from fastapi import APIRouter

from dahara.auth.dependencies import CurrentCaller
from dahara.core.dependencies import Session
from dahara.moderation import cases, flags
from dahara.moderation.models import FlagTargetType
from dahara.moderation.schemas import ContentFlagCreate, HiddenReason

router = APIRouter(tags=["moderation"])


@router.post("/content-flags", status_code=204)
async def flag_content(session: Session, caller: CurrentCaller, body: ContentFlagCreate) -> None:
    """A user's second flag of an item has no effect."""
    await flags.flag_content(session, user_id=caller.id, body=body)


@router.get("/hidden-reasons/{target_type}/{target_id}")
async def get_hidden_reason(
    session: Session, caller: CurrentCaller, target_type: FlagTargetType, target_id: UUID
) -> HiddenReason:
    return await cases.get_hidden_reason(
        session, target_type=target_type, target_id=target_id, owner_id=caller.id
    )
