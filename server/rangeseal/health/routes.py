from typing import Literal

from sqlalchemy import select

from rangeseal.api.blueprint import Blueprint
from rangeseal.api.fields import Choice
from rangeseal.api.schemas import ResponseSchema
from rangeseal.auth.access import allow_anonymous
from rangeseal.companies.models import Company
from rangeseal.database import db

blueprint = Blueprint("health", __name__)


class HealthSchema(ResponseSchema):
    status = Choice(Literal["ok"])


@blueprint.get("/health")
@allow_anonymous
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    """Check that the server is up and can read its database."""
    db.session.execute(select(Company.id).limit(1))
    return {"status": "ok"}
