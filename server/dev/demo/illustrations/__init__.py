"""Drawings for demo items that need a picture when DATA_DIR has none."""

import random

from PIL import Image, ImageOps

from dev.demo.illustrations.backgrounds import draw_barn_wall, draw_landscape
from dev.demo.illustrations.canvas import Canvas
from dev.demo.illustrations.equipment import EQUIPMENT_DRAWERS
from dev.demo.illustrations.horses import draw_horses

# A palomino would not stand out against a desert.
_GREEN_WORDS = ("forest", "meadow", "palomino")


def draw_illustration(name: str) -> Image.Image:
    """Return a picture that depends only on `name`, whose words select the subject."""
    generator = random.Random(name)
    if name in EQUIPMENT_DRAWERS:
        image = draw_barn_wall(generator)
        EQUIPMENT_DRAWERS[name](Canvas(image))
    else:
        image = draw_landscape(generator, is_green=any(word in name for word in _GREEN_WORDS))
        draw_horses(image, name=name, generator=generator)
    return (ImageOps.mirror(image) if generator.random() < 0.5 else image).reduce(2)
