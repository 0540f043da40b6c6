import pytest
from hypothesis import given
from hypothesis import strategies as st

from gatefold.catalog.barcode import normalize_barcode, repair_barcode


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("5099902895529", "5099902895529"),
        ("074646493526", "0074646493526"),
        ("0074646493526", "0074646493526"),
        ("0 7464-64935-2 6", "0074646493526"),
        ("５０９９９０２８９５５２９", "5099902895529"),
        ("96385074", "0000096385074"),
    ],
)
def test_normalizes_to_13_digits(text, expected):
    assert normalize_barcode(text) == expected


@pytest.mark.parametrize(
    ("upc_e", "expected"),
    [
        ("01234505", "0012000003455"),
        ("01234514", "0012100003454"),
        ("01234531", "0012300000451"),
        ("01234543", "0012340000053"),
        ("01234565", "0012345000065"),
    ],
)
def test_expands_upc_e_before_validating_its_check_digit(upc_e, expected):
    assert normalize_barcode(upc_e) == expected


@pytest.mark.parametrize("text", ["", "074646493527", "0746464935", "CK 64935", "٩٦٣٨٥٠٧٤"])
def test_rejects_invalid_text(text):
    assert normalize_barcode(text) is None


@given(st.text("0123456789", min_size=11, max_size=12))
def test_accepts_exactly_one_check_digit(data_digits):
    barcodes = [normalize_barcode(f"{data_digits}{digit}") for digit in range(10)]

    assert barcodes.count(None) == 9


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        pytest.param("00074646493526", "0074646493526", id="zero-padded GTIN-14"),
        pytest.param("74646493526", "0074646493526", id="lost leading zero"),
        pytest.param("07464649352", "0074646493526", id="unprinted check digit"),
        pytest.param("10074646493523", None, id="GTIN-14 of a carton"),
    ],
)
def test_repairs_the_lengths_found_in_music_databases(text, expected):
    assert repair_barcode(text) == expected
