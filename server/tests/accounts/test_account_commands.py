from datetime import UTC, datetime, timedelta

import pytest
from typer.testing import CliRunner

from earword import cli
from earword.accounts.models import UserRow
from tests.factories import update_rows


@pytest.fixture
def run_command(database_url):
    return lambda *arguments: CliRunner(env={"DATABASE_URL": database_url}).invoke(
        cli.app, arguments
    )


def get_entitlement(learner):
    return learner.get_account()["user"]["entitlement"]


def test_set_entitlement_grants_premium_by_email(run_command, learner, other_learner):
    run_command("set-entitlement", "Ana@example.com", "premium")

    assert (get_entitlement(learner), get_entitlement(other_learner)) == ("premium", "free")


def test_set_entitlement_withdraws_a_grant_by_id(run_command, learner):
    run_command("set-entitlement", str(learner.id), "premium")

    run_command("set-entitlement", str(learner.id), "free")

    assert get_entitlement(learner) == "free"


def test_set_entitlement_fails_for_an_unknown_account(run_command, learner):
    assert run_command("set-entitlement", "nobody@example.com", "premium").exit_code == 2


@pytest.mark.parametrize(("remaining_days", "expected_entitlement"), [(1, "premium"), (-1, "free")])
def test_subscription_gives_premium_until_it_expires(
    learner, session_factory, remaining_days, expected_entitlement
):
    expires_at = datetime.now(UTC) + timedelta(days=remaining_days)
    update_rows(session_factory, UserRow, premium_expires_at=expires_at)

    assert get_entitlement(learner) == expected_entitlement


def test_revoke_sessions_signs_out_only_that_account(run_command, learner, other_learner):
    run_command("revoke-sessions", "ana@example.com")

    assert learner.get("/account").status_code == 401
    assert other_learner.get("/account").status_code == 200


def test_rotate_sync_epoch_changes_the_pulled_epoch(run_command, learner):
    previous_epoch = learner.pull()["epoch"]

    run_command("rotate-sync-epoch")

    assert learner.pull()["epoch"] != previous_epoch
