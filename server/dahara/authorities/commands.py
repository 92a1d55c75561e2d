from functools import partial

import typer

from dahara.authorities import addresses, boundaries
from dahara.command_runner import run_in_transaction
from dahara.import_runner import ImportPath, run_import

app = typer.Typer()


@app.command("import-boundaries")
def import_boundaries(path: ImportPath) -> None:
    """Replace the municipal boundaries with a GeoJSON layer (code, name_he, name_en)."""
    run_import(partial(boundaries.import_boundaries, path=path), item_name="municipalities")


@app.command("import-protected-areas")
def import_protected_areas(path: ImportPath) -> None:
    """Replace the nature reserves and national parks with a GeoJSON layer (name_he)."""
    run_import(partial(boundaries.import_protected_areas, path=path), item_name="protected areas")


@app.command("import-authority-addresses")
def import_authority_addresses(path: ImportPath) -> None:
    """Set the e-mail addresses that receive hazard reports from a CSV file (code, email)."""
    run_import(partial(addresses.import_authority_addresses, path=path), item_name="addresses")


@app.command("delete-authority-address")
def delete_authority_address(code: str) -> None:
    """Stop forwarding hazard reports to the authority CODE."""
    if not run_in_transaction(partial(addresses.delete_authority_address, code=code)):
        raise typer.BadParameter(f"{code!r} has no address", param_hint="CODE")
    typer.echo(f"Deleted the address of {code}.")
