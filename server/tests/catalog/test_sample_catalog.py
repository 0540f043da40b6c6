from io import BytesIO

import pytest
from PIL import Image
from sqlalchemy import func, select

from dev.server import covers
from dev.server.catalog_seed import load_sample_releases, seed_catalog
from gatefold.catalog.models import CatalogAlbum, CatalogRelease


@pytest.fixture
def app(create_test_app):
    app = create_test_app(cover_url_template=covers.COVER_URL_TEMPLATE)
    app.register_blueprint(covers.blueprint)
    return app


@pytest.fixture(autouse=True)
def seed_database(session):
    seed_catalog(session)


def test_has_at_least_40_albums(session):
    assert session.scalar(select(func.count(CatalogAlbum.id))) >= 40


def test_second_seed_leaves_one_row_for_each_pressing(session):
    seed_catalog(session)

    row_count = session.scalar(select(func.count(CatalogRelease.source_id)))
    assert row_count == len(load_sample_releases())


def test_double_lp_has_four_sides_on_two_discs(fetch_values):
    [tracks] = fetch_values("tracks", title="Bitches Brew")

    locations = [(track["disc"], track["printedNumber"]) for track in tracks]
    assert locations == [(1, "A1"), (1, "B1"), (2, "C1"), (2, "C2"), (2, "D1"), (2, "D2")]


def test_cover_url_serves_a_square_png(anonymous_client, fetch_values):
    [cover_url] = fetch_values("coverUrl", barcode="074646493526")

    image = Image.open(BytesIO(anonymous_client.get(cover_url).data))

    assert (image.format, image.size) == ("PNG", (600, 600))


def test_only_pressings_of_one_album_share_their_cover(anonymous_client, fetch_page):
    results = fetch_page(artist="Miles Davis")["results"]

    pairs = {(item["title"], anonymous_client.get(item["coverUrl"]).data) for item in results}

    assert (len(results), len(pairs), len({cover for _, cover in pairs})) == (3, 2, 2)


def test_cover_of_an_unknown_release_is_not_found(anonymous_client):
    assert anonymous_client.get("/dev/covers/unknown.png").status_code == 404
