"""The `innerleaf` command."""

import json
from pathlib import Path

import typer

from innerleaf.account.cli import app as account_app
from innerleaf.api import build_api
from innerleaf.catalog.cli import app as catalog_app
from innerleaf.migrations import upgrade_database
from innerleaf.settings import StorageSettings

app = typer.Typer(no_args_is_help=True, pretty_exceptions_enable=False)
app.add_typer(account_app, name="account")
app.add_typer(catalog_app, name="catalog")


@app.command("migrate")
def migrate_database() -> None:
    """Upgrade the database at DATABASE_URL to the latest schema."""
    upgrade_database(StorageSettings().database_url)


@app.command("openapi")
def export_openapi(output_path: Path, check: bool = False) -> None:
    """Write the OpenAPI document to OUTPUT_PATH, or with --check fail if that file differs."""
    document = json.dumps(build_api().openapi(), indent=2) + "\n"
    if not check:
        output_path.write_text(document)
    elif output_path.read_text() != document:
        raise SystemExit(f"{output_path} is out of date. Run `npm run api:generate`.")
