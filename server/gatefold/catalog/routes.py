from urllib.parse import urljoin

from apiflask import APIBlueprint
from flask import Response, request

from gatefold.catalog.schemas import LookupQuery, LookupResponse
from gatefold.catalog.service import look_up_releases
from gatefold.config import get_settings
from gatefold.database import db
from gatefold.errors import ApiError
from gatefold.json_provider import build_json_response
from gatefold.rate_limits import limiter

blueprint = APIBlueprint("catalog", __name__)


@blueprint.get("/lookup")
@limiter.limit("600 per minute")
@blueprint.input(LookupQuery, location="query", arg_name="query")
@blueprint.output(LookupResponse)
def get_lookup_results(query: LookupQuery) -> Response:
    """Find releases by barcode, by catalog number, or by artist and title.

    `barcode` takes precedence. `artist` and `title` narrow a `catalogNumber`. No match is a 200
    response with no results.
    """
    if not (query.barcode or query.catalog_number or query.artist or query.title):
        message = "One of barcode, catalogNumber, artist and title is required."
        raise ApiError(422, "validation_failed", message)
    template = get_settings().cover_url_template
    # The template may be a path on this server's own host.
    absolute_template = template and urljoin(request.host_url, template)
    return build_json_response(look_up_releases(db.session, query, absolute_template))
