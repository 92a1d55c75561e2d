"""Reads a GeoJSON layer of polygons."""

from dataclasses import dataclass, field
from pathlib import Path
from typing import Any, Generic, Literal, TypeVar

import shapely
from pydantic import BaseModel, ValidationError
from pydantic_core import to_json

from dahara.core.imports import ImportFileError, describe_validation_error, read_import_text

PropertiesT = TypeVar("PropertiesT", bound=BaseModel)

_WGS84_EXTENT = shapely.box(-180, -90, 180, 90)


class _Feature(BaseModel):
    properties: dict[str, Any] | None = None
    geometry: Any = None


class _FeatureCollection(BaseModel):
    type: Literal["FeatureCollection"]
    features: list[_Feature]


@dataclass
class PolygonLayer(Generic[PropertiesT]):
    features: list[tuple[PropertiesT, shapely.Geometry]] = field(default_factory=list)
    rejections: list[str] = field(default_factory=list)


def _parse_polygon(geometry: object) -> shapely.Geometry:
    polygon = shapely.from_geojson(to_json(geometry), on_invalid="ignore")
    if not isinstance(polygon, shapely.Polygon | shapely.MultiPolygon):
        raise ValueError("geometry is not a well-formed Polygon or MultiPolygon")
    # Official layers contain self-intersections.
    polygon = shapely.make_valid(shapely.force_2d(polygon), method="structure")
    if polygon.area == 0:
        raise ValueError("geometry has no area")
    if not _WGS84_EXTENT.contains(polygon.envelope):
        raise ValueError("coordinates are not longitude and latitude; reproject to EPSG:4326")
    return polygon


def read_polygon_layer(
    path: Path, properties_model: type[PropertiesT]
) -> PolygonLayer[PropertiesT]:
    """Raise `ImportFileError` if no feature is usable, so that a wrong file empties no table."""
    try:
        collection = _FeatureCollection.model_validate_json(read_import_text(path))
    except ValidationError as error:
        cause = describe_validation_error(error)
        raise ImportFileError(f"{path.name} is not a GeoJSON FeatureCollection: {cause}") from error

    layer: PolygonLayer[PropertiesT] = PolygonLayer()
    for number, feature in enumerate(collection.features, start=1):
        try:
            properties = properties_model.model_validate(feature.properties or {})
            layer.features.append((properties, _parse_polygon(feature.geometry)))
        except ValidationError as error:
            layer.rejections.append(f"Feature {number}: {describe_validation_error(error)}")
        except ValueError as error:
            layer.rejections.append(f"Feature {number}: {error}")
    if not layer.features:
        causes = "".join(f" {rejection}" for rejection in layer.rejections[:1])
        raise ImportFileError(f"{path.name} has no usable polygon.{causes}")
    return layer
