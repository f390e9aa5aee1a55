import pytest

from tests.record_sync import RecordClient


@pytest.fixture
def check_ins(client, user):
    return RecordClient(client, user, "/v1/journal/check-ins")


@pytest.fixture
def plants(client, user):
    return RecordClient(client, user, "/v1/journal/plants")
