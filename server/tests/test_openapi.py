import json
from pathlib import Path

from starwake.main import app

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def test_committed_openapi_document_is_current():
    assert json.loads(OPENAPI_PATH.read_text()) == app.openapi(), "Run `npm run api:generate`."
