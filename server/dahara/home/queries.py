"""Combines other domains' list functions, so their visibility rules apply unchanged."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dahara.ads.queries import list_ads
from dahara.ads.schemas import AdListQuery
from dahara.articles.queries import list_latest_articles
from dahara.businesses.queries import list_businesses
from dahara.businesses.schemas import BusinessListQuery
from dahara.events.queries import list_events
from dahara.events.schemas import EventListQuery
from dahara.friends.queries import ALL_RIDERS, list_riders
from dahara.friends.schemas import RiderListQuery
from dahara.home.schemas import Home, SearchResults
from dahara.horses.queries import list_due_care
from dahara.routes.queries import list_routes
from dahara.routes.schemas import RouteListQuery

_SECTION_SIZE = 3


async def get_home(session: AsyncSession, *, viewer_id: UUID) -> Home:
    event_query = EventListQuery(limit=_SECTION_SIZE)
    return Home(
        events=(await list_events(session, viewer_id=viewer_id, query=event_query)).items,
        articles=await list_latest_articles(session, limit=_SECTION_SIZE),
        due_care=await list_due_care(session, owner_id=viewer_id, limit=_SECTION_SIZE),
    )


async def search_domains(session: AsyncSession, *, viewer_id: UUID, text: str) -> SearchResults:
    query = {"q": text, "limit": _SECTION_SIZE}
    return SearchResults(
        routes=await list_routes(session, viewer_id=viewer_id, query=RouteListQuery(**query)),
        riders=await list_riders(
            session, ALL_RIDERS, viewer_id=viewer_id, query=RiderListQuery(**query)
        ),
        businesses=await list_businesses(
            session, viewer_id=viewer_id, query=BusinessListQuery(**query)
        ),
        ads=await list_ads(session, viewer_id=viewer_id, query=AdListQuery(**query)),
    )
