import json
from pathlib import Path


def read_openapi_document():
    return json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
