"""Settings, read from the environment. docs/deployment.md describes each one."""

from pathlib import Path
from typing import Literal

from pydantic import EmailStr, Field, HttpUrl, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

LOOPBACK_HOSTS = ("localhost", "127.0.0.1", "[::1]")


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="EARWORD_",
        # Makes an error name the variable rather than the field.
        alias_generator=lambda field_name: f"EARWORD_{field_name.upper()}",
        env_ignore_empty=True,
        validate_by_name=True,
        hide_input_in_errors=True,
    )


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(default="postgresql:///earword", validation_alias="DATABASE_URL")
    database_pool_size: PositiveInt = 5
    redis_url: str | None = None


class ServerSettings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    audio_directory: Path = Path("var/audio")
    s3_bucket: str | None = None
    s3_endpoint_url: str | None = None
    requests_per_minute: PositiveInt = 1200
    sign_ins_per_minute: PositiveInt = 120


class OidcSettings(EnvironmentSettings):
    oidc_issuer: str
    oidc_client_id: str
    oidc_client_secret: SecretStr | None = None

    @field_validator("oidc_issuer")
    @classmethod
    def require_https(cls, issuer: str) -> str:
        url = HttpUrl(issuer)
        if url.scheme != "https" and url.host not in LOOPBACK_HOSTS:
            raise ValueError(f"oidc_issuer must use https, got {issuer}")
        return issuer


class SmtpSettings(EnvironmentSettings):
    smtp_host: str | None = None
    smtp_port: PositiveInt = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: EmailStr | None = None
