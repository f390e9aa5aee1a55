import httpx2
import pytest

from tests.api.operations import OPERATIONS, parametrize_operations

MEBIBYTE = 1024 * 1024
CHUNK = b" " * 64 * 1024
LARGER_LIMITS = {"publish_report": 5 * MEBIBYTE, "upload_recipe_image": 10 * MEBIBYTE}
BODY_OPERATIONS = [operation for operation in OPERATIONS if operation.media_type]
JSON_OPERATIONS = [
    operation for operation in OPERATIONS if operation.media_type == "application/json"
]
FILE_PART_HEADER = b'--part\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'


class LargeBody:
    """A 20 MiB body that counts the bytes that the app reads."""

    def __init__(self):
        self.read_byte_count = 0

    async def __aiter__(self):
        yield FILE_PART_HEADER
        while self.read_byte_count < 20 * MEBIBYTE:
            self.read_byte_count += len(CHUNK)
            yield CHUNK


@pytest.fixture
def send_body(client, headers_by_scheme):
    """Streams the body to the app. TestClient would read all of it first."""

    async def stream_request(operation, body, headers):
        path = operation.path.format(code="7KQ2M9XA4P", report_id="report-1", recipe_id=1)
        transport = httpx2.ASGITransport(client.app)
        async with httpx2.AsyncClient(transport=transport, base_url=client.base_url) as sender:
            return await sender.request(operation.method, path, content=body, headers=headers)

    def send(operation, body, extra_headers=None):
        headers = {
            "Content-Type": f"{operation.media_type}; boundary=part",
            **headers_by_scheme[operation.security_scheme],
            **(extra_headers or {}),
        }
        return client.portal.call(stream_request, operation, body, headers)

    return send


@parametrize_operations(BODY_OPERATIONS)
def test_a_declared_length_over_the_limit_is_refused_unread(send_body, operation):
    body = LargeBody()

    response = send_body(operation, body, {"Content-Length": str(20 * MEBIBYTE)})

    assert (response.status_code, body.read_byte_count) == (413, 0)


@parametrize_operations(BODY_OPERATIONS)
def test_a_chunked_body_is_refused_at_the_limit(send_body, operation):
    body = LargeBody()

    response = send_body(operation, body)

    assert response.status_code == 413
    expected_limit = LARGER_LIMITS.get(operation.id, MEBIBYTE)
    assert body.read_byte_count == pytest.approx(expected_limit, abs=len(CHUNK))


@parametrize_operations(JSON_OPERATIONS)
def test_deeply_nested_json_is_refused(send_body, operation):
    assert send_body(operation, b"[" * 100_000 + b"]" * 100_000).status_code == 400
