"""A minimal desktop client that knows only the base album fields. See ../desktop-api.md."""

from datetime import UTC, datetime, timedelta
from typing import Any

import requests

Record = dict[str, Any]

# fmt: off
ALBUM_FIELDS = (
    "id", "list", "format", "barcode", "artist", "title", "label", "releaseYear", "genre",
    "coverUrl", "customCoverKey", "sourceId", "notes", "rating", "purchaseDate", "purchasePrice",
    "currency", "purchaseStore", "addedAt", "updatedAt", "deleted",
)
# fmt: on
TRACK_FIELDS = ("id", "disc", "position", "title", "lengthSec")
PUSH_BATCH_SIZE = 100
TIMEOUT_SECONDS = 30


class DesktopClient:
    def __init__(self, server_url: str, email: str, password: str) -> None:
        self._server_url = server_url
        self._headers: dict[str, str] = {}
        response = self._send_request(
            "POST", "/auth/login", json={"email": email, "password": password}
        )
        self._headers["Authorization"] = f"Bearer {response['token']}"

        # A real program keeps the token and these values on disk.
        self.albums: dict[str, Record] = {}
        self.errors: dict[str, str] = {}
        self._pending_changes: dict[str, Record] = {}
        self._cursor: str | None = None
        self._sync_epoch: str | None = None

    def save_album(self, album_id: str, **changes: Any) -> None:
        """Create or edit an album locally. Pass deleted=True to delete it."""
        album = self.albums.get(album_id, {"id": album_id})
        updated_at = datetime.now(UTC)
        if "updatedAt" in album:
            previous_time = datetime.fromisoformat(album["updatedAt"])
            updated_at = max(updated_at, previous_time + timedelta(milliseconds=1))
        changes["updatedAt"] = updated_at.isoformat()
        self.albums[album_id] = album | changes
        self._pending_changes[album_id] = self._pending_changes.get(album_id, {}) | changes
        self.errors.pop(album_id, None)

    def sync_albums(self) -> None:
        """Push, then pull. Start again if the server was restored from a backup."""
        while True:
            self._push_albums()
            if self._pull_albums():
                return

    def _push_albums(self) -> None:
        album_ids = self._pending_changes.keys() - self.errors.keys()
        albums = [self.albums[album_id] for album_id in album_ids]
        for start in range(0, len(albums), PUSH_BATCH_SIZE):
            body = {"albums": albums[start : start + PUSH_BATCH_SIZE]}
            for result in self._send_request("POST", "/sync/push", json=body)["results"]:
                if result["status"] == "accepted":
                    del self._pending_changes[result["id"]]
                else:
                    self.errors[result["id"]] = result["error"]["message"]

    def _pull_albums(self) -> bool:
        """Return False if the epoch changed, after marking every album pending."""
        while True:
            page = self._send_request("GET", "/sync/pull", params={"since": self._cursor})
            previous_epoch, self._sync_epoch = self._sync_epoch, page["syncEpoch"]
            if previous_epoch not in (None, self._sync_epoch):
                self._cursor, self._pending_changes = None, dict(self.albums)
                return False
            for album in page["albums"]:
                # An id that contains "~" is a conflict copy, which the user resolves on the phone.
                if "~" not in album["id"]:
                    self._merge_pulled_album(album)
            self._cursor = page["lastPulledAt"]
            if not page["hasMore"]:
                return True

    def _merge_pulled_album(self, album: Record) -> None:
        """Apply unsent changes on top, because the next push counts as made from `album`."""
        changes = self._pending_changes.get(album["id"], {})
        if not (changes and album["deleted"]):
            self.albums[album["id"]] = select_known_fields(album) | changes

    def _send_request(self, method: str, path: str, **options: Any) -> Any:
        url = self._server_url + path
        response = requests.request(
            method, url, headers=self._headers, timeout=TIMEOUT_SECONDS, **options
        )
        response.raise_for_status()
        return response.json()


def select_known_fields(album: Record) -> Record:
    tracks = [{name: track[name] for name in TRACK_FIELDS} for track in album["tracks"]]
    return {name: album[name] for name in ALBUM_FIELDS} | {"tracks": tracks}
