from sqlalchemy.ext.asyncio import AsyncSession

from dahara.core.clock import get_now
from dahara.live_rides.models import LiveRide, LiveTrack
from dahara.live_rides.schemas import LiveTrackBatch

# About 28 hours at one point in 2 s. A full track still receives its last position.
_MAX_POINT_COUNT = 50_000


def _append_points(track: LiveTrack, batch: LiveTrackBatch) -> None:
    stored_count = len(track.lats)
    if batch.start_index > stored_count:
        return
    points = batch.points[stored_count - batch.start_index :][: _MAX_POINT_COUNT - stored_count]
    track.lats = [*track.lats, *(point.lat for point in points)]
    track.lngs = [*track.lngs, *(point.lng for point in points)]
    track.segment_start_indexes = [
        *track.segment_start_indexes,
        *(index for index, point in enumerate(points, stored_count) if point.is_segment_start),
    ]


async def store_batch(session: AsyncSession, *, ride: LiveRide, batch: LiveTrackBatch) -> int:
    """Return the index of the next point to send. The caller holds the lock of `ride`.

    Points that are already stored are skipped, and so is a batch that would leave a gap.
    """
    if not ride.needs_positions:
        return 0
    position = batch.last_position
    # A phone whose clock is ahead must not make an old position look fresh.
    located_at = min(position.located_at, get_now())
    track = await session.get(LiveTrack, ride.id)
    if track is None:
        track = LiveTrack(ride_id=ride.id, located_at=located_at)
        session.add(track)
    if track.recording_id != batch.recording_id:
        track.recording_id = batch.recording_id
        track.lats, track.lngs, track.segment_start_indexes = [], [], []
    if located_at >= track.located_at:
        track.lat, track.lng = position.lat, position.lng
        track.accuracy_m, track.located_at = position.accuracy_m, located_at
    _append_points(track, batch)
    is_full = len(track.lats) == _MAX_POINT_COUNT
    return batch.start_index + len(batch.points) if is_full else len(track.lats)
