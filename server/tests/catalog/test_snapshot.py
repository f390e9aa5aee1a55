from threading import Event
from unittest.mock import DEFAULT, Mock

import pytest

from innerleaf.recipes import snapshot
from tests.catalog.builders import build_recipe


@pytest.fixture
def build_spy(load_recipes, monkeypatch):
    load_recipes(build_recipe())
    spy = Mock(wraps=snapshot.build_snapshot)
    monkeypatch.setattr(snapshot, "build_snapshot", spy)
    return spy


def test_index_and_search_share_one_build(client, user, build_spy):
    client.get("/v1/recipes/index", headers=user.headers).raise_for_status()
    client.get("/v1/recipes/search?query=soup", headers=user.headers).raise_for_status()

    assert build_spy.call_count == 1


def test_a_build_outlives_the_request_that_timed_out(client, user, build_spy, monkeypatch):
    has_timed_out = Event()

    def delay_build(*_):
        has_timed_out.wait(timeout=30)
        return DEFAULT

    build_spy.side_effect = delay_build
    with monkeypatch.context() as patch:
        patch.setattr("innerleaf.database.SESSION_TIMEOUT_SECONDS", 1)
        first_response = client.get("/v1/recipes/index", headers=user.headers)
    has_timed_out.set()

    second_response = client.get("/v1/recipes/index", headers=user.headers)

    assert (first_response.status_code, second_response.status_code) == (503, 200)
    assert build_spy.call_count == 1
