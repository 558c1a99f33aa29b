import pytest
from pydantic import ValidationError

from starwake.config import Settings


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_database_url_gets_the_psycopg_driver(scheme):
    settings = Settings(database_url=f"{scheme}://user:secret@localhost/starwake")

    assert settings.database_url == "postgresql+psycopg://user:secret@localhost/starwake"


def test_invalid_database_url_is_rejected_without_showing_its_password():
    with pytest.raises(ValidationError, match="postgresql://") as error:
        Settings(database_url="mysql://user:secret@localhost/starwake")

    assert "secret" not in str(error.value)


def test_languages_are_split_trimmed_and_deduplicated(monkeypatch):
    monkeypatch.setenv("TRENDING_LANGUAGES", " C#, go,Jupyter Notebook ,,Go")

    assert Settings().trending_languages == ("C#", "Go", "Jupyter Notebook")
