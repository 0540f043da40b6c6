"""Write server/openapi.json. No database connection is opened."""

import json

from gatefold import create_app
from gatefold.config import SERVER_DIRECTORY, Settings

if __name__ == "__main__":
    app = create_app(Settings(database_url="postgresql://", secret_key="unused", redis_url=None))
    (SERVER_DIRECTORY / "openapi.json").write_text(json.dumps(app.spec, indent=2) + "\n")
