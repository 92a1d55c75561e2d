"""Shapes on a grid of 120 by 90 units."""

from collections.abc import Sequence
from itertools import pairwise

from PIL import Image, ImageDraw

Point = tuple[float, float]
Box = tuple[float, float, float, float]

GRID_WIDTH, GRID_HEIGHT = 120, 90
# Twice the final resolution, because ImageDraw has no anti-aliasing.
_PIXELS_PER_UNIT = 20
IMAGE_SIZE = GRID_WIDTH * _PIXELS_PER_UNIT, GRID_HEIGHT * _PIXELS_PER_UNIT

SHADOW_COLOR = "#00000028"


class Canvas:
    """Draws on `image` in coordinates that are multiplied by `scale`, then moved to `origin`."""

    def __init__(self, image: Image.Image, *, origin: Point = (0, 0), scale: float = 1) -> None:
        self._draw = ImageDraw.Draw(image, "RGBA")
        self._origin = origin[0] * _PIXELS_PER_UNIT, origin[1] * _PIXELS_PER_UNIT
        self._scale = scale * _PIXELS_PER_UNIT

    def fill_outline(self, outline: Sequence[Point], color: str) -> None:
        """Fill a closed, rounded outline. A repeated point stays sharp."""
        for _ in range(3):
            outline = _cut_corners([*outline, outline[0]])
        self._draw.polygon([self._project_point(point) for point in outline], fill=color)

    def stroke_path(self, path: Sequence[Point], color: str, width: float) -> None:
        for _ in range(3):
            path = [path[0], *_cut_corners(path), path[-1]]
        pixels = [self._project_point(point) for point in path]
        self._draw.line(pixels, fill=color, width=round(width * self._scale))
        for point in path:
            self.fill_circle(point, width / 2, color)

    def fill_circle(self, center: Point, radius: float, color: str) -> None:
        self._draw.circle(self._project_point(center), radius * self._scale, fill=color)

    def stroke_circle(self, center: Point, radius: float, color: str, width: float) -> None:
        pixel_width = round(width * self._scale)
        self._draw.circle(
            self._project_point(center), radius * self._scale, outline=color, width=pixel_width
        )

    def fill_ellipse(self, box: Box, color: str) -> None:
        self._draw.ellipse(self._project_box(box), fill=color)

    def fill_box(self, box: Box, color: str, radius: float = 0) -> None:
        self._draw.rounded_rectangle(self._project_box(box), radius * self._scale, fill=color)

    def _project_point(self, point: Point) -> Point:
        return self._origin[0] + point[0] * self._scale, self._origin[1] + point[1] * self._scale

    def _project_box(self, box: Box) -> Box:
        return *self._project_point(box[:2]), *self._project_point(box[2:])


def _cut_corners(path: Sequence[Point]) -> list[Point]:
    """Apply one step of Chaikin's algorithm."""
    return [
        (x1 + (x2 - x1) * ratio, y1 + (y2 - y1) * ratio)
        for (x1, y1), (x2, y2) in pairwise(path)
        for ratio in (0.25, 0.75)
    ]
