from datetime import timedelta
from uuid import uuid4

from dahara.articles.models import Article
from dahara.core.clock import get_now
from dahara.events.models import Event

_EVENT_FIELDS = {
    "title": "גביע החורף",
    "type": "competition",
    "region": "north",
    "venue": "רמות מנשה",
    "lat": 32.6,
    "lng": 35.06,
    "description": "",
}


def build_event(**fields):
    starts_at = fields.get("starts_at", get_now() + timedelta(days=7))
    defaults = {
        "id": uuid4(),
        "starts_at": starts_at,
        "ends_at": starts_at + timedelta(hours=3),
        "published_at": get_now(),
    }
    return Event(**_EVENT_FIELDS | defaults | fields)


def build_event_body(**fields):
    defaults = {
        "id": str(uuid4()),
        "startsAt": "2099-03-01T07:00:00Z",
        "endsAt": "2099-03-01T12:00:00Z",
        "isPublished": True,
    }
    return _EVENT_FIELDS | defaults | fields


def build_article(**fields):
    defaults = {
        "id": uuid4(),
        "title": "פרסות בחורף",
        "category": "grooming",
        "summary": "",
        "blocks": [],
        "body_html": "<p>בוץ</p>",
        "reading_minutes": 1,
        "is_lead": False,
        "published_at": get_now(),
    }
    return Article(**defaults | fields)


def build_block(text, kind="paragraph", image_url=None):
    return {"kind": kind, "text": text, "imageUrl": image_url}


def build_article_body(**fields):
    defaults = {
        "id": str(uuid4()),
        "title": "פרסות בחורף",
        "category": "grooming",
        "blocks": [build_block("בוץ")],
        "isPublished": True,
    }
    return defaults | fields
