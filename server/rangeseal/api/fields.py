"""Marshmallow fields for the value types that several resources share."""

import re
from collections.abc import Mapping
from datetime import date, datetime
from typing import Any, ClassVar, Unpack, get_args

from marshmallow import ValidationError, fields, validate

from rangeseal.clock import TIME_ZONE_NAMES, format_timestamp
from rangeseal.records.format import (
    ID_PATTERN,
    MAX_LINE_LENGTH,
    MAX_PARAGRAPH_LENGTH,
    STATE_CODE_PATTERN,
)

MIN_DATE = date(1900, 1, 1)
MAX_DATE = date(2200, 1, 1)


class Line(fields.String):
    """Trimmed text that fits a sealed record's line. A required one must not be blank."""

    max_length: ClassVar[int] = MAX_LINE_LENGTH
    forbidden_characters: ClassVar[re.Pattern[str]] = re.compile(r"[\x00-\x1f\x7f]")

    def _deserialize(
        self, value: object, attr: str | None, data: Mapping[str, Any] | None, **kwargs: object
    ) -> str:
        text = super()._deserialize(value, attr, data, **kwargs).strip()
        if self.required and not text:
            raise ValidationError("This is required.")
        if self.forbidden_characters.search(text):
            raise ValidationError("Remove line breaks and control characters.")
        # The phone counts UTF-16 code units, and must be able to seal whatever is stored here.
        if len(text.encode("utf-16-le")) // 2 > self.max_length:
            raise ValidationError(f"Use at most {self.max_length} characters.")
        return text


class Paragraph(Line):
    max_length = MAX_PARAGRAPH_LENGTH
    forbidden_characters = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f]")


class Email(Line):
    """An address in lowercase, which is how it is stored."""

    def _deserialize(
        self, value: object, attr: str | None, data: Mapping[str, Any] | None, **kwargs: object
    ) -> str:
        address = super()._deserialize(value, attr, data, **kwargs).lower()
        return validate.Email(error="Enter a valid email address.")(address)


class Id(fields.String):
    def __init__(self, **options: Unpack[fields._BaseFieldKwargs]) -> None:
        super().__init__(**options)
        self.validators.append(validate.Regexp(f"^{ID_PATTERN}$", error="This is not an id."))


class StateCode(fields.String):
    def __init__(self, **options: Unpack[fields._BaseFieldKwargs]) -> None:
        super().__init__(**options)
        self.validators.append(validate.Length(equal=2, error="Use two letters, such as FL."))
        self.validators.append(
            validate.Regexp(f"^{STATE_CODE_PATTERN}$", error="Use capital letters, such as FL.")
        )


class Choice(fields.String):
    """One of the values of a `Literal` type."""

    def __init__(self, literal_type: object, **options: Unpack[fields._BaseFieldKwargs]) -> None:
        super().__init__(**options)
        self.validators.append(validate.OneOf(get_args(literal_type)))


class CalendarDate(fields.Date):
    """A date far enough from the limits of `datetime.date` for any month arithmetic."""

    def _deserialize(
        self, value: object, attr: str | None, data: Mapping[str, Any] | None, **kwargs: object
    ) -> date:
        parsed_date = super()._deserialize(value, attr, data, **kwargs)
        if not MIN_DATE <= parsed_date < MAX_DATE:
            raise ValidationError(f"Use a year from {MIN_DATE.year} to {MAX_DATE.year - 1}.")
        return parsed_date


class Timestamp(fields.DateTime):
    def _serialize(
        self, value: datetime | None, attr: str | None, obj: object, **kwargs: object
    ) -> str | None:
        return None if value is None else format_timestamp(value)


class ComponentReference(fields.Raw):
    """JSON that passes through unchanged, documented as the OpenAPI component `name`."""

    def __init__(self, name: str, **options: Unpack[fields._BaseFieldKwargs]) -> None:
        super().__init__(**options)
        self.metadata = {"allOf": [{"$ref": f"#/components/schemas/{name}"}]}


def validate_time_zone(name: str) -> None:
    if name not in TIME_ZONE_NAMES:
        raise ValidationError("Use an IANA time zone, such as America/New_York.")
