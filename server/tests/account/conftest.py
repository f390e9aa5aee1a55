import pytest
from sqlalchemy import inspect

from tests.account.builders import AccountBuilder


@pytest.fixture
def other_account(client, lab_headers, other_user):
    return AccountBuilder(client, lab_headers, other_user)


@pytest.fixture
def dump_tables(engine, execute_sql):
    """Read every table that exists in PostgreSQL, as a set of JSON rows per table name."""

    def dump_table(name):
        return {row for (row,) in execute_sql(f'SELECT to_jsonb(t)::text FROM "{name}" t')}

    return lambda: {name: dump_table(name) for name in inspect(engine).get_table_names()}
