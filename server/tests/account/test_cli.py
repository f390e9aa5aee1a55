import pytest
from typer.testing import CliRunner

from innerleaf.cli import app
from tests.auth.helpers import get_profile_status


@pytest.fixture
def run_delete_command(client, settings):
    def run_command(*arguments, answer="y"):
        return CliRunner().invoke(
            app,
            ["account", "delete", *arguments],
            input=f"{answer}\n",
            env={"DATABASE_URL": settings.database_url},
        )

    return run_command


def test_deletes_an_account_with_its_report(account, run_delete_command, execute_sql):
    account.add_reported_kit()

    run_delete_command(account.user.email)

    assert execute_sql("SELECT id::text FROM users UNION SELECT id FROM reports") == []


def test_keeps_other_accounts(client, user, other_user, run_delete_command):
    run_delete_command(user.email)

    assert get_profile_status(client, other_user.headers) == 200


def test_ignores_case_and_spaces_in_the_address(client, user, run_delete_command):
    run_delete_command(f" {user.email.upper()} ")

    assert get_profile_status(client, user.headers) == 401


def test_declining_deletes_nothing(client, user, run_delete_command):
    run_delete_command(user.email, answer="n")

    assert get_profile_status(client, user.headers) == 200


def test_yes_skips_the_question(client, user, run_delete_command):
    run_delete_command(user.email, "--yes", answer="n")

    assert get_profile_status(client, user.headers) == 401


@pytest.mark.parametrize(
    ("email", "expected_message"),
    [("nobody@example.org", "No account has the address"), ("nobody", "not an e-mail address")],
)
def test_names_the_cause_of_a_failure(run_delete_command, email, expected_message):
    result = run_delete_command(email)

    assert (result.exit_code != 0, expected_message in result.output) == (True, True)
