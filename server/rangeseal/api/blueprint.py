"""The blueprint class of every resource, and the JSON parsing behind it."""

from typing import TypeVar

import flask_smorest
import msgspec
from flask import Request
from marshmallow import Schema, missing
from webargs.flaskparser import FlaskParser

from rangeseal.api.errors import INVALID_FIELDS_MESSAGE, ApiError

Body = TypeVar("Body")


def decode_json(content: bytes, body_type: type[Body]) -> Body:
    """Refuse malformed JSON, NaN, unpaired surrogates and nesting beyond the recursion limit."""
    try:
        return msgspec.json.decode(content, type=body_type)
    except msgspec.ValidationError as error:
        message, _, path = str(error).partition(" - at `$.")
        field_errors = {path.rstrip("`"): [message]}
        raise ApiError(
            422, "validation_failed", INVALID_FIELDS_MESSAGE, {"fieldErrors": field_errors}
        ) from error
    except (msgspec.DecodeError, UnicodeDecodeError, RecursionError) as error:
        raise ApiError(400, "invalid_json", "The request body is not valid JSON.") from error


class _ArgumentsParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> object:
        if not req.is_json or not req.get_data():
            return missing
        return decode_json(req.get_data(), object)


class Blueprint(flask_smorest.Blueprint):
    ARGUMENTS_PARSER = _ArgumentsParser()
