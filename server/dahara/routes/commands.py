from functools import partial
from typing import Annotated

import typer

from dahara.import_runner import ImportPath, run_import
from dahara.routes.importing import DEFAULT_CREDIT, import_trails

app = typer.Typer()


@app.command("import-routes")
def import_routes(
    path: ImportPath,
    credit: Annotated[str, typer.Option(help="Shown with each route.")] = DEFAULT_CREDIT,
) -> None:
    """Import or update the trails of a GeoJSON FeatureCollection as public routes."""
    run_import(partial(import_trails, path=path, credit=credit), item_name="routes")
