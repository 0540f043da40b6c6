"""Streaming of JSON lines from a plain file or from a MusicBrainz dump archive."""

import codecs
import lzma
import tarfile
from collections.abc import Iterator
from io import BufferedReader
from typing import IO

ARCHIVE_MEMBER_NAME = "mbdump/release"
MAX_LINE_BYTES = 64 * 1024 * 1024
_XZ_SIGNATURE = b"\xfd7zXZ\x00"


class ArchiveError(Exception):
    """The input is an xz file that cannot be read as a release dump."""


def read_lines(stream: BufferedReader) -> Iterator[bytes]:
    """Yield the lines of `stream`, or of its release member if it is a .tar.xz archive.

    A line is truncated at MAX_LINE_BYTES, so memory use is bounded for any input.
    """
    if not stream.peek(len(_XZ_SIGNATURE)).startswith(_XZ_SIGNATURE):
        yield from _split_lines(stream)
        return
    try:
        yield from _read_archive_lines(stream)
    except (tarfile.TarError, lzma.LZMAError, EOFError) as error:
        raise ArchiveError(f"The input is not a complete .tar.xz archive: {error}") from error


def _read_archive_lines(stream: IO[bytes]) -> Iterator[bytes]:
    # tarfile's own "r|xz" mode does not bound the size of a decompressed block.
    with lzma.open(stream) as tar_stream, tarfile.open(fileobj=tar_stream, mode="r|") as archive:
        for member in archive:
            is_release_member = member.name.removeprefix("./") == ARCHIVE_MEMBER_NAME
            if is_release_member and (member_stream := archive.extractfile(member)):
                yield from _split_lines(member_stream)
                return
    raise ArchiveError(f"The archive has no member named {ARCHIVE_MEMBER_NAME}.")


def _split_lines(stream: IO[bytes]) -> Iterator[bytes]:
    is_line_start = True
    while chunk := stream.readline(MAX_LINE_BYTES):
        if is_line_start:
            yield chunk.removeprefix(codecs.BOM_UTF8)
        is_line_start = chunk.endswith(b"\n")
