"""The `flask catalog` commands."""

import os
from collections.abc import Iterator
from io import BufferedReader

import click
from flask.cli import AppGroup
from tqdm import tqdm

from gatefold.catalog.importer import ReleaseParser, import_lines
from gatefold.catalog.reader import ArchiveError, read_lines
from gatefold.catalog.sources.lookup_result import parse_lookup_result
from gatefold.catalog.sources.musicbrainz import parse_musicbrainz_release
from gatefold.catalog.storage import vacuum_catalog
from gatefold.database import db

PARSERS: dict[str, ReleaseParser] = {
    "musicbrainz": parse_musicbrainz_release,
    "lookup-result": parse_lookup_result,
}

command_group = AppGroup("catalog", help="Manage the release catalog.")


@command_group.command("import")
@click.argument("file", type=click.File("rb"))
@click.option(
    "--format",
    "source_format",
    type=click.Choice(PARSERS),
    default="musicbrainz",
    show_default=True,
    help="The kind of JSON document on each line.",
)
@click.option(
    "--genres/--no-genres",
    "include_genres",
    default=True,
    help="Whether to store genres. MusicBrainz genres are licensed for non-commercial use only.",
)
def import_catalog(file: BufferedReader, source_format: str, include_genres: bool) -> None:
    """Add or update the CD and vinyl releases in FILE.

    FILE holds one JSON document a line, or is the MusicBrainz dump release.tar.xz. A FILE of "-" is
    standard input.
    """
    try:
        summary = import_lines(
            db.session,
            _read_lines_with_progress(file),
            PARSERS[source_format],
            include_genres=include_genres,
        )
    except ArchiveError as error:
        raise click.ClickException(str(error)) from error
    vacuum_catalog(db.engine)
    for message in summary.errors:
        click.echo(message, err=True)
    click.echo(
        f"Releases imported: {summary.imported_count:,}\n"
        f"Releases without a CD or vinyl medium: {summary.other_format_count:,}\n"
        f"Malformed lines: {summary.malformed_count:,}"
    )
    if summary.imported_count + summary.other_format_count == 0:
        raise click.ClickException(f"No line is a {source_format} document. Check --format.")


def _read_lines_with_progress(file: BufferedReader) -> Iterator[bytes]:
    """Show the share of `file` that has been read or, for a pipe, the number of lines."""
    if not file.seekable():
        yield from tqdm(read_lines(file), unit=" lines", mininterval=1)
        return
    file_size = file.seek(0, os.SEEK_END)
    file.seek(0)
    with tqdm(total=file_size, unit="B", unit_scale=True, mininterval=1) as progress:
        for line in read_lines(file):
            progress.update(file.tell() - progress.n)
            yield line
