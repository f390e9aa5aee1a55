import pytest

from innerleaf.auth import service
from tests.auth.helpers import EMAIL, request_code


@pytest.fixture
def issue_code(client, mail_server, monkeypatch):
    """Request a code whose random number is `number`, and return the code in the mail."""

    def issue(number=12345):
        monkeypatch.setattr(service.secrets, "randbelow", lambda _: number)
        request_code(client).raise_for_status()
        return mail_server.codes_by_email[EMAIL]

    return issue


@pytest.fixture
def verified_hashes(monkeypatch):
    """The hash that each sign-in was verified against, or None for the dummy hash."""
    hashes = []
    verify_secret = service.verify_secret

    async def record_hash(secret, secret_hash):
        hashes.append(secret_hash)
        return await verify_secret(secret, secret_hash)

    monkeypatch.setattr(service, "verify_secret", record_hash)
    return hashes
