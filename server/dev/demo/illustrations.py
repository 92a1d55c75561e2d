"""Draws a horse in a landscape, for demo items that need a picture when DATA_DIR has none."""

import math
import random
from collections.abc import Sequence
from itertools import pairwise

from PIL import Image, ImageDraw, ImageOps

Point = tuple[float, float]

# Drawn at twice the final size, because ImageDraw has no anti-aliasing.
_WIDTH, _HEIGHT = 2400, 1800
_HORSE_SCALE, _HORSE_ORIGIN = 10.5, (620, 400)

# Body, far legs, and mane and tail, by a word of the photo's name.
_COATS = {
    "chestnut": ("#B45F2B", "#8F4720", "#6E3315"),
    "bay": ("#7C4022", "#572B16", "#24160F"),
    "grey": ("#F1F0EE", "#C9C8C8", "#9A9AA2"),
    "palomino": ("#D9A24F", "#B5813A", "#FBF1DA"),
    "black": ("#33303A", "#211F27", "#141318"),
}
# Top of the sky, horizon, sun, then the hills from far to near.
_LANDSCAPES = [
    ("#8FC5E8", "#F4F1DE", "#FFFBEA", "#B5CDB8", "#93B88A", "#739F62"),
    ("#F6B877", "#FDF0D2", "#FFF8E3", "#DDBB92", "#BDAE74", "#979A56"),
    ("#A9C8E6", "#FCE9D4", "#FFF6E0", "#C3C4C9", "#A7B897", "#86A26E"),
]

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
# fmt: on


def draw_illustration(name: str) -> Image.Image:
    """Return a picture that depends only on `name`; "bay" or "grey" in it selects the coat."""
    generator = random.Random(name)
    named_coats = [coat for word, coat in _COATS.items() if word in name]
    image = _draw_landscape(generator)
    _draw_horse(ImageDraw.Draw(image, "RGBA"), generator.choice(named_coats or [*_COATS.values()]))
    return (ImageOps.mirror(image) if generator.random() < 0.5 else image).reduce(2)


def _draw_landscape(generator: random.Random) -> Image.Image:
    sky, horizon, sun, *hill_colors = generator.choice(_LANDSCAPES)
    gradient = Image.linear_gradient("L").resize((_WIDTH, _HEIGHT))
    image = ImageOps.colorize(gradient, sky, horizon, whitepoint=140)
    draw = ImageDraw.Draw(image)
    draw.circle((generator.uniform(1700, 2100), generator.uniform(330, 520)), 150, fill=sun)
    for index, color in enumerate(hill_colors):
        phase, amplitude = generator.uniform(0, math.tau), 90 - 30 * index
        ridge = [
            (x, 880 + 210 * index + amplitude * math.sin(x / (330 + 130 * index) + phase))
            for x in range(0, _WIDTH + 1, 20)
        ]
        draw.polygon([*ridge, (_WIDTH, _HEIGHT), (0, _HEIGHT)], fill=color)
    for x in range(60, _WIDTH, 285):
        draw.rounded_rectangle((x, 1170, x + 26, 1400), 8, fill="#F6EEDC")
    for y in (1210, 1295):
        draw.rectangle((0, y, _WIDTH, y + 20), fill="#F6EEDC")
    return image


def _draw_horse(draw: ImageDraw.ImageDraw, coat: tuple[str, str, str]) -> None:
    body_color, far_color, hair_color = coat
    draw.ellipse([*_project_point((24, 103)), *_project_point((112, 111))], fill="#00000028")
    layers: list[tuple[Sequence[Point], float, str]] = [
        (_FRONT_LEG, 8, far_color),
        (_HIND_LEG, -9, far_color),
        (_EAR, 3.5, far_color),
        (_TAIL, 0, hair_color),
        (_BODY, 0, body_color),
        (_FRONT_LEG, 0, body_color),
        (_HIND_LEG, 0, body_color),
        (_MANE, 0, hair_color),
        (_EAR, 0, body_color),
        (_FORELOCK, 0, hair_color),
    ]
    for outline, offset_x, color in layers:
        points = [_project_point((x + offset_x, y)) for x, y in _smooth_outline(outline)]
        draw.polygon(points, fill=color)
    draw.circle(_project_point((13.5, 19.5)), 11, fill="#17120F")
    draw.circle(_project_point((4.2, 33)), 8, fill="#17120F90")


def _project_point(point: Point) -> Point:
    return _HORSE_ORIGIN[0] + point[0] * _HORSE_SCALE, _HORSE_ORIGIN[1] + point[1] * _HORSE_SCALE


def _smooth_outline(outline: Sequence[Point]) -> Sequence[Point]:
    """Round the corners with Chaikin's algorithm; a repeated point stays sharp."""
    for _ in range(3):
        outline = [
            (x1 + (x2 - x1) * ratio, y1 + (y2 - y1) * ratio)
            for (x1, y1), (x2, y2) in pairwise([*outline, outline[0]])
            for ratio in (0.25, 0.75)
        ]
    return outline
