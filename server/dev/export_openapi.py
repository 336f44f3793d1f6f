"""Writes openapi.json, from which the app's API types are generated."""

import json
from pathlib import Path

from dev.main import app

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"

if __name__ == "__main__":
    OPENAPI_PATH.write_text(json.dumps(app.openapi(), indent=2) + "\n")
