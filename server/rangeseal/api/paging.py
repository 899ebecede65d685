"""Lists are `{items, totalCount}`: paged, or whole with an ETag."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Generic, TypedDict, TypeVar, TypeVarTuple

import msgspec
from flask import Response, request
from marshmallow import Schema, fields, validate
from sqlalchemy import Row, Select, func

from rangeseal.api.schemas import RequestSchema, ResponseSchema
from rangeseal.database import db

DEFAULT_PAGE_SIZE = 25
MAX_PAGE_SIZE = 200
MAX_PAGE_NUMBER = 1_000_000

Item = TypeVar("Item")
Columns = TypeVarTuple("Columns")


class PageQuery(TypedDict):
    page: int
    page_size: int


class PageQuerySchema(RequestSchema):
    page = fields.Integer(load_default=1, validate=validate.Range(1, MAX_PAGE_NUMBER))
    page_size = fields.Integer(
        load_default=DEFAULT_PAGE_SIZE, validate=validate.Range(1, MAX_PAGE_SIZE)
    )


@dataclass
class Page(Generic[Item]):
    items: Sequence[Item]
    total_count: int


def build_list_schema(item_schema: type[Schema]) -> type[Schema]:
    """Return the schema of a list, named `GuardList` for `GuardSchema`. Call once per schema."""
    name = item_schema.__name__.removesuffix("Schema") + "ListSchema"
    list_fields = {
        "items": fields.List(fields.Nested(item_schema)),
        "total_count": fields.Integer(),
    }
    return type(name, (ResponseSchema,), list_fields)


def _get_offset(query: PageQuery) -> int:
    return (query["page"] - 1) * query["page_size"]


def limit_to_page(statement: Select[*Columns], query: PageQuery) -> Select[*Columns]:
    return statement.limit(query["page_size"]).offset(_get_offset(query))


def paginate_rows(statement: Select[*Columns], query: PageQuery) -> Page[Row[*Columns]]:
    """Return one page of `statement`, which must have a total order."""
    offset = _get_offset(query)
    rows = db.session.execute(limit_to_page(statement, query)).all()
    is_last_page = len(rows) < query["page_size"] and (bool(rows) or offset == 0)
    if is_last_page:
        return Page(rows, offset + len(rows))
    count_statement = statement.with_only_columns(func.count(), maintain_column_froms=True)
    total_count = db.session.execute(count_statement.order_by(None)).scalar_one()
    return Page(rows, total_count)


def paginate(statement: Select[Item], query: PageQuery) -> Page[Item]:
    """The form of `paginate_rows` for a `statement` that selects one entity."""
    page = paginate_rows(statement, query)
    return Page([item for (item,) in page.items], page.total_count)


def build_cacheable_list_response(items: Sequence[object]) -> Response:
    """Respond with all `items`, already in their JSON shape, or with 304 for a matching ETag."""
    content = msgspec.json.encode({"items": items, "totalCount": len(items)})
    response = Response(content, mimetype="application/json")
    response.cache_control.private = True
    response.cache_control.no_cache = True
    response.add_etag()
    response.make_conditional(request)
    return response
