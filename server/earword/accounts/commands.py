"""Operators' commands. Each imports the database code when it runs, to keep the CLI quick."""

from collections.abc import Sequence
from enum import StrEnum
from typing import Annotated, TypeVar

import typer

AccountArgument = Annotated[str, typer.Argument(help="The account's id or email address.")]
Match = TypeVar("Match")


class EntitlementChoice(StrEnum):
    FREE = "free"
    PREMIUM = "premium"


def require_one_match(matches: Sequence[Match], account: str) -> Match:
    if len(matches) != 1:
        raise typer.BadParameter(f"account must match 1 user, {account!r} matches {len(matches)}")
    return matches[0]


def set_entitlement(account: AccountArgument, entitlement: EntitlementChoice) -> None:
    """Grant or withdraw premium. A store subscription stays in effect until it ends."""
    from earword.accounts.users import find_users
    from earword.database import begin_command_session

    with begin_command_session() as session:
        user = require_one_match(find_users(session, account), account)
        user.has_premium_grant = entitlement == EntitlementChoice.PREMIUM
    typer.echo(f"Account {user.id} is {user.entitlement}.")


def revoke_sessions(account: AccountArgument) -> None:
    """Sign the account out on all of its devices."""
    from earword.accounts.auth_sessions import revoke_all_auth_sessions
    from earword.accounts.users import find_users
    from earword.database import begin_command_session

    with begin_command_session() as session:
        user = require_one_match(find_users(session, account), account)
        revoke_all_auth_sessions(session, user.id)
    typer.echo(f"Account {user.id} is signed out.")
