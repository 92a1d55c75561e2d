from typing import Annotated

from fastapi import APIRouter, Query

from dahara.auth.dependencies import CurrentCaller
from dahara.core.dependencies import Session
from dahara.home import queries
from dahara.home.schemas import GlobalSearchQuery, Home, SearchResults

router = APIRouter(tags=["home"])


# The extra tags make the app refetch these after a write in a domain that they show.
@router.get("/home", tags=["events", "articles", "horses"])
async def get_home(session: Session, caller: CurrentCaller) -> Home:
    return await queries.get_home(session, viewer_id=caller.id)


@router.get("/search", tags=["routes", "friends", "businesses", "ads"])
async def search_domains(
    session: Session, caller: CurrentCaller, query: Annotated[GlobalSearchQuery, Query()]
) -> SearchResults:
    return await queries.search_domains(session, viewer_id=caller.id, text=query.q)
