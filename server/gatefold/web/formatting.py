"""Template filters."""

from datetime import UTC, date, datetime
from decimal import Decimal

from babel.numbers import format_currency


def format_count(count: int, noun: str | None = None) -> str:
    if noun is None:
        return f"{count:,}"
    return f"1 {noun}" if count == 1 else f"{count:,} {noun}s"


def format_date(value: date) -> str:
    return f"{value:%b} {value.day}, {value.year}"


def format_utc_time(timestamp: datetime) -> str:
    utc_timestamp = timestamp.astimezone(UTC)
    return f"{utc_timestamp:%b} {utc_timestamp.day}, {utc_timestamp:%H:%M} UTC"


def format_price(price: str, currency: str) -> str:
    return format_currency(Decimal(price), currency, locale="en_US", decimal_quantization=False)


def format_track_length(seconds: int) -> str:
    return f"{seconds // 60}:{seconds % 60:02}"


def format_total_time(seconds: int) -> str:
    return f"{seconds // 3600}:{seconds // 60 % 60:02}:{seconds % 60:02}"
