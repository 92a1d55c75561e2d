from enum import StrEnum


class Region(StrEnum):
    NORTH = "north"
    CENTER = "center"
    JERUSALEM = "jerusalem"
    SOUTH = "south"
    ARAVA = "arava"


class Visibility(StrEnum):
    PRIVATE = "private"
    FRIENDS = "friends"
    PUBLIC = "public"
