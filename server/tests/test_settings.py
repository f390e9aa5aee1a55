from itertools import combinations

import pytest
from pydantic import ValidationError

from dev.environment import SECRET_NAMES
from innerleaf.settings import Settings


@pytest.mark.parametrize("name", SECRET_NAMES)
def test_a_secret_has_no_default(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name.lower()):
        Settings()


@pytest.mark.parametrize("name", SECRET_NAMES)
def test_a_secret_under_32_characters_is_refused(monkeypatch, name):
    monkeypatch.setenv(name, "s" * 31)

    with pytest.raises(ValidationError, match=name.lower()):
        Settings()


@pytest.mark.parametrize(("first_name", "second_name"), list(combinations(SECRET_NAMES, 2)))
def test_equal_secrets_are_refused(monkeypatch, first_name, second_name):
    monkeypatch.setenv(first_name, "s" * 32)
    monkeypatch.setenv(second_name, "s" * 32)

    with pytest.raises(ValidationError, match="must all differ"):
        Settings()


def test_the_error_omits_the_secret(monkeypatch):
    monkeypatch.setenv("JWT_SECRET", "short-value")

    with pytest.raises(ValidationError) as failure:
        Settings()

    assert "short-value" not in str(failure.value)
