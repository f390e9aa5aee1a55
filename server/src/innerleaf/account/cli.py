"""The `innerleaf account` commands."""

import asyncio
from typing import Annotated

import typer
from pydantic import TypeAdapter, ValidationError
from sqlalchemy import select

from innerleaf.account.deletion import delete_account
from innerleaf.account.models import User
from innerleaf.auth.schemas import EmailAddress
from innerleaf.database import open_transaction
from innerleaf.settings import StorageSettings

app = typer.Typer(no_args_is_help=True, help="Act on a user's request.")


@app.command("delete")
def run_delete_command(
    email: str, yes: Annotated[bool, typer.Option("--yes", help="Skip the question.")] = False
) -> None:
    """Delete the account with the address EMAIL, including its reports."""
    try:
        normalized_email = TypeAdapter(EmailAddress).validate_python(email)
    except ValidationError:
        raise typer.BadParameter("not an e-mail address", param_hint="EMAIL") from None
    if not yes:
        typer.confirm(f"Permanently delete {normalized_email} and its reports?", abort=True)
    if not asyncio.run(delete_account_by_email(normalized_email)):
        raise SystemExit(f"No account has the address {normalized_email}.")
    typer.echo(f"Deleted {normalized_email}.")


async def delete_account_by_email(email: str) -> bool:
    """Return whether the account existed."""
    async with open_transaction(StorageSettings().database_url) as session:
        user_id = await session.scalar(select(User.id).where(User.email == email))
        if user_id is not None:
            await delete_account(session, user_id, delete_reports=True)
        return user_id is not None
