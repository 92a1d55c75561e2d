from datetime import timedelta
from uuid import UUID, uuid4

from dahara.core.clock import get_now
from dahara.distress.models import EmergencyContact

RECORDING_ID = UUID(int=1)


def build_contact(user, **fields):
    defaults = {"user_id": user.id, "name": "אמא", "phone": "+12025550101", "email": None}
    return EmergencyContact(**defaults | fields)


class LiveRideClient:
    """The requests of one live ride."""

    def __init__(self, client, ride_id=None):
        self.client = client
        self.id = ride_id or uuid4()
        self.path = f"/live-rides/{self.id}"

    async def share(self, language="en"):
        return await self.client.put(f"{self.path}/link", json={"language": language})

    async def get_share_url(self, language="en"):
        return (await self.share(language)).json()["shareUrl"]

    async def revoke(self):
        return await self.client.delete(f"{self.path}/link")

    async def arm(self, minutes=60, language="en"):
        return_at = get_now() + timedelta(minutes=minutes)
        body = {"language": language, "returnAt": return_at.isoformat()}
        return await self.client.put(f"{self.path}/return-time", json=body)

    async def disarm(self):
        return await self.client.delete(f"{self.path}/return-time")

    async def end(self):
        return await self.client.delete(self.path)

    async def send_positions(self, lats=(32.5,), *, start_index=0, age_minutes=0, **fields):
        located_at = get_now() - timedelta(minutes=age_minutes)
        body = {
            "recordingId": str(RECORDING_ID),
            "startIndex": start_index,
            "points": [{"lat": lat, "lng": 35} for lat in lats],
            "lastPosition": {
                "lat": lats[-1],
                "lng": 35,
                "accuracyM": 6,
                "locatedAt": located_at.isoformat(),
            },
        }
        return await self.client.post(f"{self.path}/positions", json=body | fields)
