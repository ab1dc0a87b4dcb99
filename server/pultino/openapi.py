"""Prints the OpenAPI document of the device API: python -m pultino.openapi."""

import json

from pultino.api import create_api

if __name__ == "__main__":
    print(json.dumps(create_api().openapi(), indent=2))
