"""Configuration, read from environment variables."""

from pathlib import Path
from typing import Annotated, Literal, Self

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import Field, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

Secret = Annotated[SecretStr, Field(min_length=32)]


class StorageSettings(BaseSettings):
    """The subset of settings that the CLI and migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    media_dir: Path = Path("media")
    illustration_dir: Path | None = None


class WorkerSettings(StorageSettings):
    redis_url: str
    push_relay_url: str
    ios_bundle_id: str = "app.innerleaf"
    notification_sweep_seconds: float = Field(default=30, gt=0)


class Settings(StorageSettings):
    redis_url: str
    jwt_secret: Secret
    lab_api_key: Secret
    admin_api_key: Secret
    smtp_host: str
    smtp_port: int = 587
    smtp_tls: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str
    cors_origins: Annotated[list[str], NoDecode] = []
    log_level: Literal["info", "warning", "error"] = "info"
    sign_in_ip_limit: str = "120/minute"

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, value: str | list[str]) -> list[str]:
        return value.replace(",", " ").split() if isinstance(value, str) else value

    @model_validator(mode="after")
    def require_distinct_secrets(self) -> Self:
        """A shared value would let one role act as another."""
        if len({self.jwt_secret, self.lab_api_key, self.admin_api_key}) < 3:
            raise ValueError("JWT_SECRET, LAB_API_KEY and ADMIN_API_KEY must all differ")
        return self


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(get_settings)]
