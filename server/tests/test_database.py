import pytest
from sqlalchemy import text
from sqlalchemy.exc import DataError


def test_error_of_a_failed_query_holds_no_parameter(session):
    with pytest.raises(DataError) as error:
        session.connection().execute(text("SELECT length(:name) / 0"), {"name": "acme/widget"})

    assert "acme/widget" not in str(error.value)
