"""Every error response has the shape `{code, message, fieldErrors?}`."""

import errno
from collections.abc import Iterator, Mapping
from http import HTTPStatus

from flask import Flask, Response, current_app, jsonify
from marshmallow import Schema, fields
from sqlalchemy.exc import OperationalError
from werkzeug.exceptions import HTTPException, InternalServerError

INVALID_FIELDS_MESSAGE = "Some fields need attention."

_MESSAGES_BY_STATUS = {
    HTTPStatus.NOT_FOUND: "This item does not exist.",
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: "This is too large to send.",
    HTTPStatus.TOO_MANY_REQUESTS: "Too many attempts. Wait a few minutes and try again.",
    HTTPStatus.INTERNAL_SERVER_ERROR: "The server had a problem. Try again.",
}


class ApiErrorSchema(Schema):
    code = fields.String(required=True)
    message = fields.String(required=True, metadata={"description": "Text to show the user."})
    field_errors = fields.Dict(
        data_key="fieldErrors",
        keys=fields.String(),
        values=fields.List(fields.String()),
        metadata={"description": "Messages by dotted field path, such as `stages.0.rounds`."},
    )


class ApiError(Exception):
    """Ends the request. `extra_fields` are added to the body under their given keys."""

    def __init__(
        self, status: int, code: str, message: str, extra_fields: Mapping[str, object] | None = None
    ) -> None:
        super().__init__(message)
        self.status = status
        self.body = {"code": code, "message": message, **(extra_fields or {})}


class FieldError(ApiError):
    """A 422 for one field, for a rule that needs the database. `field_path` is camelCase."""

    def __init__(self, field_path: str, message: str) -> None:
        super().__init__(
            422, "validation_failed", message, {"fieldErrors": {field_path: [message]}}
        )


def build_error_response(error: ApiError) -> Response:
    response = jsonify(error.body)
    response.status_code = error.status
    return response


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, build_error_response)
    app.register_error_handler(HTTPException, _handle_http_exception)
    app.register_error_handler(OSError, _handle_storage_error)
    app.register_error_handler(OperationalError, _handle_storage_error)


def _handle_http_exception(error: HTTPException) -> Response:
    status = HTTPStatus(error.code or HTTPStatus.INTERNAL_SERVER_ERROR)
    # webargs attaches marshmallow's messages, by request location, as `data`.
    messages_by_location = getattr(error, "data", {}).get("messages", {})
    if status == HTTPStatus.UNPROCESSABLE_ENTITY and messages_by_location:
        field_errors = {
            path: messages
            for location_messages in messages_by_location.values()
            for path, messages in _flatten_messages(location_messages)
        }
        return build_error_response(
            ApiError(
                status, "validation_failed", INVALID_FIELDS_MESSAGE, {"fieldErrors": field_errors}
            )
        )
    message = _MESSAGES_BY_STATUS.get(status, error.description or status.phrase)
    code = error.name.lower().replace(" ", "_")
    response = build_error_response(ApiError(status, code, message))
    response.headers.extend(header for header in error.get_headers() if header[0] != "Content-Type")
    return response


def _flatten_messages(messages: object, path: str = "") -> Iterator[tuple[str, object]]:
    if not isinstance(messages, dict):
        yield path, messages
        return
    for key, nested_messages in messages.items():
        yield from _flatten_messages(nested_messages, f"{path}.{key}" if path else str(key))


def _handle_storage_error(error: OSError | OperationalError) -> Response:
    current_app.logger.exception("The request failed on the file system or the database.")
    if _is_disk_full(error):
        message = "The server is out of storage. Nothing was lost; tell your admin."
        return build_error_response(ApiError(507, "storage_full", message))
    return _handle_http_exception(InternalServerError())


def _is_disk_full(error: OSError | OperationalError) -> bool:
    if isinstance(error, OSError):
        return error.errno in {errno.ENOSPC, errno.EDQUOT}
    return getattr(error.orig, "sqlite_errorname", None) == "SQLITE_FULL"
