"""Prints the OpenAPI document: `python -m starwake.openapi > openapi.json`."""

import json

from starwake.main import app

if __name__ == "__main__":
    print(json.dumps(app.openapi(), indent=2))
