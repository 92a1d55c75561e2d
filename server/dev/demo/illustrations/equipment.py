"""One drawing for each demo ad of the equipment board."""

from collections.abc import Callable

from dev.demo.illustrations.canvas import SHADOW_COLOR, Canvas

_TAN, _BROWN, _DARK_BROWN, _BLACK = "#B8743A", "#8A4B24", "#572B16", "#26242B"
_STEEL, _DARK_STEEL, _CREAM, _WOOD = "#C9D0D8", "#7C8794", "#FBF3E0", "#A9835A"
_RED, _NAVY, _GREEN, _AMBER = "#B5402F", "#27406B", "#2F6B52", "#FFB800"

# fmt: off


def _draw_saddle_stand(canvas: Canvas) -> None:
    canvas.fill_ellipse((24, 75, 96, 82), SHADOW_COLOR)
    for top_x, bottom_x in ((40, 34), (80, 86)):
        canvas.stroke_path([(top_x, 45), (bottom_x, 77)], _WOOD, 3.5)
    canvas.stroke_path([(37, 66), (83, 66)], _WOOD, 2.5)


def _draw_western_saddle(canvas: Canvas) -> None:
    _draw_saddle_stand(canvas)
    canvas.fill_box((28, 33, 92, 58), _RED, radius=3)
    canvas.fill_box((28, 52, 92, 54), _CREAM)
    canvas.fill_box((33, 31, 87, 49), _BROWN, radius=5)
    canvas.stroke_path([(42, 27), (40, 18)], _DARK_BROWN, 3)
    canvas.fill_ellipse((35, 15, 44, 19), _DARK_BROWN)
    canvas.fill_outline([(48, 38), (64, 38), (66, 54), (58, 63), (51, 63), (50, 50)], _TAN)
    canvas.fill_outline([(35, 36), (36, 24), (46, 22), (51, 31), (64, 32), (74, 25), (80, 17),
                         (84, 21), (80, 35), (70, 44), (44, 43)], _DARK_BROWN)
    canvas.stroke_path([(53, 62), (49, 71), (50, 72), (60, 72), (61, 71), (57, 62)], _BROWN, 2)
    for center in ((40, 38), (79, 43)):
        canvas.fill_circle(center, 1.6, _STEEL)


def _draw_english_saddle(canvas: Canvas) -> None:
    _draw_saddle_stand(canvas)
    canvas.fill_box((31, 29, 89, 61), _NAVY, radius=7)
    canvas.fill_box((32.5, 30, 87.5, 59.5), _CREAM, radius=6)
    canvas.fill_outline([(40, 28), (86, 26), (86, 38), (60, 41)], _DARK_BROWN)
    canvas.fill_outline([(42, 26), (64, 32), (66, 50), (56, 60), (38, 57), (32, 42)], _TAN)
    canvas.stroke_path([(41, 33), (35, 43), (40, 53)], _BROWN, 4)
    canvas.fill_outline([(38, 28), (41, 19), (49, 23), (62, 29), (75, 24), (84, 16), (88, 21),
                         (80, 32), (62, 38), (48, 37)], _BROWN)
    canvas.stroke_path([(52, 36), (52, 60)], _DARK_BROWN, 2)
    canvas.stroke_path([(47, 70), (46, 60), (58, 60), (57, 70)], _DARK_STEEL, 1.4)
    canvas.stroke_path([(46.5, 70), (57.5, 70)], _BLACK, 1.8)


def _draw_helmet(canvas: Canvas) -> None:
    canvas.fill_box((26, 60, 94, 82), "#E7C55F", radius=3)
    for x in (40, 79):
        canvas.fill_box((x, 60, x + 1.2, 82), _TAN)
    canvas.stroke_path([(50, 48), (58, 68), (64, 68), (80, 52)], _BROWN, 2.4)
    canvas.fill_outline([(42, 46), (30, 50), (24, 57), (36, 57), (54, 54)], _BLACK)
    canvas.fill_outline([(37, 53), (37, 53), (35, 32), (50, 17), (72, 17), (87, 32), (88, 52),
                         (84, 62), (72, 60), (62, 53)], _NAVY)
    canvas.stroke_path([(38, 47), (62, 46), (86, 53)], _STEEL, 1)
    for x in (50, 57, 64):
        canvas.stroke_path([(x - 3, 33), (x + 2, 26)], _BLACK, 2)


def _draw_bridle(canvas: Canvas) -> None:
    canvas.fill_circle((60, 13), 4, _WOOD)
    canvas.stroke_path([(45, 60), (34, 80), (60, 88), (86, 80), (75, 60)], _TAN, 1.6)
    canvas.stroke_path([(48, 24), (52, 42), (68, 42), (72, 24)], _BROWN, 1.4)
    canvas.stroke_path([(46, 54), (46, 22), (53, 8), (67, 8), (74, 22), (74, 54)], _DARK_BROWN, 2.6)
    canvas.stroke_path([(47, 22), (60, 28), (73, 22)], _AMBER, 2.2)
    canvas.stroke_path([(46, 44), (60, 51), (74, 44)], _DARK_BROWN, 3.4)
    canvas.stroke_path([(49, 59), (60, 61), (71, 59)], _DARK_STEEL, 2)
    for x in (46, 74):
        canvas.stroke_circle((x, 58), 5, _DARK_STEEL, 1.3)
        canvas.fill_box((x - 2, 33, x + 2, 37), _STEEL, radius=0.8)


