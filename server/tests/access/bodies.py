"""A valid body for each operation that takes one. Each call returns new client ids."""

from datetime import timedelta
from uuid import uuid4

from dahara.core.clock import get_now
from tests.factories.ads import build_ad_body
from tests.factories.businesses import build_business_body
from tests.factories.content import build_article_body, build_event_body
from tests.factories.hazards import build_report_body
from tests.factories.horses import build_care_body, build_contact_body, build_horse_body
from tests.factories.media_files import build_photo
from tests.factories.routes import build_route_body
from tests.factories.tracks import build_straight_track, build_track_body
from tests.factories.trips import build_trip_body

_GPX = b'<gpx><rte><rtept lat="32.7" lon="35"/><rtept lat="32.71" lon="35"/></rte></gpx>'
_FILES = {"upload_media": build_photo(), "parse_gpx_file": _GPX}
_TRACK = build_straight_track(point_count=2)
_POSITION = {"lat": 32.7, "lng": 35.0}


def _build_bodies(scene):
    now = get_now().isoformat()
    soon = (get_now() + timedelta(hours=1)).isoformat()
    fix = _POSITION | {"accuracyM": 5, "locatedAt": now}
    ad = build_ad_body(ageYears=5, heightCm=150)
    care = build_care_body(nextDue="2027-03-01", businessId=scene["business"])
    horse = build_horse_body(birthYear=2015)
    return {
        "request_code": {"email": f"{uuid4().hex}@example.com"},
        "verify_code": {"email": "owner@example.com", "code": "000000"},
        "refresh_token_pair": {"refreshToken": "forged"},
        "sign_out": {"refreshToken": "forged"},
        "update_me": {"displayName": "דנה"},
        "create_route": build_route_body(tripId=scene["private_trip"]),
        "update_route": {"title": "חדש"},
        "preview_geometry_route": build_track_body(_TRACK),
        "create_trip": build_trip_body(_TRACK, horseId=scene["horse"]),
        "update_trip": {"title": "חדש", "participants": [scene["friend"]]},
        "create_ad": ad,
        "update_ad": ad,
        "set_ad_status": {"status": "sold"},
        "set_ad_favorite": {"isFavorite": True},
        "create_business": build_business_body(),
        "update_business": build_business_body(),
        "claim_business": {"note": "שלי"},
        "create_horse": horse,
        "update_horse": horse,
        "create_care_record": care,
        "update_care_record": care,
        "link_professional": build_contact_body(),
        "update_professional": build_contact_body(),
        "save_emergency_contact": {"name": "אמא", "phone": "050-234-5678", "email": "a@b.org"},
        "save_distress_event": {"dialedNumber": "101", "createdAt": now} | fix,
        "create_hazard_report": build_report_body(observedAt=now),
        "set_hazard_answer": {"answer": "still_there", "answeredAt": now},
        "share_live_ride": {"language": "he"},
        "set_return_time": {"language": "he", "returnAt": soon},
        "add_live_positions": {
            "recordingId": str(uuid4()),
            "startIndex": 0,
            "points": [_POSITION],
            "lastPosition": fix,
        },
        "create_group": {"id": str(uuid4()), "name": "קבוצה", "region": "north"},
        "update_group": {"name": "חדש"},
        "update_group_member": {"isAdmin": True},
        "send_message": {
            "id": str(uuid4()),
            "text": "שלום",
            "rideProposal": {"startsAt": soon, "meetingPoint": "השער"},
        },
        "mark_conversation_read": {"sequence": 1},
        "answer_proposal": {"isGoing": True},
        "mark_notifications_read": {"until": now},
        "set_event_interest": {"isInterested": True},
        "flag_content": {"targetType": "ad", "targetId": scene["ad"], "reason": "spam"},
        "create_article": build_article_body(),
        "update_article": build_article_body(),
        "preview_article": build_article_body(videoLink="abcdefghijk"),
        "create_event": build_event_body(),
        "update_event": build_event_body(),
        "assign_report_authority": {"code": "parks"},
        "set_report_status": {"status": "resolved", "note": "טופל"},
        "decide_moderation_case": {"hiddenReason": "spam"},
        "set_ad_visibility": {"hiddenReason": "spam"},
        "set_authority_address": {"email": "parks@example.com"},
        "set_account_suspension": {"isSuspended": True},
    }


def build_request_options(operation_id, scene):
    """Return the keyword arguments of an httpx request."""
    if operation_id in _FILES:
        return {"files": {"file": _FILES[operation_id]}}
    return {"json": _build_bodies(scene).get(operation_id)}
