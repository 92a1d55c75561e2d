from fastapi import APIRouter

from dahara.auth.dependencies import CurrentCaller
from dahara.core.dependencies import Session
from dahara.users import service
from dahara.users.schemas import Me, MeUpdate

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_me(session: Session, caller: CurrentCaller) -> Me:
    return await service.get_me(session, user_id=caller.id)


@router.patch("/me")
async def update_me(session: Session, caller: CurrentCaller, update: MeUpdate) -> Me:
    user = await service.update_profile(session, user_id=caller.id, update=update)
    return Me.model_validate(user)