def _draw_leg_wraps(canvas: Canvas) -> None:
    canvas.fill_ellipse((22, 73, 98, 81), SHADOW_COLOR)
    for center in ((36, 65), (60, 65), (84, 65), (48, 44.5)):
        for index, radius in enumerate((12, 9.5, 8.7, 6.2, 5.4, 2.9, 2.1)):
            canvas.fill_circle(center, radius, "#7E261B" if index % 2 else _RED)
        canvas.fill_box((center[0] - 4, center[1] - 12.4, center[0] + 4, center[1] - 10), _CREAM, 1)


def _draw_boots(canvas: Canvas) -> None:
    canvas.fill_ellipse((24, 74, 96, 82), SHADOW_COLOR)
    outline = [(14, 12), (14, 12), (31, 15), (31, 15), (33, 34), (28, 60), (30, 75), (30, 75),
               (0, 75), (0, 75), (0, 69), (12, 65), (17, 58), (14, 34)]
    for offset_x, color in ((54, "#3B3843"), (32, _BLACK)):
        canvas.fill_outline([(x + offset_x, y) for x, y in outline], color)
        canvas.stroke_path([(offset_x + 15, 19), (offset_x + 30.5, 22)], _TAN, 2.5)
        canvas.stroke_path([(offset_x + 19, 28), (offset_x + 20, 50)], "#5D5968", 1.2)
        canvas.fill_box((offset_x - 0.5, 74, offset_x + 30, 76), _BROWN, radius=1)
        canvas.fill_box((offset_x + 21, 74, offset_x + 30, 78), _BROWN, radius=0.6)


def _draw_trailer(canvas: Canvas) -> None:
    canvas.fill_ellipse((16, 74, 104, 82), SHADOW_COLOR)
    canvas.stroke_path([(17, 66), (36, 66)], _DARK_STEEL, 2.4)
    canvas.stroke_path([(23, 61), (23, 77)], _DARK_STEEL, 1.6)
    canvas.fill_box((31, 18, 100, 68), _CREAM, radius=13)
    canvas.fill_box((31, 46, 100, 68), _GREEN, radius=2)
    canvas.fill_box((31, 45, 100, 48), _AMBER)
    for x in (40, 59, 78):
        canvas.fill_box((x, 27, x + 14, 38), _NAVY, radius=2)
    canvas.fill_box((51, 59, 89, 70), _STEEL, radius=5)
    for x in (61, 79):
        canvas.fill_circle((x, 70), 8, _BLACK)
        canvas.fill_circle((x, 70), 3.6, _STEEL)


def _draw_trough(canvas: Canvas) -> None:
    canvas.stroke_path([(60, -2), (60, 34)], _DARK_STEEL, 3)
    canvas.fill_box((44, 22, 76, 52), _GREEN, radius=4)
    canvas.fill_outline([(31, 46), (31, 46), (89, 46), (89, 46), (82, 68), (38, 68)], _GREEN)
    canvas.fill_ellipse((31, 39, 89, 53), "#4C8A6F")
    canvas.fill_ellipse((35, 41.5, 85, 51), "#9AD3EE")
    canvas.fill_box((56, 28, 64, 45), _STEEL, radius=3)


def _draw_blanket(canvas: Canvas) -> None:
    canvas.stroke_path([(18, 22), (102, 22)], _WOOD, 3)
    canvas.fill_box((28, 19, 92, 68), _NAVY, radius=4)
    for x in range(36, 92, 12):
        canvas.fill_box((x, 19, x + 2, 66), "#FFFFFF30")
    for y in range(28, 60, 12):
        canvas.fill_box((28, y, 92, y + 2), "#FFFFFF30")
    canvas.fill_box((28, 63, 92, 68), _RED, radius=1.5)
    for x in (48, 70):
        canvas.stroke_path([(x, 54), (x + 2, 74)], _BLACK, 2.4)
        canvas.fill_circle((x + 2, 75), 2, _STEEL)


# fmt: on

EQUIPMENT_DRAWERS: dict[str, Callable[[Canvas], None]] = {
    "tack-western-saddle": _draw_western_saddle,
    "tack-english-saddle": _draw_english_saddle,
    "tack-riding-helmet": _draw_helmet,
    "tack-snaffle-bridle": _draw_bridle,
    "tack-leg-wraps": _draw_leg_wraps,
    "tack-breastplate-and-boots": _draw_boots,
    "gear-trailer": _draw_trailer,
    "gear-trough": _draw_trough,
    "gear-blanket": _draw_blanket,
}
