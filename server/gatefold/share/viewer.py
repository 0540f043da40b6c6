"""Renders one account's list, album and cover responses for a shared link or for the owner."""

from dataclasses import dataclass
from functools import cached_property, partial
from typing import Any, NamedTuple
from urllib.parse import quote

from flask import Response, abort, make_response, render_template, request, url_for

from gatefold.auth.models import Account
from gatefold.database import db
from gatefold.media.responses import send_cover
from gatefold.share.albums import AlbumPage, AlbumRow, find_album, get_album_page, is_cover_listed
from gatefold.share.list_query import (
    FORMAT_LABELS,
    LIST_LABELS,
    MAX_SEARCH_LENGTH,
    SORT_LABELS,
    ListQuery,
)
from gatefold.share.tracks import group_tracks, summarize_tracks
from gatefold.web.error_pages import ErrorPage

LONG_SEARCH_PAGE = ErrorPage(
    "search", "That search is too long", f"Use at most {MAX_SEARCH_LENGTH} characters."
)


class AlbumTile(NamedTuple):
    url: str
    cover_url: str | None
    artist: str
    title: str
    format: str
    pressing: str
    release: str


def join_details(*details: object) -> str:
    return " · ".join([str(detail) for detail in details if detail])


@dataclass(frozen=True)
class Viewer:
    owner: Account
    # None for the signed-in owner.
    slug: str | None

    @property
    def is_owner(self) -> bool:
        return self.slug is None

    @cached_property
    def list_path(self) -> str:
        return self.build_url("show_list")

    def build_url(self, view_name: str, **values: Any) -> str:
        blueprint_name = "owner" if self.is_owner else "shared"
        return url_for(f"{blueprint_name}.{view_name}", slug=self.slug, **values)

    def build_cover_url(self, album: AlbumRow) -> str | None:
        if album.custom_cover_key:
            return self.build_url("get_cover", key=album.custom_cover_key)
        cover_url: str = album.cover_url or ""
        return cover_url if cover_url.lower().startswith(("https://", "http://")) else None

    def render_list(self) -> Response:
        query = ListQuery.model_validate(request.args.to_dict())
        if len(query.q) > MAX_SEARCH_LENGTH:
            return LONG_SEARCH_PAGE.render_response(400)
        page = get_album_page(db.session, self.owner, query)
        return self._render_page(
            "share/list.html",
            query,
            albums=self._build_tiles(page, query),
            pagination=page.pagination,
            album_counts=page.album_counts,
        )

    def render_album(self, album_id: str) -> Response:
        query = ListQuery.model_validate(request.args.to_dict())
        album = find_album(
            db.session, self.owner.id, album_id, include_personal_fields=self.is_owner
        )
        if album is None:
            return make_response(self._render_page("share/missing_album.html", query), 404)
        return self._render_page(
            "share/album.html",
            query,
            album=album,
            cover_url=self.build_cover_url(album),
            summary=join_details(
                FORMAT_LABELS[album.format], album.release_year, album.label, album.genre
            ),
            track_groups=group_tracks(album.tracks, album.format),
            track_summary=summarize_tracks(album.tracks),
        )

    def send_cover(self, key: str) -> Response:
        if not is_cover_listed(db.session, self.owner.id, key):
            abort(404)
        return send_cover(self.owner.id, key)

    def _build_tiles(self, page: AlbumPage, query: ListQuery) -> list[AlbumTile]:
        # An album's URL carries the list's state, so that its back link restores that state.
        # It is concatenated because a url_for call per album would dominate the rendering time.
        query_string = query.build_query_string()
        return [
            AlbumTile(
                url=f"{self.list_path}/albums/{quote(album.id)}{query_string}",
                cover_url=self.build_cover_url(album),
                artist=album.artist,
                title=album.title,
                format=album.format,
                pressing=join_details(
                    album.label, album.catalog_number, album.country, album.edition
                ),
                release=join_details(
                    FORMAT_LABELS[album.format],
                    album.release_year,
                    album.id in page.track_match_ids and "Track match",
                ),
            )
            for album in page.albums
        ]

    def _build_list_url(self, query: ListQuery, page: int = 1, **changes: Any) -> str:
        return self.list_path + query.build_query_string(page=page, **changes)

    def _render_page(self, template_name: str, query: ListQuery, **context: Any) -> Response:
        html = render_template(
            template_name,
            viewer=self,
            query=query,
            build_list_url=partial(self._build_list_url, query),
            FORMAT_LABELS=FORMAT_LABELS,
            LIST_LABELS=LIST_LABELS,
            SORT_LABELS=SORT_LABELS,
            MAX_SEARCH_LENGTH=MAX_SEARCH_LENGTH,
            **context,
        )
        return make_response(html)
