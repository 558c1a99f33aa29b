"""The recorded data in SAMPLE_DATA_DIR. Tests that need it are defined only when it is set."""

import os
from pathlib import Path

REPOSITORY_ROOT = Path(__file__).parents[2]
SAMPLE_DATA_DIRECTORY = (
    REPOSITORY_ROOT / os.environ["SAMPLE_DATA_DIR"] if os.environ.get("SAMPLE_DATA_DIR") else None
)
