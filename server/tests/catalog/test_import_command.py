import codecs
import os
import subprocess
import sys
import tarfile
from io import BytesIO

import orjson
import pytest

from gatefold.catalog import importer, reader
from gatefold.config import SERVER_DIRECTORY
from tests.catalog.factories import build_document, build_medium


def encode_lines(*documents):
    return b"".join(orjson.dumps(document) + b"\n" for document in documents)


def build_archive(contents_by_name):
    buffer = BytesIO()
    with tarfile.open(fileobj=buffer, mode="w:xz") as archive:
        for name, content in contents_by_name.items():
            member = tarfile.TarInfo(name)
            member.size = len(content)
            archive.addfile(member, BytesIO(content))
    return buffer.getvalue()


@pytest.fixture
def run_import(app, tmp_path):
    def run_command(content, *options):
        path = tmp_path / "releases"
        path.write_bytes(content)
        arguments = ["catalog", "import", str(path), *options]
        return app.test_cli_runner().invoke(args=arguments, catch_exceptions=False)

    return run_command


def test_counts_imported_skipped_and_malformed_lines(run_import):
    cassette = build_document(id="cassette", media=[build_medium("Cassette")])
    malformed_lines = b'{"id": \n\xff\n[]\n' + encode_lines(build_document(title=" "))

    result = run_import(malformed_lines + b"\n" + encode_lines(cassette, build_document()))

    assert result.exit_code == 0
    assert result.stdout.splitlines() == [
        "Releases imported: 1",
        "Releases without a CD or vinyl medium: 1",
        "Malformed lines: 4",
    ]


def test_names_the_line_and_the_cause_of_an_error(run_import):
    result = run_import(encode_lines(build_document(), build_document(title=None)))

    assert "Line 2: title: Input should be a valid string" in result.stderr


def test_shows_progress(run_import):
    assert "100%" in run_import(encode_lines(build_document())).stderr


def test_reads_a_file_with_a_byte_order_mark_and_crlf(run_import, fetch_values):
    run_import(codecs.BOM_UTF8 + orjson.dumps(build_document()) + b"\r\n")

    assert fetch_values("sourceId", title="Kind of Blue") == ["release-1"]


def test_counts_an_overlong_line_once_and_continues(run_import, monkeypatch):
    monkeypatch.setattr(reader, "MAX_LINE_BYTES", 1_000)

    result = run_import(encode_lines(build_document(title="x" * 5_000), build_document()))

    assert "Releases imported: 1\n" in result.stdout
    assert "Malformed lines: 1\n" in result.stdout


def test_reads_the_release_member_of_a_dump(run_import, fetch_values):
    run_import(build_archive({"README": b"Dump", "mbdump/release": encode_lines(build_document())}))

    assert fetch_values("sourceId", title="Kind of Blue") == ["release-1"]


def test_reads_a_dump_from_a_pipe(database_url, fetch_values):
    subprocess.run(
        [sys.executable, "-m", "flask", "--app", "gatefold", "catalog", "import", "-"],
        input=build_archive({"mbdump/release": encode_lines(build_document())}),
        cwd=SERVER_DIRECTORY,
        env=os.environ | {"DATABASE_URL": database_url, "SECRET_KEY": "test-secret-key"},
        check=True,
    )

    assert fetch_values("sourceId", title="Kind of Blue") == ["release-1"]


def test_refuses_the_dump_of_another_entity(run_import):
    result = run_import(build_archive({"mbdump/artist": b"{}\n"}))

    assert result.exit_code == 1
    assert "no member named mbdump/release" in result.stderr


def test_reports_a_truncated_dump(run_import):
    result = run_import(build_archive({"mbdump/release": encode_lines(build_document())})[:100])

    assert result.exit_code == 1
    assert "not a complete .tar.xz archive" in result.stderr


def test_fails_when_no_line_has_the_selected_format(run_import):
    result = run_import(encode_lines(build_document()), "--format", "lookup-result")

    assert result.exit_code == 1
    assert "Check --format" in result.stderr


def test_rerun_updates_a_release(run_import, fetch_values):
    run_import(encode_lines(build_document(date="1995")))
    run_import(encode_lines(build_document(date="1959")))

    assert fetch_values("releaseYear", title="Kind of Blue") == [1959]


def test_rerun_moves_a_renamed_release_in_the_search_index(run_import, fetch_values):
    run_import(encode_lines(build_document(title="Kind of Blue")))
    run_import(encode_lines(build_document(title="Nefertiti")))

    assert fetch_values("title", artist="Miles Davis") == ["Nefertiti"]
    assert fetch_values("title", title="Kind of Blue") == []


def test_last_line_wins_for_a_repeated_id(run_import, fetch_values):
    run_import(encode_lines(build_document(date="1995"), build_document(date="1959")))

    assert fetch_values("releaseYear", title="Kind of Blue") == [1959]


def test_groups_pressings_across_batches(run_import, fetch_values, monkeypatch):
    monkeypatch.setattr(importer, "BATCH_SIZE", 2)

    run_import(encode_lines(*[build_document(id=source_id) for source_id in "abcde"]))

    assert fetch_values("sourceId", title="Kind of Blue") == list("abcde")


@pytest.mark.parametrize(("options", "expected"), [([], "Jazz"), (["--no-genres"], None)])
def test_stores_genres_unless_disabled(run_import, fetch_values, options, expected):
    run_import(encode_lines(build_document(genres=[{"name": "jazz", "count": 1}])), *options)

    assert fetch_values("genre", title="Kind of Blue") == [expected]


def test_imports_its_own_lookup_results_unchanged(run_import, fetch_page):
    label_info = [{"label": {"name": "Columbia"}, "catalog-number": "CL 1355"}]
    medium = build_medium("Vinyl", [{"title": "So What", "number": "A1", "length": 562_000}])
    run_import(encode_lines(build_document(label_info=label_info, media=[medium], country="US")))
    [original] = fetch_page(title="Kind of Blue")["results"]
    copy = original | {"sourceId": "release-2"}

    run_import(encode_lines(copy), "--format", "lookup-result")

    assert fetch_page(title="Kind of Blue")["results"] == [original, copy]


def test_imports_a_lookup_result_with_only_the_required_fields(run_import, fetch_values):
    document = {"sourceId": "abc123", "artist": "Miles Davis", "title": "Kind of Blue"}

    run_import(encode_lines(document), "--format", "lookup-result")

    assert fetch_values("format", title="Kind of Blue") == [None]
