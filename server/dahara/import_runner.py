from collections.abc import Awaitable, Callable
from pathlib import Path
from typing import Annotated

import typer
from sqlalchemy.ext.asyncio import AsyncSession

from dahara.command_runner import run_in_transaction
from dahara.core.imports import ImportFileError, ImportResult

ImportPath = Annotated[Path, typer.Argument(metavar="FILE", exists=True, dir_okay=False)]


def run_import(
    operation: Callable[[AsyncSession], Awaitable[ImportResult]], *, item_name: str
) -> None:
    """Commit `operation` and print its result. The exit status is 1 if anything was rejected."""
    try:
        result = run_in_transaction(operation)
    except ImportFileError as error:
        typer.echo(f"Nothing was imported. {error}", err=True)
        raise typer.Exit(1) from error
    for rejection in result.rejections:
        typer.echo(rejection, err=True)
    typer.echo(f"Imported {result.imported_count} {item_name}; rejected {len(result.rejections)}.")
    if result.rejections:
        raise typer.Exit(1)
