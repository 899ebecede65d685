"""Base schemas. Attributes are snake_case in Python and camelCase in JSON."""

from typing import Any

from marshmallow import Schema, fields

BINARY_SCHEMA: dict[str, object] = {"type": "string", "format": "binary"}


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.title() for word in other_words)


class RequestSchema(Schema):
    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or convert_to_camel_case(field_name)


class ResponseSchema(RequestSchema):
    """Every field is always present; declare `allow_none=True` where it can be null."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = True
