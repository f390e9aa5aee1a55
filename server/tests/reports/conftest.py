import pytest

from tests.factories import create_sent_kit


@pytest.fixture
def kit_code(client, user):
    """A sent kit of `user`, whose questionnaire gives the age 34."""
    return create_sent_kit(client, user, age=34)
