from typing import Self
from uuid import UUID

from pydantic import model_validator

from dahara.core.schemas import ApiModel, Latitude, Longitude


class MapBounds(ApiModel):
    south: Latitude
    west: Longitude
    north: Latitude
    east: Longitude


class MapQuery(MapBounds):
    @model_validator(mode="after")
    def check_bounds(self) -> Self:
        if self.south > self.north or self.west > self.east:
            raise ValueError("south must not exceed north, and west must not exceed east")
        return self


class MapCluster(ApiModel):
    """The items in one grid cell. `itemId` is set when `count` is 1."""

    lat: float
    lng: float
    count: int
    item_id: UUID | None
    bounds: MapBounds
