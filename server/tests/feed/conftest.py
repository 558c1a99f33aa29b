import pytest
from fastapi.testclient import TestClient

from starwake.config import Settings
from starwake.main import create_app


@pytest.fixture
def client(engine):
    with TestClient(create_app(Settings())) as client:
        yield client
