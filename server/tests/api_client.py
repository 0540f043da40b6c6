"""A test client that sends one device's bearer token."""

from io import BytesIO

from flask.testing import FlaskClient

PASSWORD = "correct horse battery"


class ApiClient(FlaskClient):
    def __init__(self, app, account, token):
        super().__init__(app, app.response_class)
        self.account_id = account.id
        self.email = account.email
        self.token = token
        self.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"

    def post_albums(self, albums):
        return self.post("/sync/push", json={"albums": albums})

    def push_albums(self, albums):
        """Push `albums` and return the result of each."""
        response = self.post_albums(albums)
        assert response.status_code == 200, response.text
        return response.json["results"]

    def pull_page(self, since=None):
        response = self.get("/sync/pull", query_string={"since": since})
        assert response.status_code == 200, response.text
        return response.json

    def pull_albums(self, since=None):
        """Return the albums of all pages after `since`."""
        page = self.pull_page(since)
        return page["albums"] + (self.pull_albums(page["lastPulledAt"]) if page["hasMore"] else [])

    def post_cover(self, content, **fields):
        return self.post("/media", data={"file": (BytesIO(content), "cover.jpg"), **fields})

    def upload_cover(self, content):
        """Upload an image and return its key."""
        response = self.post_cover(content)
        assert response.status_code == 200, response.text
        return response.json["key"]
