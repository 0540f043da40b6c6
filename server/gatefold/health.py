from typing import Literal

from apiflask import APIBlueprint
from sqlalchemy import select

from gatefold.database import db
from gatefold.schemas import ApiModel

blueprint = APIBlueprint("health", __name__)


class HealthResponse(ApiModel):
    status: Literal["ok"]


@blueprint.get("/health")
@blueprint.output(HealthResponse)
def get_health() -> HealthResponse:
    """Respond with 200 when the database responds."""
    db.session.execute(select(1))
    return HealthResponse(status="ok")
