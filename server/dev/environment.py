"""Environment variables for development, tests and benchmarks."""

import json
import os
import secrets
import sys
from dataclasses import dataclass
from pathlib import Path
from urllib.parse import urlsplit

from dotenv import dotenv_values
from sqlalchemy import make_url

SERVER_DIRECTORY = Path(__file__).resolve().parents[1]
REPOSITORY_ROOT = SERVER_DIRECTORY.parent
SECRETS_PATH = SERVER_DIRECTORY / "dev" / "secrets.env"
SECRET_NAMES = ["JWT_SECRET", "LAB_API_KEY", "ADMIN_API_KEY"]


@dataclass(frozen=True)
class Profile:
    """Keeps one use of PostgreSQL, Redis and the local ports apart from the others."""

    database_suffix: str
    redis_database: int | None
    port_offset: int


PROFILES = {
    "dev": Profile(database_suffix="", redis_database=None, port_offset=0),
    "e2e": Profile(database_suffix="_e2e", redis_database=1, port_offset=10_000),
    "pytest": Profile(database_suffix="_pytest", redis_database=2, port_offset=11_000),
    "bench": Profile(database_suffix="_bench", redis_database=3, port_offset=12_000),
    "drift": Profile(database_suffix="_drift", redis_database=4, port_offset=13_000),
}


def load_secrets() -> dict[str, str | None]:
    """Each checkout generates its own, so the repository holds none that could reach production."""
    if not SECRETS_PATH.exists():
        SECRETS_PATH.write_text("".join(f"{name}={secrets.token_hex()}\n" for name in SECRET_NAMES))
    return dotenv_values(SECRETS_PATH)


def build_environment(profile_name: str = "dev", api_host: str = "127.0.0.1") -> dict[str, str]:
    """Merge, in rising priority: derived values, dev.env, .env and the process environment."""
    profile = PROFILES[profile_name]
    file_values = {
        **load_secrets(),
        **dotenv_values(SERVER_DIRECTORY / "dev" / "dev.env"),
        **dotenv_values(REPOSITORY_ROOT / ".env"),
    }
    configured = {name: value or "" for name, value in file_values.items()} | dict(os.environ)
    port_offset = int(configured["PORT_OFFSET"]) + profile.port_offset
    api_port, metro_port, inbox_port = 8000 + port_offset, 8081 + port_offset, 8025 + port_offset
    relay_port = 8088 + port_offset
    derived = {
        "API_PORT": str(api_port),
        "METRO_PORT": str(metro_port),
        "INBOX_PORT": str(inbox_port),
        "INBOX_URL": f"http://127.0.0.1:{inbox_port}",
        "SMTP_PORT": str(2525 + port_offset),
        "RELAY_PORT": str(relay_port),
        "PUSH_RELAY_URL": f"http://127.0.0.1:{relay_port}",
        "CORS_ORIGINS": f"http://localhost:{metro_port},http://127.0.0.1:{metro_port}",
        "MEDIA_DIR": str(REPOSITORY_ROOT / ".cache" / f"media-{profile_name}"),
        "ILLUSTRATION_DIR": str(REPOSITORY_ROOT / "node_modules/@lobehub/fluent-emoji-3d/assets"),
        "EXPO_PUBLIC_API_URL": f"http://{api_host}:{api_port}",
        "EXPO_PUBLIC_RELAY_URL": f"http://{api_host}:{relay_port}",
    }
    if profile.redis_database is None:
        return derived | configured

    # Tests never use a developer's mail server, relay, media directory or data.
    database_url = make_url(configured["DATABASE_URL"])
    database_url = database_url.set(database=f"{database_url.database}{profile.database_suffix}")
    redis_url = urlsplit(configured["REDIS_URL"])._replace(path=f"/{profile.redis_database}")
    isolated = {
        "DATABASE_URL": database_url.render_as_string(hide_password=False),
        "REDIS_URL": redis_url.geturl(),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_TLS": "none",
        "SMTP_USERNAME": "",
    }
    return configured | derived | isolated


if __name__ == "__main__":
    # The browser tests read their addresses and keys from this output.
    print(json.dumps(build_environment(sys.argv[1])))
