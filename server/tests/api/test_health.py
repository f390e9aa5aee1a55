import pytest
from fastapi.testclient import TestClient

from benchmarks.servers import find_free_port
from innerleaf.main import create_app


@pytest.fixture
def client_without_database(settings):
    database_url = f"postgresql://127.0.0.1:{find_free_port()}/innerleaf"
    with TestClient(
        create_app(settings.model_copy(update={"database_url": database_url}))
    ) as client:
        yield client


def test_readiness_reports_both_dependencies(client):
    response = client.get("/health/ready")

    assert (response.status_code, response.json()) == (200, {"database": "up", "redis": "up"})


def test_the_api_is_ready_without_redis(settings):
    redis_url = f"redis://127.0.0.1:{find_free_port()}"

    with TestClient(create_app(settings.model_copy(update={"redis_url": redis_url}))) as client:
        response = client.get("/health/ready")

    assert (response.status_code, response.json()) == (200, {"database": "up", "redis": "down"})


def test_the_api_is_not_ready_without_postgresql(client_without_database):
    assert client_without_database.get("/health/ready").status_code == 503


def test_the_api_is_live_without_postgresql(client_without_database):
    assert client_without_database.get("/health/live").status_code == 204
