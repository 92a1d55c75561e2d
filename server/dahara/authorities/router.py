from typing import Annotated

from fastapi import APIRouter, Query

from dahara.auth.dependencies import CurrentCaller
from dahara.authorities import service
from dahara.authorities.schemas import Authority, AuthorityLookupQuery
from dahara.core.dependencies import Session

router = APIRouter(tags=["authorities"])


@router.get("/authorities/lookup")
async def look_up_authority(
    session: Session, _: CurrentCaller, query: Annotated[AuthorityLookupQuery, Query()]
) -> Authority:
    return await service.find_responsible_authority(
        session, category=query.category, lat=query.lat, lng=query.lng
    )
