"""The limits of album fields, which sync enforces and the catalog's releases stay within."""

MAX_TEXT_LENGTH = 200
MAX_TRACK_TITLE_LENGTH = 500
MAX_PRINTED_NUMBER_LENGTH = 20
MAX_URL_LENGTH = 2_000
MAX_TRACK_COUNT = 2_000
MAX_TRACK_LENGTH_SEC = 359_999
MIN_RELEASE_YEAR = 1900
