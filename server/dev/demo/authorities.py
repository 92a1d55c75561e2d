"""The official layers if DATA_DIR has them, and otherwise a few rectangles with invented names."""

import shapely

from dahara.authorities import boundaries
from dahara.authorities.models import AuthorityAddress
from dahara.authorities.service import PARKS_CODE
from dev.data_directory import find_data_path
from dev.demo.context import Demo

# (west, south, east, north), keyed by the Hebrew and English names.
_DEMO_MUNICIPALITIES = {
    ("מועצת הצפון (הדגמה)", "North Council (demo)"): (34.9, 32.45, 35.6, 33.0),
    ("מועצת השרון (הדגמה)", "Sharon Council (demo)"): (34.75, 31.9, 35.05, 32.45),
    ("מועצת ההר (הדגמה)", "Hills Council (demo)"): (34.85, 31.6, 35.2, 31.9),
    ("מועצת הנגב (הדגמה)", "Negev Council (demo)"): (34.45, 30.55, 35.0, 31.45),
}
_DEMO_PROTECTED_AREAS = [(34.98, 32.68, 35.08, 32.76), (34.7, 30.5, 35.0, 30.62)]


async def seed_authorities(demo: Demo) -> None:
    session = demo.session
    if path := find_data_path("geodata/municipalities.geojson"):
        await boundaries.import_boundaries(session, path=path)
    else:
        features = [
            (boundaries.BoundaryProperties(code=code, name_he=he, name_en=en), shapely.box(*box))
            for code, ((he, en), box) in enumerate(_DEMO_MUNICIPALITIES.items(), start=1)
        ]
        await boundaries.replace_boundaries(session, features=features)

    if path := find_data_path("geodata/protected_areas.geojson"):
        await boundaries.import_protected_areas(session, path=path)
    else:
        polygons = [shapely.box(*box) for box in _DEMO_PROTECTED_AREAS]
        await boundaries.replace_protected_areas(session, polygons=polygons)

    # Reaches nobody. Municipalities have no address, so that the demo shows both outcomes.
    session.add(AuthorityAddress(code=PARKS_CODE, email="parks@example.com"))
