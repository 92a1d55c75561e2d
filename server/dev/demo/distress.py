"""The phone numbers are in the 555-01xx range, which is reserved for fiction."""

from dahara.distress.models import EmergencyContact
from dev.demo.context import Demo

# User key, name, phone, e-mail.
_CONTACTS = [
    ("noa", "אמא", "+12025550101", "rina.barak@example.com"),
    ("noa", "איתן מהחווה", "+12025550102", None),
    ("yoav", "מאיה שגיא", "+12025550103", "maya.sagi@example.com"),
]


async def seed_distress(demo: Demo) -> None:
    demo.session.add_all(
        EmergencyContact(user_id=demo.users[user_key].id, name=name, phone=phone, email=email)
        for user_key, name, phone, email in _CONTACTS
    )
