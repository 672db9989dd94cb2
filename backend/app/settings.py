from pathlib import Path
from typing import Annotated, Literal

from pydantic import Field, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url

Secret = Annotated[SecretStr, Field(min_length=32)]


class DatabaseSettings(BaseSettings):
    """The settings that migrations and maintenance commands need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True, frozen=True)

    database_url: str = Field("postgresql://localhost/vanproof", pattern="^postgres(ql)?://")
    broker_url: str | None = None

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(self.database_url).set(drivername="postgresql+psycopg")


class Settings(DatabaseSettings):
    """The settings of the API and the worker. `docs/deployment.md` describes each."""

    auth_secret: Secret
    media_secret: Secret
    media_directory: Path

    smtp_host: str
    smtp_port: PositiveInt = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str

    code_requests_per_email_per_hour: PositiveInt = 5
    code_requests_per_ip_per_hour: PositiveInt = 30
    wrong_codes_per_email_per_day: PositiveInt = 10
    wrong_codes_per_ip_per_day: PositiveInt = 100
    pdf_lookups_per_ip_per_hour: PositiveInt = 60
