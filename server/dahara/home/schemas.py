from typing import Annotated

from dahara.ads.schemas import AdSummary
from dahara.articles.schemas import ArticleSummary
from dahara.businesses.schemas import BusinessSummary
from dahara.core.pagination import Page
from dahara.core.schemas import NO_NUL, ApiModel, limit_text
from dahara.events.schemas import EventSummary
from dahara.friends.schemas import Rider
from dahara.horses.schemas import DueCareItem
from dahara.routes.schemas import RouteSummary


class Home(ApiModel):
    events: list[EventSummary]
    articles: list[ArticleSummary]
    due_care: list[DueCareItem]


class GlobalSearchQuery(ApiModel):
    q: Annotated[str, limit_text(100, min_length=1), NO_NUL]


class SearchResults(ApiModel):
    """The first page of each domain's own list, searched for `q`."""

    routes: Page[RouteSummary]
    riders: Page[Rider]
    businesses: Page[BusinessSummary]
    ads: Page[AdSummary]
