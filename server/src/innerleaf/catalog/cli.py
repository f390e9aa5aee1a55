"""The `innerleaf catalog` commands."""

import asyncio
import sys
from collections.abc import Coroutine
from pathlib import Path
from typing import Annotated

import typer

from innerleaf.catalog.errors import CatalogError
from innerleaf.catalog.importer import RecipeImporter
from innerleaf.catalog.jsonld.documents import read_records
from innerleaf.catalog.loader import load_starter_recipes
from innerleaf.catalog.reference import get_reference
from innerleaf.catalog.starter_recipes import STARTER_RECIPE_DIRECTORY, read_starter_recipes
from innerleaf.database import open_transaction
from innerleaf.settings import StorageSettings

app = typer.Typer(no_args_is_help=True, help="Load or import recipes.")


@app.command("load")
def run_load_command(
    directory: Annotated[
        Path,
        typer.Option(
            exists=True, file_okay=False, show_default=False, help="Replaces the bundled files."
        ),
    ] = STARTER_RECIPE_DIRECTORY,
) -> None:
    """Make the starter recipes in the database match the recipe files."""
    run_command(load_directory(directory))


@app.command("import")
def run_import_command(file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)]) -> None:
    """Add or update the schema.org recipes of a JSON-LD or JSON Lines FILE."""
    run_command(import_file(file))


def run_command(command: Coroutine[None, None, None]) -> None:
    try:
        asyncio.run(command)
    except CatalogError as error:
        typer.echo(error, err=True)
        raise typer.Exit(1) from error


async def load_directory(directory: Path) -> None:
    drafts = read_starter_recipes(directory, get_reference())
    async with open_transaction(StorageSettings().database_url) as session:
        counts = await load_starter_recipes(session, drafts)
    typer.echo(
        f"Loaded {len(drafts)} recipes: {counts.added} added, {counts.updated} updated, "
        f"{counts.unchanged} unchanged, {counts.archived} archived."
    )


async def import_file(path: Path) -> None:
    settings = StorageSettings()
    records = read_records(path)
    async with open_transaction(settings.database_url) as session:
        importer = RecipeImporter(session, path.parent, settings.media_dir)
        with typer.progressbar(
            records, label=f"Importing {len(records)} records", show_pos=True, file=sys.stderr
        ) as tracked_records:
            await importer.import_records(tracked_records)

    for problem in importer.photo_problems:
        typer.echo(f"Skipped the photo of {problem.location}: {problem.cause}", err=True)
    for problem in importer.rejections:
        typer.echo(f"Rejected {problem.location}: {problem.cause}", err=True)
    counts, rejected_count = importer.counts, len(importer.rejections)
    typer.echo(
        f"Imported {len(records) - rejected_count} of {len(records)} records: "
        f"{counts.added} added, {counts.updated} updated, {counts.unchanged} unchanged, "
        f"{rejected_count} rejected."
    )
    if rejected_count == len(records):
        raise CatalogError(f"{path.name}: every record was rejected")
