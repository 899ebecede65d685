"""Records as a phone seals them, built without the server's own rules."""

import hashlib
import io
import random
from decimal import ROUND_HALF_UP, Decimal
from uuid import uuid4

import rfc8785
from PIL import Image

IMAGES_BY_HASH = {}
"""The bytes of every image that `create_image` has made."""


def create_image(image_format="JPEG", size=(8, 8)):
    """Make a unique image, and return its hash."""
    output = io.BytesIO()
    Image.frombytes("L", size, random.randbytes(size[0] * size[1])).save(output, image_format)
    sha256 = hashlib.sha256(output.getvalue()).hexdigest()
    IMAGES_BY_HASH[sha256] = output.getvalue()
    return sha256


def build_hit(value):
    return {
        "x": round(random.uniform(900, 2100), 1),
        "y": round(random.uniform(1400, 2600), 1),
        "radius": 14.5,
        "value": value,
        "isOnFigure": True,
        "inputMethod": "detected",
        "isValueOverridden": False,
    }


def build_target(stage_order, hit_values, captured_at, sheet_index=0):
    return {
        "id": str(uuid4()),
        "stageOrder": stage_order,
        "sheetIndex": sheet_index,
        "rawHash": create_image(),
        "annotatedHash": create_image(),
        "width": 3000,
        "height": 4000,
        "rings": {
            "shape": "circle",
            "cx": 1500.5,
            "cy": 2000,
            "radii": [150, 300, 450, 600],
            "halfHeights": [150, 300, 450, 600],
            "transform": {"xx": 1, "xy": 0.013, "yx": -0.013, "yy": 1, "wx": 1.5e-7, "wy": 2e-5},
        },
        "hits": [build_hit(value) for value in hit_values],
        "excludedHoles": [],
        "score": sum(hit_values),
        "manual": False,
        "capturedAt": captured_at,
        "replacementReason": None,
    }


def build_signature(signer, name, signed_at):
    return {
        "id": str(uuid4()),
        "signer": signer,
        "name": name,
        "attestationText": "I confirm this result.",
        "pngHash": create_image("PNG"),
        "signedAt": signed_at,
    }


def build_interruption(**overrides):
    return {
        "id": str(uuid4()),
        "stageOrder": 1,
        "type": "malfunction",
        "note": "Failure to feed.",
        "photoHash": None,
        "refire": False,
        "supersededTargetIds": [],
        "alibi": None,
        "at": "2026-01-15T15:00:00.000Z",
        **overrides,
    }


def build_record(instructor, guard, course, *, is_pass=True, on="2026-01-15", **overrides):
    """Return a perfect score, or no hits at all, shot on the date `on`. Overrides are camelCase."""
    shot_at = f"{on}T15:00:00.000Z"
    targets = [
        build_target(
            stage["order"],
            [max(stage["ringValues"])] * sheet["maxHitCount"] if is_pass else [],
            shot_at,
            sheet_index,
        )
        for stage in course["stages"]
        for sheet_index, sheet in enumerate(stage["targetSheets"])
    ]
    guard_keys = ("id", "fullName", "employeeNo", "licenseState", "licenseNo", "licenseExpiry")
    course_keys = (
        *("id", "version", "name", "state", "firearmType", "targetType", "sourceCitation"),
        *("passPercent", "maxScore", "requalMonths", "stages"),
    )
    record = {
        "formatVersion": 1,
        "id": str(uuid4()),
        "company": _pick(instructor.company, ("id", "name")),
        "guard": _pick(guard, guard_keys),
        "instructor": _pick(instructor.user, ("id", "displayName", "instructorCertNo")),
        "course": _pick(course, course_keys),
        "firearm": {"make": "Glock", "model": "17", "serial": "BXK4417", "caliber": "9mm"},
        "location": "Tampa range",
        "startedAt": f"{on}T14:30:00.000Z",
        "sealedAt": f"{on}T15:10:00.000Z",
        "timeZone": "America/New_York",
        "qualifiedOn": on,
        "targetImages": targets,
        "interruptions": [],
        "signatures": [
            build_signature("guard", guard["fullName"], shot_at),
            build_signature("trainer", instructor.user["displayName"], shot_at),
        ],
        "correctedSessionId": None,
        "correctionReason": None,
        "termination": None,
        "remarks": None,
        "laneNumber": None,
        **overrides,
    }
    return {**_compute_outcome(record), **record}


def build_correction(original, **overrides):
    """Return a record that corrects `original`. Overrides must not change the outcome."""
    return {
        **original,
        "id": str(uuid4()),
        "correctedSessionId": original["id"],
        "correctionReason": "Wrong serial number",
        **overrides,
    }


def seal_record(record):
    return {"record": record, "sealHash": hashlib.sha256(rfc8785.dumps(record)).hexdigest()}


def list_file_hashes(record):
    return [
        *(target[key] for target in record["targetImages"] for key in ("rawHash", "annotatedHash")),
        *(entry["photoHash"] for entry in record["interruptions"] if entry["photoHash"]),
        *(signature["pngHash"] for signature in record["signatures"]),
    ]


def _compute_outcome(record):
    scores = {(t["stageOrder"], t["sheetIndex"]): t["score"] for t in record["targetImages"]}
    total_score = sum(scores.values())
    exact_percent = Decimal(total_score * 100) / record["course"]["maxScore"]
    percent = float(exact_percent.quantize(Decimal("0.1"), ROUND_HALF_UP))
    is_pass = percent >= record["course"]["passPercent"] and record["termination"] is None
    return {"totalScore": total_score, "percent": percent, "result": "pass" if is_pass else "fail"}


def _pick(source, keys):
    return {key: source[key] for key in keys}
