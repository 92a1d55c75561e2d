"""A horse whose coat, pose and framing follow the words of a photo's name."""

import math
import random
from collections.abc import Sequence

from PIL import Image

from dev.demo.illustrations.canvas import SHADOW_COLOR, Canvas, Point

Coat = tuple[str, str, str]

# Body, far legs, and mane and tail, by a word of the photo's name.
_COATS = {
    "chestnut": ("#B45F2B", "#8F4720", "#6E3315"),
    "bay": ("#7C4022", "#572B16", "#24160F"),
    "grey": ("#F1F0EE", "#C9C8C8", "#9A9AA2"),
    "palomino": ("#D9A24F", "#B5813A", "#FBF1DA"),
    "haflinger": ("#C98443", "#A5672F", "#FBF1DA"),
    "black": ("#33303A", "#211F27", "#141318"),
}
_SHIRT_COLORS = ["#27406B", "#B5402F", "#2F6B52"]
_LEATHER_COLOR, _DARK_COLOR = "#4A2814", "#17120F"

# Closed outlines of a standing horse that faces left, on a grid of 110 by 110.
# fmt: off
_BODY = [
    (21, 9), (29, 10), (38, 17), (45, 27), (52, 33), (63, 37), (75, 35), (86, 33), (95, 37),
    (99, 46), (98, 56), (91, 64), (82, 62), (76, 63), (65, 68), (52, 68), (41, 66), (33, 60),
    (31, 51), (31, 43), (28, 34), (23, 26), (20, 29), (14, 32), (10, 37), (6, 39), (2, 37),
    (1, 33), (4, 28), (9, 20), (13, 13), (17, 10),
]
_FRONT_LEG = [
    (36, 55), (48, 56), (47, 68), (44, 78), (44, 84), (43, 88), (43, 97), (44, 100), (42, 103),
    (42.5, 107), (42.5, 107), (35.5, 107), (35.5, 107), (37.5, 103), (39.3, 99), (39.5, 88),
    (38.4, 84), (39, 78), (37.5, 68),
]
_HIND_LEG = [
    (80, 50), (98, 47), (97, 60), (95.5, 68), (98, 76), (101, 80), (99.5, 86), (99.5, 97),
    (100.5, 100), (98.5, 103), (99, 107), (99, 107), (92, 107), (92, 107), (94, 103), (95.7, 99),
    (95.5, 87), (93, 80), (87, 72), (81, 64),
]
_EAR = [(16.5, 13), (15, 7), (15.5, 2), (15.5, 2), (19.5, 6), (21, 12)]
_MANE = [
    (19, 8), (29, 8), (39, 15), (47, 26), (54, 34), (54, 34), (46, 33), (44, 35), (40, 27),
    (37, 28), (33, 20), (30, 21), (26, 14), (22, 14),
]
_FORELOCK = [(20, 8), (14, 10), (10, 18), (10, 18), (16, 14), (20, 12)]
_TAIL = [
    (91, 34), (100, 35), (106, 44), (108, 58), (110, 72), (107, 86), (107, 86), (103, 74),
    (100, 60), (100, 47), (97, 40),
]
_BLAZE = [(12.5, 14), (8, 22), (2.6, 31), (4.5, 30), (10, 22), (14, 15.5)]
# fmt: on

# Degrees at the top and at the knee, for the far front, far hind, near front and near hind legs.
_STANDING_ANGLES = [(0, 0)] * 4
_MOVING_ANGLES = [(-16, 0), (20, -6), (52, -78), (-18, -8)]
_KNEE_Y = 83


def draw_horses(image: Image.Image, *, name: str, generator: random.Random) -> None:
    coat = generator.choice([c for word, c in _COATS.items() if word in name] or [*_COATS.values()])
    if "portrait" in name:
        canvas = Canvas(image, origin=(30, 12), scale=1.35)
        _draw_horse(canvas, coat)
        _draw_halter(canvas, generator.choice(_SHIRT_COLORS))
    elif name.startswith("horses-"):
        _draw_horse(Canvas(image, origin=(16, 22), scale=0.5), coat)
        _draw_horse(Canvas(image, origin=(72, 44), scale=0.33), coat, is_moving=True)
    elif name.startswith(("sport-", "trail-ride")):
        canvas = Canvas(image, origin=(32, 23), scale=0.5)
        _draw_horse(canvas, coat, is_moving=True)
        _draw_halter(canvas, _LEATHER_COLOR)
        _draw_rider(canvas, generator.choice(_SHIRT_COLORS))
    else:
        canvas = Canvas(image, origin=(30, 19), scale=0.54)
        _draw_horse(canvas, coat, is_moving="cantering" in name)


