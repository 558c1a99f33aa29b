"""Settings, read from environment variables and from a `.env` file in the working directory."""

from functools import cache
from pathlib import Path
from typing import Annotated

from psycopg import ProgrammingError
from psycopg.conninfo import make_conninfo
from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url

DEFAULT_TRENDING_LANGUAGES = (
    "Python",
    "TypeScript",
    "JavaScript",
    "Go",
    "Rust",
    "Java",
    "C",
    "C++",
    "C#",
    "Swift",
    "Kotlin",
    "Dart",
    "PHP",
    "Ruby",
    "Shell",
    "HTML",
    "CSS",
    "Vue",
    "Svelte",
    "Lua",
    "Objective-C",
    "Markdown",
    "Jupyter Notebook",
    "Zig",
    "Elixir",
    "Scala",
    "Haskell",
    "R",
    "Julia",
    "PowerShell",
)


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=".env",
        env_ignore_empty=True,
        extra="ignore",
        hide_input_in_errors=True,
        str_strip_whitespace=True,
    )

    database_url: str = Field(
        default="postgresql://postgres:postgres@localhost:5432/starwake",
        repr=False,
        validate_default=True,
    )
    github_token: SecretStr | None = None
    github_web_url: str = "https://github.com"
    github_api_url: str = "https://api.github.com"
    github_client_id: str | None = None
    github_client_secret: SecretStr | None = None
    trending_languages: Annotated[tuple[str, ...], NoDecode] = DEFAULT_TRENDING_LANGUAGES
    page_delay_seconds: float = Field(default=3, ge=0)
    ingest_interval_minutes: int = Field(default=180, gt=0)
    oauth_requests_per_minute: int = Field(default=20, gt=0)
    picks_file: Path | None = None

    @field_validator("database_url")
    @classmethod
    def select_driver(cls, url: str) -> str:
        """Return `url` with the psycopg driver, which hosting providers' URLs do not name."""
        scheme, _, address = url.partition("://")
        if scheme not in {"postgres", "postgresql", "postgresql+psycopg"}:
            raise ValueError("must start with postgresql://")
        return f"postgresql+psycopg://{address}"

    @field_validator("database_url")
    @classmethod
    def check_database_url(cls, url: str) -> str:
        """No message quotes the address, because a misread one holds part of the password."""
        try:
            parsed_url = make_url(url)
            make_conninfo(**dict.fromkeys(parsed_url.query, ""))
        except ValueError:
            raise ValueError("the port must be a number") from None
        except ProgrammingError as error:
            raise ValueError(str(error).strip()) from None
        if "@" in (parsed_url.host or ""):
            raise ValueError("write each @ in the password as %40")
        return url

    @field_validator("github_web_url", "github_api_url")
    @classmethod
    def normalize_base_url(cls, url: str) -> str:
        if not url.startswith(("https://", "http://")):
            raise ValueError("must start with https:// or http://")
        return url.rstrip("/")

    @field_validator("trending_languages", mode="before")
    @classmethod
    def split_languages(cls, value: object) -> object:
        if not isinstance(value, str):
            return value
        names = (name.strip() for name in value.split(","))
        return tuple({name.lower(): name for name in names if name}.values())


@cache
def get_settings() -> Settings:
    return Settings()
