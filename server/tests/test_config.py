import pytest
from pydantic import ValidationError

from starwake.config import Settings


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_database_url_gets_the_psycopg_driver(scheme):
    settings = Settings(database_url=f"{scheme}://user:secret@localhost/starwake")

    assert settings.database_url == "postgresql+psycopg://user:secret@localhost/starwake"


@pytest.mark.parametrize(
    "address",
    ["user:top%40secret@[::1]:5433/starwake?sslmode=require", "/starwake?host=/run/postgresql"],
)
def test_database_url_keeps_its_address_and_options(address):
    assert Settings(database_url=f"postgresql://{address}").database_url.endswith(address)


@pytest.mark.parametrize(
    ("url", "expected_cause"),
    [
        ("mysql://user:secret@localhost/starwake", "postgresql://"),
        ("postgresql://user:secret/starwake", "port"),
        ("postgresql://user:top@secret@localhost/starwake", "%40"),
        ("postgresql://user:secret@localhost/starwake?sslmod=require", 'option "sslmod"'),
    ],
)
def test_invalid_database_url_is_rejected_without_showing_its_password(url, expected_cause):
    with pytest.raises(ValidationError, match=expected_cause) as error:
        Settings(database_url=url)

    assert "secret" not in str(error.value)


def test_languages_are_split_trimmed_and_deduplicated(monkeypatch):
    monkeypatch.setenv("TRENDING_LANGUAGES", " C#, go,Jupyter Notebook ,,Go")

    assert Settings().trending_languages == ("C#", "Go", "Jupyter Notebook")
