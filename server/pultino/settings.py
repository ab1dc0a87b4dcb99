"""Process settings, read from the environment."""

from pathlib import Path
from typing import Literal
from zoneinfo import ZoneInfo

from pydantic import EmailStr, Field, HttpUrl, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 12
PLACEHOLDER_WORDS = ("changeme", "change-me", "change_me", "example", "password", "secret")


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgresql(\+psycopg)?://", repr=False)
    secret_key: SecretStr
    public_url: str
    photo_directory: Path
    redis_url: str = Field(default="redis://localhost:6379/0", repr=False)
    time_zone: ZoneInfo = ZoneInfo("Europe/Berlin")
    log_retention_months: int = Field(default=24, ge=1)

    mail_language: Literal["en", "de"] = "de"
    mail_sender: EmailStr | None = None
    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")

    @property
    def is_mail_configured(self) -> bool:
        return self.smtp_host is not None and self.mail_sender is not None

    @field_validator("secret_key")
    @classmethod
    def refuse_weak_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        text = secret_key.get_secret_value()
        if (
            len(text) < MIN_SECRET_KEY_LENGTH
            or len(set(text)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS
            or any(word in text.lower() for word in PLACEHOLDER_WORDS)
        ):
            raise ValueError(
                f"must be at least {MIN_SECRET_KEY_LENGTH} random characters; generate one with `openssl rand -hex 32`"
            )
        return secret_key

    @field_validator("public_url")
    @classmethod
    def normalize_public_url(cls, public_url: str) -> str:
        if not public_url.strip().lower().startswith("https://"):
            raise ValueError(f"must start with https://, got {public_url!r}")
        return str(HttpUrl(public_url)).rstrip("/")
