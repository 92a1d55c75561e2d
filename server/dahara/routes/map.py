"""The routes map: clustered starts, and the lines when few routes are in view."""

from uuid import UUID

from sqlalchemy import and_, or_
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.core.enums import Visibility
from dahara.core.positions import VIEW_ENVELOPE
from dahara.core.statements import VIEWER_ID, FilteredStatement, is_among
from dahara.friends.predicates import select_blocked_ids, select_friend_ids
from dahara.maps.clusters import ClusterStatement
from dahara.maps.layers import MapLayer, is_in_view
from dahara.routes.models import Route
from dahara.routes.predicates import is_route_visible_to
from dahara.routes.queries import ROUTE_FILTERS, SELECT_ROUTE_SUMMARIES, build_route_summaries
from dahara.routes.schemas import RouteMap, RouteMapQuery

_MAX_LINE_COUNT = 20

_STARTS_IN_VIEW = is_in_view(Route.start_lat, Route.start_lng)

_CLUSTERS = ClusterStatement(
    MapLayer(
        id_column=Route.id,
        lat_column=Route.start_lat,
        lng_column=Route.start_lng,
        search_column=Route.search_text,
        is_visible=is_route_visible_to(VIEWER_ID),
        filters=ROUTE_FILTERS,
        facet_columns={
            "region": Route.region,
            "difficulty": Route.difficulty,
            "type": Route.riding_type,
        },
        is_public=and_(Route.visibility == Visibility.PUBLIC, Route.hidden_at.is_(None)),
        may_differ_for_viewer=or_(
            Route.author_id == VIEWER_ID,
            is_among(Route.author_id, select_friend_ids(VIEWER_ID)),
            is_among(Route.author_id, select_blocked_ids(VIEWER_ID)),
        ),
    )
)

# Matches the whole line, so that a route stays on the map when its start is out of view.
_LINES = FilteredStatement(
    SELECT_ROUTE_SUMMARIES.where(Route.geometry.intersects(VIEW_ENVELOPE))
    .order_by(_STARTS_IN_VIEW.desc(), Route.id)
    .limit(_MAX_LINE_COUNT),
    filters=ROUTE_FILTERS,
    search_column=Route.search_text,
)


async def get_route_map(
    session: AsyncSession, *, viewer_id: UUID, query: RouteMapQuery
) -> RouteMap:
    clusters = await _CLUSTERS.fetch_clusters(session, query=query, viewer_id=viewer_id)
    total_count = sum(cluster.count for cluster in clusters)
    values = vars(query) | {"viewer_id": viewer_id}
    rows = await _LINES.fetch_rows(session, values) if total_count <= _MAX_LINE_COUNT else []
    return RouteMap(total_count=total_count, clusters=clusters, routes=build_route_summaries(rows))
