"""Settings, read from the environment."""

from pathlib import Path
from typing import Annotated, Self

from pydantic import AfterValidator, Field, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

TURN_URLS_PATTERN = r"^\s*turns?:[^\s,/]+\s*(,\s*turns?:[^\s,/]+\s*)*$"


class Settings(BaseSettings):
    """Each field is the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    secret_key: Annotated[SecretStr, Field(min_length=32)]
    database_url: str
    redis_url: str
    redis_key_prefix: str = "darsxona"
    public_url: Annotated[str, AfterValidator(lambda url: url.rstrip("/"))]
    media_directory: Annotated[Path, AfterValidator(Path.resolve)]
    trusted_proxy_count: int = 0

    mail_server: str
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_use_ssl: bool = False
    mail_username: str | None = None
    mail_password: SecretStr | None = None
    mail_sender: str
    support_email: str

    sms_gateway_url: str | None = None
    sms_gateway_token: SecretStr | None = None

    turn_url: Annotated[str, Field(pattern=TURN_URLS_PATTERN)] | None = None
    turn_secret: SecretStr | None = None

    @model_validator(mode="after")
    def require_turn_secret(self) -> Self:
        if self.turn_url and not self.turn_secret:
            raise ValueError("TURN_SECRET is required when TURN_URL is set.")
        return self