def _draw_horse(canvas: Canvas, coat: Coat, *, is_moving: bool = False) -> None:
    body_color, far_color, hair_color = coat
    far_front, far_hind, near_front, near_hind = _MOVING_ANGLES if is_moving else _STANDING_ANGLES
    canvas.fill_ellipse((24, 102, 112, 111), SHADOW_COLOR)
    layers: list[tuple[Sequence[Point], float, str]] = [
        (_bend_leg(_FRONT_LEG, *far_front), 8, far_color),
        (_bend_leg(_HIND_LEG, *far_hind), -9, far_color),
        (_EAR, 3.5, far_color),
        (_rotate_points(_TAIL, _TAIL[0], -22 if is_moving else 0), 0, hair_color),
        (_BODY, 0, body_color),
        (_bend_leg(_FRONT_LEG, *near_front), 0, body_color),
        (_bend_leg(_HIND_LEG, *near_hind), 0, body_color),
        (_BLAZE, 0, "#FBF6EC"),
        (_MANE, 0, hair_color),
        (_EAR, 0, body_color),
        (_FORELOCK, 0, hair_color),
    ]
    for outline, offset_x, color in layers:
        canvas.fill_outline([(x + offset_x, y) for x, y in outline], color)
    canvas.fill_circle((13.5, 19.5), 1.1, _DARK_COLOR)
    canvas.fill_circle((13.2, 19.1), 0.3, "#FFFFFF")
    canvas.fill_circle((4.2, 33), 0.8, f"{_DARK_COLOR}90")


def _draw_halter(canvas: Canvas, color: str) -> None:
    canvas.stroke_path([(5.5, 26.5), (9, 28.5), (13, 33)], color, 1.2)
    canvas.stroke_path([(10, 29.5), (18, 22), (22, 10.5)], color, 1.2)
    canvas.fill_circle((10, 29.5), 0.9, "#FFB800")


def _draw_rider(canvas: Canvas, shirt_color: str) -> None:
    canvas.fill_box((50, 35, 73, 52), "#FBF3E0", radius=4)
    canvas.stroke_path([(52, 33), (61, 40), (71, 33)], _LEATHER_COLOR, 4.5)
    canvas.stroke_path([(10, 30), (28, 33), (48, 25)], _LEATHER_COLOR, 0.7)
    canvas.stroke_path([(62, 32), (52, 45)], "#D8C49A", 7.5)
    canvas.stroke_path([(52, 47), (56, 61), (56, 63), (51, 63)], _DARK_COLOR, 4.8)
    canvas.stroke_path([(62, 27), (60, 11)], shirt_color, 10)
    canvas.stroke_path([(59, 12), (57, 24), (49, 25)], shirt_color, 3.8)
    canvas.fill_circle((58.5, 1), 4.4, "#E6B48C")
    canvas.fill_outline([(51, 0), (51, 0), (54, -2), (55, -7), (64, -6), (64, 2)], _DARK_COLOR)


def _bend_leg(leg: Sequence[Point], top_degrees: float, knee_degrees: float) -> list[Point]:
    knee = (leg[5][0] - 2.5, _KNEE_Y)
    lower_leg = _rotate_points(leg, knee, knee_degrees)
    bent = [new if old[1] > _KNEE_Y + 1 else old for old, new in zip(leg, lower_leg, strict=True)]
    return _rotate_points(bent, ((leg[0][0] + leg[1][0]) / 2, leg[0][1] + 3), top_degrees)


def _rotate_points(points: Sequence[Point], center: Point, degrees: float) -> list[Point]:
    sine, cosine = math.sin(math.radians(degrees)), math.cos(math.radians(degrees))
    offsets = [(x - center[0], y - center[1]) for x, y in points]
    return [
        (center[0] + x * cosine - y * sine, center[1] + x * sine + y * cosine) for x, y in offsets
    ]
