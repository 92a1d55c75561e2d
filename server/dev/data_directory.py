import os
from pathlib import Path

_PROJECT_DIRECTORY = Path(__file__).parents[2]


def find_data_path(relative_path: str) -> Path | None:
    """Return a path under DATA_DIR, the optional directory of third-party data, if it exists."""
    path = _PROJECT_DIRECTORY / os.environ.get("DATA_DIR", "../shared") / relative_path
    return path if path.exists() else None
