from functools import partial
from typing import Annotated

import typer

from dahara.command_runner import run_in_transaction
from dahara.editor.accounts import parse_contact, set_editor_role

app = typer.Typer()

_Contact = Annotated[str, typer.Argument(help="The account's e-mail address or phone number.")]


def _change_role(text: str, *, is_editor: bool) -> None:
    contact = parse_contact(text)
    if contact is None:
        message = f"{text!r} is neither an e-mail address nor a phone number"
        raise typer.BadParameter(message, param_hint="CONTACT")
    if not run_in_transaction(partial(set_editor_role, contact=contact, is_editor=is_editor)):
        raise typer.BadParameter(f"no account has signed in with {contact}", param_hint="CONTACT")
    typer.echo(f"{contact} is {'an editor' if is_editor else 'not an editor'}.")


@app.command("grant-editor")
def grant_editor(contact: _Contact) -> None:
    """Give the editor role to an existing account."""
    _change_role(contact, is_editor=True)


@app.command("revoke-editor")
def revoke_editor(contact: _Contact) -> None:
    """Take the editor role from an account. It applies from the account's next request."""
    _change_role(contact, is_editor=False)
