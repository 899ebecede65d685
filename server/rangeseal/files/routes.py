from pathlib import Path

from flask import Response, request, send_file

from rangeseal.api.blueprint import Blueprint
from rangeseal.api.errors import ApiError
from rangeseal.api.schemas import BINARY_SCHEMA
from rangeseal.api.tenancy import get_company_row
from rangeseal.auth.access import get_current_user, require_admin, require_user
from rangeseal.files.models import StoredFile
from rangeseal.files.schemas import (
    FileDuplicateErrorSchema,
    FileReceiptSchema,
    ThumbnailQuerySchema,
)
from rangeseal.files.store import get_file_path
from rangeseal.files.thumbnails import ThumbnailSize, ensure_thumbnail
from rangeseal.files.upload import MAX_FILE_SIZE_BYTES, store_upload

blueprint = Blueprint("files", __name__)


@blueprint.put("/files/<sha256:sha256>")
@require_user
@blueprint.doc(
    requestBody={
        "required": True,
        "content": {"application/octet-stream": {"schema": BINARY_SCHEMA}},
    }
)
@blueprint.response(200, FileReceiptSchema)
@blueprint.alt_response(409, schema=FileDuplicateErrorSchema)
def upload_file(sha256: str) -> dict[str, str]:
    """Store a JPEG or PNG image of at most 25 MB under its SHA-256."""
    # Under gunicorn, Werkzeug refuses a body of exactly `max_content_length`.
    request.max_content_length = MAX_FILE_SIZE_BYTES + 1
    if not store_upload(get_current_user().company_id, sha256, request.stream):
        raise ApiError(409, "already_stored", "The server has this file.", {"sha256": sha256})
    return {"sha256": sha256}


@blueprint.get("/files/<sha256:sha256>")
@require_user
@blueprint.response(200, BINARY_SCHEMA, content_type="image/*")
def download_file(sha256: str) -> Response:
    """Download a file's stored bytes."""
    stored_file = _get_stored_file(sha256)
    return _send_image(get_file_path(stored_file.company_id, sha256), stored_file.media_type)


@blueprint.get("/files/<sha256:sha256>/thumbnail")
@require_admin
@blueprint.arguments(ThumbnailQuerySchema, location="query")
@blueprint.response(200, BINARY_SCHEMA, content_type="image/jpeg")
def download_thumbnail(query: dict[str, ThumbnailSize], sha256: str) -> Response:
    """Download an upright JPEG copy, 128 or 1,024 pixels on its long side."""
    company_id = _get_stored_file(sha256).company_id
    return _send_image(ensure_thumbnail(company_id, sha256, query["size"]), "image/jpeg")


def _get_stored_file(sha256: str) -> StoredFile:
    stored_file = get_company_row(StoredFile, (get_current_user().company_id, sha256))
    if not get_file_path(stored_file.company_id, sha256).is_file():
        raise ApiError(404, "file_lost", "This file is missing from the server's storage.")
    return stored_file


def _send_image(path: Path, media_type: str) -> Response:
    response = send_file(path, media_type)
    # Evidence must not outlive an erasure in a browser's cache.
    response.headers["Cache-Control"] = "no-store"
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
