"""Import of a stream of source documents into the catalog."""

from collections.abc import Callable, Iterable, Iterator
from dataclasses import dataclass, field, replace
from itertools import islice

from pydantic import ValidationError
from sqlalchemy.orm import Session

from gatefold.catalog.release import InvalidReleaseError, Release
from gatefold.catalog.storage import save_releases

BATCH_SIZE = 1_000
MAX_REPORTED_ERROR_COUNT = 10

ReleaseParser = Callable[[bytes], Release | None]


@dataclass
class ImportSummary:
    imported_count: int = 0
    other_format_count: int = 0
    malformed_count: int = 0
    # The causes of the first malformed lines.
    errors: list[str] = field(default_factory=list)

    def record_malformed_line(self, line_number: int, cause: str) -> None:
        self.malformed_count += 1
        if len(self.errors) < MAX_REPORTED_ERROR_COUNT:
            self.errors.append(f"Line {line_number}: {cause}")


def import_lines(
    session: Session,
    lines: Iterable[bytes],
    parse_release: ReleaseParser,
    *,
    include_genres: bool = True,
) -> ImportSummary:
    """Save the release of each line. Each batch is committed, and is then searchable."""
    summary = ImportSummary()
    releases = _parse_lines(lines, parse_release, summary)
    if not include_genres:
        releases = (replace(release, genre=None) for release in releases)
    while batch := list(islice(releases, BATCH_SIZE)):
        save_releases(session, batch)
        session.commit()
        summary.imported_count += len(batch)
    return summary


def _parse_lines(
    lines: Iterable[bytes], parse_release: ReleaseParser, summary: ImportSummary
) -> Iterator[Release]:
    for line_number, line in enumerate(lines, start=1):
        if line.isspace():
            continue
        try:
            release = parse_release(line)
        except ValidationError as error:
            summary.record_malformed_line(line_number, _describe_validation_error(error))
        except InvalidReleaseError as error:
            summary.record_malformed_line(line_number, str(error))
        else:
            if release is None:
                summary.other_format_count += 1
            else:
                yield release


def _describe_validation_error(error: ValidationError) -> str:
    details = error.errors(include_input=False)[0]
    path = ".".join(map(str, details["loc"]))
    return f"{path}: {details['msg']}" if path else details["msg"]
