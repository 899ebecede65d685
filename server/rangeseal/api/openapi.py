"""The OpenAPI document, and the URL converters that routes use."""

import flask_smorest
import msgspec
from flask import Flask
from werkzeug.routing import BaseConverter

from rangeseal.api.errors import ApiErrorSchema, register_error_handlers
from rangeseal.records.format import ID_PATTERN, SHA256_PATTERN, SealedRecord


class IdConverter(BaseConverter):
    regex = ID_PATTERN


class Sha256Converter(BaseConverter):
    regex = SHA256_PATTERN


class _Api(flask_smorest.Api):
    ERROR_SCHEMA = ApiErrorSchema


def create_api(app: Flask) -> flask_smorest.Api:
    api = _Api(app, spec_kwargs={"security": [{"bearerAuth": []}]})
    register_error_handlers(app)
    api.spec.components.security_scheme(
        "bearerAuth", {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
    )
    api.spec.components.security_scheme(
        "refreshCookie",
        {
            "type": "apiKey",
            "in": "cookie",
            "name": "refresh_token_cookie",
            "description": "Also send the cookie `csrf_refresh_token` as the header X-CSRF-TOKEN.",
        },
    )

    app.url_map.converters.update(id=IdConverter, sha256=Sha256Converter)
    for converter in (IdConverter, Sha256Converter):
        api.register_converter(converter, _describe_converter)

    _, record_components = msgspec.json.schema_components(
        [SealedRecord], ref_template="#/components/schemas/{name}"
    )
    for name, component in record_components.items():
        api.spec.components.schema(name, component)
    return api


def _describe_converter(converter: BaseConverter) -> dict[str, str]:
    return {"type": "string", "pattern": f"^{converter.regex}$"}
