from functools import partial

import typer

from dahara.businesses import importing
from dahara.import_runner import ImportPath, run_import

app = typer.Typer()


@app.command("import-businesses")
def import_businesses(path: ImportPath) -> None:
    """Add or update listings from a CSV file.

    Columns: name, type, phone, lat, lng, and optionally service_area and description.
    """
    run_import(partial(importing.import_businesses, path=path), item_name="businesses")
