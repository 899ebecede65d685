"""The committed API description."""

import json

from rangeseal.config import SERVER_DIRECTORY

OPENAPI_DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text(encoding="utf-8"))

OPERATIONS = [
    f"{method.upper()} {path}"
    for path, path_item in OPENAPI_DOCUMENT["paths"].items()
    for method in path_item
    if method != "parameters"
]
"""Such as `GET /guards/{guard_id}`."""
