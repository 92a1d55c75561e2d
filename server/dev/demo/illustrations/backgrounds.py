import math
import random

from PIL import Image, ImageOps

from dev.demo.illustrations.canvas import GRID_HEIGHT, GRID_WIDTH, IMAGE_SIZE, Canvas

# Top of the sky, horizon, trees, then the hills from far to near.
_GREEN_PALETTES = [
    ("#7FBDE8", "#F4F1DE", "#3F7A57", "#B5CDB8", "#93B88A", "#739F62"),
    ("#F6B877", "#FDF0D2", "#66775A", "#DDBB92", "#BDAE74", "#979A56"),
    ("#A9C8E6", "#FCE9D4", "#4F7352", "#C3C4C9", "#A7B897", "#86A26E"),
]
_DESERT_PALETTES = [
    ("#8CCBE0", "#FFF4D6", "#7D8A4A", "#EBC08A", "#DFB078", "#E9CC9A"),
    ("#F2A493", "#FFE6C2", "#7A5A4A", "#D99A8C", "#C98474", "#DDB088"),
]
# Planks, the lines between them, and the floor.
_WALL_PALETTES = [
    ("#F3DFBC", "#E6CDA2", "#D2B07C"),
    ("#CFE2D6", "#BCD3C5", "#D9C39A"),
    ("#D3E3F0", "#C0D4E5", "#D9C39A"),
    ("#F6D6C4", "#ECC3AD", "#CFAE86"),
]
_FLOOR_TOP = 70
_FENCE_COLOR = "#F6EEDC"


def draw_landscape(generator: random.Random, *, is_green: bool) -> Image.Image:
    palettes = _GREEN_PALETTES if is_green else _GREEN_PALETTES + _DESERT_PALETTES
    sky_color, horizon_color, tree_color, *hill_colors = generator.choice(palettes)
    gradient = Image.linear_gradient("L").resize(IMAGE_SIZE)
    image = ImageOps.colorize(gradient, sky_color, horizon_color, whitepoint=140)
    canvas = Canvas(image)
    canvas.fill_circle((generator.uniform(85, 105), generator.uniform(14, 24)), 7, "#FFFAE6")
    for x in (generator.uniform(5, 25), generator.uniform(60, 80)):
        y = generator.uniform(10, 22)
        canvas.fill_box((x, y, x + 20, y + 4), "#FFFDF7", radius=2)
        canvas.fill_circle((x + 8, y), 3.6, "#FFFDF7")
    for index, color in enumerate(hill_colors):
        phase, amplitude = generator.uniform(0, math.tau), 4.5 - 1.5 * index
        ridge = [
            (x, 44 + 10.5 * index + amplitude * math.sin(x / (16 + 6 * index) + phase))
            for x in range(-10, GRID_WIDTH + 11, 5)
        ]
        canvas.fill_outline([*ridge, (200, 200), (-80, 200)], color)
        if index == 1:
            _draw_cypresses(canvas, generator=generator, color=tree_color)
    if generator.random() < 0.5:
        _draw_fence(canvas)
    return image


def _draw_cypresses(canvas: Canvas, *, generator: random.Random, color: str) -> None:
    for x in (8, 14, 103, 109, 114):
        tip = (x, generator.uniform(38, 50))
        canvas.fill_outline([tip, tip, (x + 3, 58), (x + 2, 69), (x - 2, 69), (x - 3, 58)], color)


def _draw_fence(canvas: Canvas) -> None:
    for x in range(3, GRID_WIDTH, 14):
        canvas.fill_box((x, 58.5, x + 1.3, 70), _FENCE_COLOR, radius=0.4)
    for y in (60.5, 64.7):
        canvas.fill_box((0, y, GRID_WIDTH, y + 1), _FENCE_COLOR)


def draw_barn_wall(generator: random.Random) -> Image.Image:
    plank_color, line_color, floor_color = generator.choice(_WALL_PALETTES)
    image = Image.new("RGB", IMAGE_SIZE, plank_color)
    canvas = Canvas(image)
    for line_x in range(7, GRID_WIDTH, 15):
        canvas.fill_box((line_x, 0, line_x + 0.7, _FLOOR_TOP), line_color)
    canvas.fill_box((0, _FLOOR_TOP, GRID_WIDTH, GRID_HEIGHT), floor_color)
    for _ in range(40):
        x, y = generator.uniform(0, GRID_WIDTH), generator.uniform(_FLOOR_TOP + 2, GRID_HEIGHT)
        canvas.stroke_path([(x, y), (x + 4, y + generator.uniform(-1, 1))], "#F3E2AE", 0.35)
    return image
