"""The cases that the app's tests read too."""

import json
from pathlib import Path

_CASES_DIRECTORY = Path(__file__).resolve().parents[3] / "test-cases"


def load_cases(name):
    return json.loads((_CASES_DIRECTORY / f"{name}.json").read_text(encoding="utf-8"))
