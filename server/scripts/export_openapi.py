"""Prints the OpenAPI document that is committed as openapi.json."""

import json

from earword.app import build_api

if __name__ == "__main__":
    print(json.dumps(build_api().openapi(), indent=2))
