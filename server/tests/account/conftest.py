import pytest
from sqlalchemy import inspect

from tests.account.builders import AccountBuilder
from tests.catalog.builders import build_recipe, format_recipe_file, run_catalog_command


@pytest.fixture
def account(client, lab_headers, user):
    return AccountBuilder(client, lab_headers, user)


@pytest.fixture
def other_account(client, lab_headers, other_user):
    return AccountBuilder(client, lab_headers, other_user)


@pytest.fixture
def recipe_id(client, settings, tmp_path, execute_sql):
    (tmp_path / "sample.toml").write_text(format_recipe_file([build_recipe()]))
    run_catalog_command(settings, "load", "--directory", tmp_path)
    return execute_sql("SELECT id FROM recipes")[0].id


@pytest.fixture
def dump_tables(engine, execute_sql):
    """Read every table that exists in PostgreSQL, as a set of JSON rows per table name."""

    def dump_table(name):
        return {row for (row,) in execute_sql(f'SELECT to_jsonb(t)::text FROM "{name}" t')}

    return lambda: {name: dump_table(name) for name in inspect(engine).get_table_names()}
