"""Prints the OpenAPI document from which the app's client is generated."""

import json

from dahara.main import create_api

if __name__ == "__main__":
    print(json.dumps(create_api().openapi(), indent=2, ensure_ascii=False))
