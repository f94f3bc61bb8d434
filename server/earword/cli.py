"""The `earword` console script."""

import typer

from earword import commands as database_commands
from earword.accounts import commands as account_commands
from earword.dictionary import commands as dictionary_commands
from earword.lessons import commands as lesson_commands

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)

app.command()(dictionary_commands.lookup_words)
app.command()(dictionary_commands.validate_dictionary)
app.command()(dictionary_commands.format_dictionary)
app.command()(lesson_commands.render_lesson)
app.command()(database_commands.migrate)
app.command()(database_commands.rotate_sync_epoch)
app.command()(account_commands.set_entitlement)
app.command()(account_commands.revoke_sessions)
