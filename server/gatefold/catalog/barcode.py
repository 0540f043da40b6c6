"""Normalization of EAN-13, UPC-A, UPC-E and EAN-8 barcodes to 13 digits."""

import re
import unicodedata

_SEPARATOR_PATTERN = re.compile(r"[\s\-\u2010-\u2015\u2212]")
_BARCODE_PATTERN = re.compile(r"[0-9]{8}|[0-9]{12,13}")


def extract_barcode_digits(text: str) -> str | None:
    """Return `text` without spaces and dashes, or None unless 8, 12 or 13 digits remain."""
    digits = _remove_separators(text)
    return digits if _BARCODE_PATTERN.fullmatch(digits) else None


def normalize_barcode(text: str) -> str | None:
    """Return the 13-digit form of `text`, or None if its length or check digit is invalid.

    Eight digits that start with 0 and are valid as UPC-E are UPC-E; others are EAN-8.
    """
    digits = extract_barcode_digits(text)
    if digits is None:
        return None
    candidates = [digits]
    if len(digits) == 8 and digits.startswith("0"):
        candidates.insert(0, _expand_upc_e(digits))
    for candidate in candidates:
        if candidate[-1] == compute_check_digit(candidate[:-1]):
            return candidate.zfill(13)
    return None


def repair_barcode(text: str) -> str | None:
    """Normalize a barcode as music databases store it, which includes 11 and 14 digits.

    14 digits are a zero-padded GTIN-14. 11 digits are a UPC-A that lost its leading zero, or one
    whose check digit is encoded in the bars but not printed, as on many US releases of the 1980s.
    """
    digits = _remove_separators(text)
    if re.fullmatch(r"0[0-9]{13}", digits):
        return normalize_barcode(digits[1:])
    if re.fullmatch(r"[0-9]{11}", digits):
        zero_prefixed = None if digits.startswith("0") else normalize_barcode(f"0{digits}")
        return zero_prefixed or normalize_barcode(digits + compute_check_digit(digits))
    return normalize_barcode(digits)


def compute_check_digit(data_digits: str) -> str:
    """Return the GS1 modulo-10 check digit of `data_digits`."""
    values = [int(digit) for digit in reversed(data_digits)]
    return str(-(3 * sum(values[::2]) + sum(values[1::2])) % 10)


def _remove_separators(text: str) -> str:
    return _SEPARATOR_PATTERN.sub("", unicodedata.normalize("NFKC", text))


def _expand_upc_e(digits: str) -> str:
    """Return the UPC-A form of a UPC-E code, whose seventh digit locates the omitted zeros."""
    mode_digit, check_digit = digits[6], digits[7]
    if mode_digit in "012":
        return f"{digits[:3]}{mode_digit}0000{digits[3:6]}{check_digit}"
    if mode_digit == "3":
        return f"{digits[:4]}00000{digits[4:6]}{check_digit}"
    if mode_digit == "4":
        return f"{digits[:5]}00000{digits[5]}{check_digit}"
    return f"{digits[:6]}0000{mode_digit}{check_digit}"
