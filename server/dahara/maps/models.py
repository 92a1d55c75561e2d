from typing import Any

from sqlalchemy.dialects.postgresql import ARRAY, BIT
from sqlalchemy.orm import Mapped, mapped_column
from sqlalchemy.types import Text

from dahara.core.models import Base

# In degrees. The SQL function `add_to_map_cells` writes a row for each power of two in the range.
MIN_STORED_CELL_SIZE = 1 / 16
MAX_STORED_CELL_SIZE = 1 / 2


class MapCell(Base):
    """The totals of the items that everyone may see in one grid cell. Triggers write it."""

    __tablename__ = "map_cells"

    # The items' table.
    layer: Mapped[str] = mapped_column(primary_key=True)
    cell_size: Mapped[float] = mapped_column(primary_key=True)
    # False for the row that totals a whole cell, which is all that an unfiltered map reads.
    has_facets: Mapped[bool] = mapped_column(primary_key=True)
    south: Mapped[float] = mapped_column(primary_key=True)
    west: Mapped[float] = mapped_column(primary_key=True)
    # The items' values of the columns that a map filters by.
    facets: Mapped[list[str]] = mapped_column(ARRAY(Text), primary_key=True)
    item_count: Mapped[int]
    lat_sum: Mapped[float]
    lng_sum: Mapped[float]
    # The XOR of the ids. A removal cancels an addition, so it is the id of a sole item.
    id_xor: Mapped[Any] = mapped_column(BIT(128), nullable=False)
