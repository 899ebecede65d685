from flask import Response, request, send_file

from rangeseal.api.blueprint import Blueprint
from rangeseal.api.errors import ApiError
from rangeseal.api.schemas import BINARY_SCHEMA
from rangeseal.api.tenancy import get_company_row
from rangeseal.auth.access import get_current_user, require_user
from rangeseal.files.models import StoredFile
from rangeseal.files.schemas import FileDuplicateErrorSchema, FileReceiptSchema
from rangeseal.files.store import get_file_path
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
    request.max_content_length = MAX_FILE_SIZE_BYTES
    if not store_upload(get_current_user().company_id, sha256, request.stream):
        raise ApiError(409, "already_stored", "The server has this file.", {"sha256": sha256})
    return {"sha256": sha256}


@blueprint.get("/files/<sha256:sha256>")
@require_user
@blueprint.response(200, BINARY_SCHEMA, content_type="image/*")
def download_file(sha256: str) -> Response:
    """Download a file's stored bytes."""
    stored_file = get_company_row(StoredFile, (get_current_user().company_id, sha256))
    path = get_file_path(stored_file.company_id, sha256)
    if not path.is_file():
        raise ApiError(404, "file_lost", "This file is missing from the server's storage.")
    response = send_file(path, stored_file.media_type)
    # Evidence must not outlive an erasure in a browser's cache.
    response.headers["Cache-Control"] = "no-store"
    return response
