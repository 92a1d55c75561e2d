from fastapi import APIRouter

from dahara.account.router import router as account_router
from dahara.ads.router import router as ads_router
from dahara.articles.router import router as articles_router
from dahara.auth.router import router as auth_router
from dahara.authorities.router import router as authorities_router
from dahara.businesses.router import router as businesses_router
from dahara.chat.router import router as chat_router
from dahara.distress.router import router as distress_router
from dahara.editor.router import router as editor_router
from dahara.events.router import router as events_router
from dahara.fonts.router import router as fonts_router
from dahara.friends.router import router as friends_router
from dahara.gpx.router import router as gpx_router
from dahara.groups.router import router as groups_router
from dahara.hazards.router import router as hazards_router
from dahara.health.router import router as health_router
from dahara.home.router import router as home_router
from dahara.horses.router import router as horses_router
from dahara.live_rides.router import router as live_rides_router
from dahara.media.router import router as media_router
from dahara.moderation.router import router as moderation_router
from dahara.notifications.router import router as notifications_router
from dahara.participants.router import router as participants_router
from dahara.proposals.router import router as proposals_router
from dahara.routes.router import router as routes_router
from dahara.trips.router import router as trips_router
from dahara.users.router import router as users_router

ROUTERS: list[APIRouter] = [
    health_router,
    # Routers are tried in order, and these ten serve the most costly reads.
    routes_router,
    trips_router,
    gpx_router,
    home_router,
    live_rides_router,
    proposals_router,
    friends_router,
    chat_router,
    horses_router,
    hazards_router,
    account_router,
    ads_router,
    articles_router,
    auth_router,
    authorities_router,
    businesses_router,
    distress_router,
    editor_router,
    events_router,
    fonts_router,
    groups_router,
    media_router,
    moderation_router,
    notifications_router,
    participants_router,
    users_router,
]

_MEBIBYTE = 1024**2

# Paths that accept more than the default body limit. Uploads include 1 MiB for multipart framing.
BODY_LIMIT_BYTES_BY_PATH = {
    "/media": 101 * _MEBIBYTE,
    "/gpx/parse": 21 * _MEBIBYTE,
    "/trips": 8 * _MEBIBYTE,
    "/routes": 8 * _MEBIBYTE,
    "/routes/preview": 8 * _MEBIBYTE,
}
