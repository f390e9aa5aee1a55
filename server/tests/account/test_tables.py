"""Export and deletion, checked against every table that exists in PostgreSQL."""

import pytest
from pydantic.alias_generators import to_camel

from tests.account.builders import AccountBuilder

# Any table that is not listed here is treated as holding user data.
IMPERSONAL_TABLES = {
    "alembic_version",
    "attempts",
    "catalog_revision",
    "recipes",
}
# The export has `users` as its profile, and no credentials.
UNEXPORTED_TABLES = {"users", "auth_sessions", "verification_codes"}


@pytest.fixture
def dump_personal_tables(dump_tables):
    return lambda: {
        name: rows for name, rows in dump_tables().items() if name not in IMPERSONAL_TABLES
    }


def count_exported_rows(account):
    records = account.send_as_user("GET", "/me/export").json()["records"]
    return {name: len(rows) for name, rows in records.items()}


def test_populated_account_has_a_row_in_every_personal_table(
    account, recipe_id, dump_personal_tables
):
    account.populate_every_table(recipe_id)

    assert [name for name, rows in dump_personal_tables().items() if not rows] == []


def test_export_holds_every_row_of_every_personal_table(account, recipe_id, dump_personal_tables):
    account.populate_every_table(recipe_id)

    assert count_exported_rows(account) == {
        to_camel(name): len(rows)
        for name, rows in dump_personal_tables().items()
        if name not in UNEXPORTED_TABLES
    }


def test_export_holds_no_row_of_another_user(account, other_account, recipe_id):
    other_account.populate_every_table(recipe_id)

    assert set(count_exported_rows(account).values()) == {0}


def test_deletion_empties_every_personal_table_but_kits(account, recipe_id, dump_personal_tables):
    account.populate_every_table(recipe_id)

    account.delete_account(delete_reports=True)

    assert [name for name, rows in dump_personal_tables().items() if rows] == ["kits"]


def test_deletion_leaves_no_id_or_address_in_any_table(account, recipe_id, dump_tables):
    account.populate_every_table(recipe_id)

    account.delete_account(delete_reports=True)

    database_text = str(dump_tables())
    assert account.user.id not in database_text
    assert account.user.email not in database_text


def test_deletion_leaves_no_history_in_kits(account, recipe_id, execute_sql):
    account.populate_every_table(recipe_id)

    account.delete_account(delete_reports=True)

    columns_with_values = execute_sql(
        "SELECT DISTINCT jsonb_object_keys(jsonb_strip_nulls(to_jsonb(kits))) FROM kits ORDER BY 1"
    )
    assert columns_with_values == [("code",), ("is_retired",), ("updated_at",)]


def test_deletion_changes_no_row_of_another_user(
    client, lab_headers, sign_in, other_account, recipe_id, dump_personal_tables
):
    other_account.populate_every_table(recipe_id)
    rows_before = dump_personal_tables()
    account = AccountBuilder(client, lab_headers, sign_in())
    account.populate_every_table(recipe_id)

    account.delete_account(delete_reports=True)

    rows_after = dump_personal_tables()
    assert [name for name, rows in rows_before.items() if not rows <= rows_after[name]] == []


def test_unconfirmed_deletion_changes_no_row(account, recipe_id, dump_tables):
    account.populate_every_table(recipe_id)
    rows_before = dump_tables()

    account.delete_account()

    assert dump_tables() == rows_before
