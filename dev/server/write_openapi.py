"""Writes server/openapi.json from the application's routes."""

import json
from tempfile import TemporaryDirectory

from dev_app import DEV_ENVIRONMENT

from rangeseal.app import create_app
from rangeseal.config import SERVER_DIRECTORY

if __name__ == "__main__":
    with TemporaryDirectory() as data_directory:
        app = create_app({**DEV_ENVIRONMENT, "RANGESEAL_DATA_DIR": data_directory})
    document = app.extensions["flask-smorest"]["apis"][""]["ext_obj"].spec.to_dict()
    (SERVER_DIRECTORY / "openapi.json").write_text(json.dumps(document, indent=2) + "\n")
