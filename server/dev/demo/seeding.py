from collections.abc import Awaitable, Callable

from sqlalchemy import select

from dahara.core.context import AppContext
from dahara.users.models import User
from dev.demo.ads import seed_ads
from dev.demo.articles import seed_articles
from dev.demo.authorities import seed_authorities
from dev.demo.businesses import seed_businesses
from dev.demo.chat import seed_chat
from dev.demo.community import seed_community
from dev.demo.context import Demo
from dev.demo.distress import seed_distress
from dev.demo.events import seed_events
from dev.demo.hazards import seed_hazards
from dev.demo.horses import seed_horses
from dev.demo.moderation import seed_moderation
from dev.demo.routes import seed_routes
from dev.demo.trips import seed_trips
from dev.demo.users import seed_users

# In dependency order: a function can query the rows of those before it.
SEEDERS: list[Callable[[Demo], Awaitable[None]]] = [
    seed_users,
    seed_distress,
    seed_routes,
    seed_trips,
    seed_authorities,
    seed_hazards,
    seed_community,
    seed_chat,
    seed_businesses,
    seed_horses,
    seed_ads,
    seed_events,
    seed_articles,
    seed_moderation,
]


async def seed_demo_once(context: AppContext) -> None:
    """Seed a database that has no users. One transaction, so a failure leaves it empty."""
    async with context.open_transaction() as session:
        if await session.scalar(select(User.id).limit(1)):
            return
        demo = Demo(session, context.settings)
        for seed_area in SEEDERS:
            await seed_area(demo)
            await session.flush()
