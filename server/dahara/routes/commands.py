from pathlib import Path
from typing import Annotated

import typer
from pydantic import ValidationError

from dahara.command_runner import run_in_transaction
from dahara.routes.importing import DEFAULT_CREDIT, TrailCollection, import_trails

app = typer.Typer()


@app.command("import-routes")
def import_routes(
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    credit: Annotated[str, typer.Option(help="Shown with each route.")] = DEFAULT_CREDIT,
) -> None:
    """Import or update the trails of a GeoJSON FeatureCollection as public routes."""
    try:
        collection = TrailCollection.model_validate_json(file.read_text("utf-8-sig"))
    except (UnicodeDecodeError, ValidationError) as error:
        raise SystemExit(f"{file} is not a GeoJSON FeatureCollection in UTF-8.") from error
    report = run_in_transaction(
        lambda session: import_trails(session, collection=collection, credit=credit)
    )
    for rejection in report.rejections:
        typer.echo(f"Rejected. {rejection}", err=True)
    typer.echo(f"Imported {report.imported_count} routes; rejected {len(report.rejections)}.")
