import pytest

from tests.shopping.devices import Device


@pytest.fixture
def phone(client, user):
    return Device(client, user.headers)


@pytest.fixture
def tablet(client, user):
    return Device(client, user.headers)
